import { useRuntime } from '../../hooks/useRuntime';
import type { AuthResponse } from '../../services/api/generated';

/** Returns a function that signs this phone in with the response of any `/auth` request. */
export function useStartSession() {
  const { signIn, services } = useRuntime();
  const { credentials, crashReporter } = services;
  return async ({ token, deviceToken, profile }: AuthResponse) => {
    if (deviceToken) {
      await credentials
        .saveDeviceToken(deviceToken)
        .catch(crashReporter.reportError);
    }
    await signIn({ token, uid: profile.uid });
  };
}
