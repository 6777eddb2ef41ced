import { useRuntime } from '../../hooks/useRuntime';
import type { AuthResponse } from '../../services/api/generated';
import type { CredentialStore } from '../../services/types';

/** The most that a password reset accepts. */
const MAX_DEVICE_TOKEN_COUNT = 10;

async function addDeviceToken(
  credentials: CredentialStore,
  deviceToken: string,
): Promise<void> {
  const tokens = new Set([
    deviceToken,
    ...(await credentials.loadDeviceTokens()),
  ]);
  await credentials.saveDeviceTokens(
    [...tokens].slice(0, MAX_DEVICE_TOKEN_COUNT),
  );
}

/** Returns a function that signs this phone in with the response of any `/auth` request. */
export function useStartSession() {
  const { signIn, services } = useRuntime();
  const { credentials, crashReporter } = services;
  return async ({ token, deviceToken, profile }: AuthResponse) => {
    if (deviceToken) {
      await addDeviceToken(credentials, deviceToken).catch(
        crashReporter.reportError,
      );
    }
    await signIn({ token, uid: profile.uid });
  };
}
