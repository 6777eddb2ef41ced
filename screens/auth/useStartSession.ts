import { useRuntime } from '../../hooks/useRuntime';
import type { AuthResponse } from '../../services/api/generated';

/** Returns a function that signs this phone in with the response of any `/auth` request. */
export function useStartSession() {
  const { signIn } = useRuntime();
  return ({ token, profile }: AuthResponse) =>
    signIn({ token, uid: profile.uid });
}
