import type { SocialProvider, SocialSignIn } from '../../../services/types';
import { network } from './network';
import { createPanelSetting } from './panelSetting';

export const SIGN_IN_OUTCOMES = [
  'succeeds',
  'cancelled',
  'fails',
  'invalid token',
] as const;

export const signInOutcome = createPanelSetting<
  (typeof SIGN_IN_OUTCOMES)[number]
>('signInOutcome', 'succeeds');
export const identityEmail = createPanelSetting<string>(
  'identityEmail',
  'social@example.com',
);
export const identityName = createPanelSetting<string>('identityName', 'Sam');

/** Returns false when the user cancels. */
function simulatePrompt(provider: SocialProvider): boolean {
  if (signInOutcome.get() === 'fails') {
    throw new Error(`Simulated sign-in failure: provider=${provider}`);
  }
  return signInOutcome.get() !== 'cancelled';
}

/** The dev server signs the tokens with a local key, and verifies them as it does real ones. */
export const socialSignIn: SocialSignIn = {
  providers: ['apple', 'google'],
  async signIn(provider) {
    if (!simulatePrompt(provider)) {
      return null;
    }
    // As on the phone, only Apple's library uses a nonce.
    const nonce = provider === 'apple' ? crypto.randomUUID() : null;
    const displayName = identityName.get() || null;
    const response = await fetch(`${network.apiUrl}/dev/identity-tokens`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, email: identityEmail.get(), nonce }),
    });
    const { identityToken } = await response.json();
    const idToken =
      signInOutcome.get() === 'invalid token'
        ? identityToken.slice(0, -8)
        : identityToken;
    return { idToken, nonce, displayName };
  },
  requestAppleAuthorizationCode: async () =>
    simulatePrompt('apple') ? crypto.randomUUID() : null,
};
