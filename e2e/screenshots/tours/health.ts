import type { Checkup } from '../../../services/api/generated';
import type { Tour } from '../tour';

async function openPremiumPhone({
  api,
  households,
  openPhone,
}: Parameters<Tour>[0]) {
  const user = await households.signUp();
  await api.purchasePlan(user, 'premium');
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  return { user, phone };
}

export const visitHealth: Tour = async context => {
  const { api, households } = context;
  const { user, phone } = await openPremiumPhone(context);
  await households.addCheckups(user);
  const failRequest = await phone.holdRequests('**/api/checkups');
  await phone.press('settings.health');
  await phone.inspect('health-loading');
  failRequest();
  await phone.waitForText('common.loadFailed');
  await phone.inspect('health-error');

  await phone.page.unrouteAll();
  await phone.press('common.retry');
  await phone.waitForText('health.latest');
  await phone.inspect('health');
  await phone.press('health.metric.bloodPressure');
  await phone.inspect('health-trend');
  await phone.closeSheet();
  await phone.page
    .getByRole('button', { name: phone.t('health.valueCount', { count: 7 }) })
    .click();
  await phone.inspect('checkup');
  await phone.press('common.delete');
  await phone.inspect('checkup-delete');
  await phone.closeSheet();

  // Another phone deletes the open checkup, which this one learns on reconnecting.
  await phone.setPanelSetting('Network', 'offline');
  const [latestCheckup] = await api.send<Checkup[]>(user, 'GET', '/checkups');
  await api.send(user, 'DELETE', `/checkups/${latestCheckup.id}`);
  await api.purchasePlan(user, 'premium', '2020-01-01T00:00:00Z');
  await phone.setPanelSetting('Network', 'online');
  await phone.waitForText('health.detail.goneTitle');
  await phone.inspect('checkup-gone');
  await phone.goBack();
  await phone.waitForText('health.locked.lapsed');
  await phone.inspect('health-lapsed');
};

export const visitCheckupPhoto: Tour = async context => {
  const { phone } = await openPremiumPhone(context);
  await phone.press('settings.health');
  await phone.waitForText('health.empty.title');
  await phone.inspect('health-empty');
  await phone.press('health.add.title');
  await phone.inspect('checkup-add');

  await phone.setPanelSetting('Camera sees', 'checkup.jpg');
  await phone.setPanelSetting('Camera permission', 'denied');
  await phone.press('health.add.photo');
  await phone.waitForText('capture.camera.denied.title');
  await phone.inspect('checkup-camera-denied');
  await phone.setPanelSetting('Camera', 'broken');
  await phone.setPanelSetting('Camera permission', 'granted');
  await phone.waitForText('capture.camera.failed.title');
  await phone.inspect('checkup-camera-failed');
  await phone.setPanelSetting('Camera', 'working');
  await phone.press('common.retry');
  await phone.waitForText('health.scan.cameraHint');
  await phone.inspect('checkup-camera');

  const failUpload = await phone.holdRequests('**/api/media');
  await phone.press('capture.camera.shutter');
  await phone.waitForText('capture.scan.uploading');
  await phone.inspect('checkup-uploading');
  failUpload();
  await phone.waitForText('capture.scan.failed');
  await phone.inspect('checkup-scan-failed');
  await phone.goBack();
  await phone.inspect('health-pending-scan');
};

export const visitCheckupForm: Tour = async context => {
  const { phone } = await openPremiumPhone(context);
  await phone.press('settings.health');
  await phone.press('health.add.title');
  await phone.press('health.add.manual');
  await phone.inspect('checkup-new');
  await phone.goBack();

  await phone.press('health.add.title');
  await phone.chooseFile('health.add.pdf', 'dev/samples/checkup.pdf');
  await phone.waitForText('health.form.reviewHint');
  await phone.inspect('checkup-review');
  await phone.fillField('health.measure.systolic', '5');
  await phone.press('common.save');
  await phone.inspect('checkup-invalid');

  await phone.fillField('health.measure.systolic', '134');
  await phone.press('common.save');
  await phone.waitForText('health.latest');
  await phone.inspect('health-one-checkup');
};
