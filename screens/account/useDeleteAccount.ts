import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import {
  useDeleteAccountMutation,
  useListIdentityProvidersQuery,
  type IdentityProvider,
} from '../../services/api/generated';
import { showToast } from '../../services/toast';

/** Deletes the account, with a fresh authorization code if it is linked to Apple. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const { eraseSession, services } = useRuntime();
  const { socialSignIn, crashReporter } = services;
  const { data: linkedProviders, refetch } = useListIdentityProvidersQuery();
  const [requestDeletion] = useDeleteAccountMutation();

  const canRevokeApple = (providers: IdentityProvider[] = []) =>
    providers.includes('apple') && socialSignIn.providers.includes('apple');

  /** Resolves to null on cancellation. A failure gives no code, and does not block the deletion. */
  const requestAppleCode = (): Promise<string | null | undefined> =>
    socialSignIn.requestAppleAuthorizationCode().catch(error => {
      crashReporter.reportError(error);
      return undefined;
    });

  async function deleteAccount(): Promise<void> {
    const providers = linkedProviders ?? (await refetch().unwrap());
    const appleAuthorizationCode = canRevokeApple(providers)
      ? await requestAppleCode()
      : undefined;
    if (appleAuthorizationCode === null) {
      return;
    }
    await requestDeletion({ body: { appleAuthorizationCode } }).unwrap();
    await eraseSession();
    showToast(t('account.delete.done'));
  }

  return { deleteAccount, willPromptApple: canRevokeApple(linkedProviders) };
}
