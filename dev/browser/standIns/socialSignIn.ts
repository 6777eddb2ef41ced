import type { SocialSignIn } from '../../../services/types';

export const socialSignIn: SocialSignIn = {
  providers: [],
  signIn: async () => null,
};
