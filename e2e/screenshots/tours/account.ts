import { createEmail } from '../../support/api';
import type { Tour } from '../tour';

export const visitSignIn: Tour = async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.inspect('sign-in');
  await phone.press('auth.signIn');
  await phone.inspect('sign-in-invalid');

  await phone.press('auth.createAccount');
  await phone.inspect('sign-up');
  for (const document of ['terms', 'privacy', 'credits'] as const) {
    await phone.press(`account.${document}.title`);
    await phone.inspect(`legal-${document}`);
    await phone.goBack();
  }
  await phone.goBack();

  await phone.press('auth.forgot.link');
  await phone.fillField('auth.email', createEmail());
  await phone.inspect('password-forgot');
  await phone.press('auth.forgot.submit');
  await phone.waitForText('auth.reset.title');
  await phone.inspect('password-reset');
};

export const visitSettings: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  await households.addHistory(owner);
  const phone = await openPhone(owner);
  await phone.openTab('Settings');
  await phone.inspect('settings');

  await phone.press('auth.verify.title');
  await phone.inspect('email-verification');
  await phone.goBack();
  await phone.press('savings.title');
  await phone.inspect('food-saved');
  await phone.goBack();
  await phone.press('settings.language');
  await phone.inspect('settings-language');
  await phone.closeSheet();

  await phone.scrollToEnd();
  await phone.inspect('settings-end');
  await phone.press('account.delete.title');
  await phone.inspect('account-deletion');
  await phone.press('account.delete.start');
  await phone.inspect('account-deletion-confirm');
};

export const visitPaywall: Tour = async ({ households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await phone.setPanelSetting('Store', 'unavailable');
  await phone.openTab('Settings');
  await phone.press('paywall.plan.free');
  await phone.waitForText('paywall.store.unavailable');
  await phone.inspect('paywall-unavailable');
  await phone.press('paywall.notNow');

  await phone.setPanelSetting('Store', 'fails');
  await phone.press('paywall.plan.free');
  await phone.waitForText('paywall.continue.premium');
  await phone.inspect('paywall');
  await phone.press('paywall.continue.premium');
  await phone.waitForText('paywall.outcome.failed');
  await phone.inspect('paywall-failed');

  await phone.setPanelSetting('Store', 'succeeds');
  await phone.press('paywall.continue.premium');
  await phone.waitForText('paywall.outcome.purchased');
  await phone.inspect('paywall-purchased');
};
