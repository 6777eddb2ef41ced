import {
  appleAuth,
  type AppleRequestResponse,
  type AppleRequestScope,
} from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  isErrorWithCode,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { SocialIdentity, SocialProvider, SocialSignIn } from '../types';

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

function requireToken(
  provider: SocialProvider,
  idToken: string | null,
): string {
  if (!idToken) {
    throw new Error(`Sign-in with provider=${provider} returned no ID token.`);
  }
  return idToken;
}

/** Resolves to null on cancellation. */
async function authorizeWithApple(
  requestedScopes: AppleRequestScope[],
): Promise<AppleRequestResponse | null> {
  try {
    return await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes,
    });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function signInWithApple(): Promise<SocialIdentity | null> {
  const response = await authorizeWithApple([
    appleAuth.Scope.FULL_NAME,
    appleAuth.Scope.EMAIL,
  ]);
  return (
    response && {
      idToken: requireToken('apple', response.identityToken),
      // The library creates the nonce, sends Apple its SHA-256 digest and returns it raw.
      nonce: response.nonce,
      // Apple sends the name only with the first authorization.
      displayName: response.fullName?.givenName || null,
    }
  );
}

async function requestAppleAuthorizationCode(): Promise<string | null> {
  const response = await authorizeWithApple([]);
  if (response && !response.authorizationCode) {
    throw new Error('Apple returned authorizationCode=null.');
  }
  return response && response.authorizationCode;
}

async function signInWithGoogle(
  clientIds: GoogleClientIds,
): Promise<SocialIdentity | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  if (!data) {
    return null;
  }
  // Ripely keeps its own session. Ending Google's makes the next sign-in offer every account.
  await GoogleSignin.signOut();
  return {
    idToken: requireToken('google', data.idToken),
    nonce: null,
    displayName: data.user.name,
  };
}

/** Offers Apple on iOS, and Google when the platform's client IDs are configured. */
export function createSocialSignIn(clientIds: GoogleClientIds): SocialSignIn {
  const isIos = Platform.OS === 'ios';
  const providers: SocialProvider[] = isIos ? ['apple'] : [];
  if (clientIds.webClientId && (!isIos || clientIds.iosClientId)) {
    providers.push('google');
  }
  return {
    providers,
    signIn: provider =>
      provider === 'apple' ? signInWithApple() : signInWithGoogle(clientIds),
    requestAppleAuthorizationCode,
  };
}
