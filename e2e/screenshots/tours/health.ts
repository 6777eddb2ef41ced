import { createFamily } from '../../support/sharing';
import type { Tour } from '../tour';

export const visitHealth: Tour = async ({ api, households, openPhone }) => {
  const user = await households.signUp();
  await createFamily(api, user);
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await phone.press('settings.health');
  await phone.waitForText('health.empty.title');
  await phone.inspect('health-empty');
  await phone.goBack();

  await households.addCheckups(user);
  await phone.press('settings.health');
  await phone.waitForText('health.latest');
  await phone.inspect('health');
  await phone.press('health.metric.bloodPressure');
  await phone.inspect('health-trend');
  await phone.closeSheet();
  await phone.page
    .getByRole('button', { name: phone.t('health.valueCount', { count: 7 }) })
    .click();
  await phone.inspect('checkup');
  await phone.goBack();

  await phone.press('health.add.title');
  await phone.inspect('checkup-add');
  await phone.chooseFile('health.add.pdf', 'dev/samples/checkup.pdf');
  await phone.waitForText('health.form.reviewHint');
  await phone.inspect('checkup-review');
  await phone.fillField('health.measure.systolic', '5');
  await phone.press('common.save');
  await phone.inspect('checkup-invalid');
};
