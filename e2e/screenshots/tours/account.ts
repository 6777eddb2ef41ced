import { getToday } from '../../../utils/dates';
import { PASSWORD } from '../../support/api';
import { readMailedCode, RESET_SUBJECT } from '../../support/mail';
import { addFamilyMember, createFamily } from '../../support/sharing';
import type { Tour } from '../tour';

export const visitSignIn: Tour = async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.inspect('sign-in');
  await phone.press('auth.signIn');
  await phone.inspect('sign-in-invalid');

  await phone.press('auth.createAccount');
  await phone.inspect('sign-up');
  await phone.press('auth.signUp');
  await phone.inspect('sign-up-invalid');
  for (const document of ['terms', 'privacy', 'credits'] as const) {
    await phone.press(`account.${document}.title`);
    await phone.inspect(`legal-${document}`);
    await phone.goBack();
  }
};

export const visitRecovery: Tour = async ({ api, households, openPhone }) => {
  const user = await households.signUp();
  const phone = await openPhone(user);
  await api.send(user, 'POST', '/auth/logout');
  await phone.waitForText('auth.sessionExpired');
  await phone.inspect('sign-in-expired');

  await phone.page.reload();
  await phone.fillField('auth.email', 'mika@example.com');
  await phone.fillField('auth.password', PASSWORD);
  await phone.press('auth.signIn');
  await phone.waitForText('errors.invalid_credentials');
  await phone.inspect('sign-in-refused');

  await phone.page.reload();
  await phone.setPanelSetting('Sign-in', 'fails');
  await phone.press('auth.continueWith.google');
  await phone.waitForText('auth.providerFailed');
  await phone.inspect('sign-in-provider-failed');

  const member = await addFamilyMember(
    api,
    await createFamily(api, await api.signUp()),
  );
  await phone.press('auth.forgot.link');
  await phone.fillField('auth.email', member.email);
  await phone.inspect('password-forgot');
  await phone.press('auth.forgot.submit');
  await phone.waitForText('auth.reset.title');
  await phone.inspect('password-reset');
  await phone.press('auth.reset.submit');
  await phone.inspect('password-reset-invalid');
  await phone.fillField(
    'auth.code.label',
    await readMailedCode(api, member.email, RESET_SUBJECT),
  );
  await phone.fillField('auth.reset.password', PASSWORD);
  await phone.press('auth.reset.submit');
  await phone.waitForText('auth.reset.unproven.title');
  await phone.inspect('password-reset-unproven');
};

export const visitSettings: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  await households.addHistory(owner);
  const phone = await openPhone(owner);
  await phone.openTab('Settings');
  await phone.inspect('settings');

  await phone.findButton(owner.email).click();
  await phone.inspect('settings-name');
  await phone.closeSheet();
  await phone.press('auth.verify.title');
  await phone.inspect('email-verification');
  await phone.goBack();
  await phone.press('savings.title');
  await phone.inspect('food-saved');
  await phone.goBack();
  await phone.press('settings.language');
  await phone.inspect('settings-language');
  await phone.closeSheet();

  await phone.setPanelSetting('Notification permission', 'denied');
  await phone.page.reload();
  await phone.openTab('Settings');
  await phone.page
    .getByRole('heading', { name: phone.t('settings.reminders') })
    .evaluate(heading => heading.scrollIntoView());
  await phone.inspect('settings-notifications-denied');
  await phone.scrollToEnd();
  await phone.inspect('settings-end');
  await phone.press('settings.signOut');
  await phone.inspect('settings-sign-out');
  await phone.closeSheet();

  await phone.setPanelSetting('Network', 'offline');
  await phone.openTab('Shopping');
  await phone.page.getByRole('checkbox').first().click();
  await phone.waitForText('shopping.moveToPantry');
  await phone.openTab('Settings');
  await phone.press('settings.signOut');
  await phone.inspect('settings-sign-out-unsent');
};

export const visitDeletion: Tour = async ({ households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  const phone = await openPhone(owner);
  await phone.openTab('Settings');
  await phone.press('account.delete.title');
  await phone.inspect('account-deletion');
  await phone.press('account.delete.start');
  await phone.inspect('account-deletion-confirm');
  await phone.closeSheet();
  await phone.goBack();

  const providersUrl = '**/api/account/identity-providers';
  await phone.page.route(providersUrl, route =>
    route.fulfill({ json: ['apple'] }),
  );
  await phone.press('account.delete.title');
  await phone.press('account.delete.start');
  await phone.waitForText('account.delete.confirmMessageWithApple', {
    email: owner.email,
  });
  await phone.inspect('account-deletion-apple');
  await phone.closeSheet();
  await phone.goBack();

  // An object in place of the array makes the screen throw while it renders.
  await phone.page.route(providersUrl, route => route.fulfill({ json: {} }));
  await phone.press('account.delete.title');
  await phone.waitForText('account.crash.title');
  await phone.inspect('crash');
};

export const visitSavings: Tour = async ({ api, households, openPhone }) => {
  const user = await households.signUp();
  await api.addPantryItems(user, [
    { status: 'used', quantity: 0, archiveDate: getToday() },
  ]);
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await phone.press('savings.title');
  await phone.waitForText('savings.noWaste.title');
  await phone.inspect('food-saved-no-waste');

  const newPhone = await openPhone(null);
  await newPhone.holdRequests('**/api/pantries/**');
  await newPhone.fillField('auth.email', user.email);
  await newPhone.fillField('auth.password', PASSWORD);
  await newPhone.press('auth.signIn');
  await newPhone.openTab('Settings');
  await newPhone.press('savings.title');
  await newPhone.inspect('food-saved-loading');
};

export const visitPaywall: Tour = async ({ households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await phone.press('pantry.addGroceries');
  await phone.press('capture.kind.voice');
  await phone.waitForText('paywall.continue.premium');
  await phone.inspect('paywall-voice');
  await phone.press('common.close');

  await phone.setPanelSetting('Store', 'hangs');
  await phone.openTab('Settings');
  await phone.press('paywall.plan.free');
  await phone.inspect('paywall-loading');
  await phone.press('common.close');

  await phone.setPanelSetting('Store', 'unavailable');
  await phone.press('paywall.plan.free');
  await phone.waitForText('paywall.store.unavailable');
  await phone.inspect('paywall-unavailable');
  await phone.press('paywall.notNow');

  await phone.setPanelSetting('Store', 'unreachable');
  await phone.press('paywall.plan.free');
  await phone.waitForText('paywall.store.unreachable');
  await phone.inspect('paywall-unreachable');

  await phone.setPanelSetting('Store', 'fails');
  await phone.press('common.retry');
  await phone.waitForText('paywall.continue.premium');
  await phone.inspect('paywall');
  await phone.press('paywall.continue.premium');
  await phone.waitForText('paywall.outcome.failed');
  await phone.inspect('paywall-failed');

  await phone.setPanelSetting('Store', 'succeeds');
  await phone.press('paywall.continue.premium');
  await phone.waitForText('paywall.outcome.purchased');
  await phone.inspect('paywall-purchased');
  await phone.press('common.done');

  await phone.press('paywall.plan.premium');
  await phone.waitForText('paywall.continue.family');
  await phone.inspect('paywall-family');
  await phone.press('paywall.continue.family');
  await phone.waitForText('paywall.success.setUpFamily');
  await phone.inspect('paywall-family-purchased');
  await phone.press('paywall.success.setUpFamily');
  await phone.inspect('family-setup-with-plan');
};
