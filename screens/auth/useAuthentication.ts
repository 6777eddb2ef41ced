import { useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../hooks/useRuntime';
import type { AuthResponse } from '../../services/api/generated';

/** Starts a session from any request that returns a token, and keeps its error for inline display. */
export function useAuthentication() {
  const { signIn } = useRuntime();
  const { formatError } = useFormat();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function authenticate(request: Promise<AuthResponse>): Promise<void> {
    setErrorMessage(null);
    try {
      const { token, profile } = await request;
      await signIn({ token, uid: profile.uid });
    } catch (error) {
      setErrorMessage(formatError(error));
    }
  }

  return { authenticate, errorMessage };
}
