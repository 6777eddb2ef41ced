import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useRuntime';
import { isApiError } from '../../services/api/errors';
import {
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
  type AuthResponse,
} from '../../services/api/generated';
import type { SocialIdentity, SocialProvider } from '../../services/types';
import { useStartSession } from './useStartSession';

/** Gets an identity token from a provider and exchanges it for a session. */
export function useSocialSignIn() {
  const { t } = useTranslation();
  const { socialSignIn, crashReporter } = useServices();
  const { formatError } = useFormat();
  const language = useLanguage();
  const startSession = useStartSession();
  const [signInWithApple] = useSignInWithAppleMutation();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [pendingProvider, setPendingProvider] = useState<SocialProvider | null>(
    null,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function exchangeIdentity(
    provider: SocialProvider,
    { idToken, nonce, displayName }: SocialIdentity,
  ): Promise<AuthResponse> {
    const request = {
      identityToken: idToken,
      displayName: displayName?.trim() || null,
      language,
    };
    if (provider === 'google') {
      const googleSignInRequest = { ...request, nonce };
      return signInWithGoogle({ googleSignInRequest }).unwrap();
    }
    if (nonce === null) {
      throw new Error('Sign-in with provider=apple returned nonce=null.');
    }
    const appleSignInRequest = { ...request, nonce };
    return signInWithApple({ appleSignInRequest }).unwrap();
  }

  async function signInWith(provider: SocialProvider): Promise<void> {
    setErrorMessage(null);
    setPendingProvider(provider);
    try {
      const identity = await socialSignIn.signIn(provider);
      if (identity) {
        await startSession(await exchangeIdentity(provider, identity));
      }
    } catch (error) {
      if (isApiError(error)) {
        setErrorMessage(formatError(error));
      } else {
        crashReporter.reportError(error);
        setErrorMessage(t('auth.providerFailed'));
      }
    }
    setPendingProvider(null);
  }

  return { signInWith, pendingProvider, errorMessage };
}
