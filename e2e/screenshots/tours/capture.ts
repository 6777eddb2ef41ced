import type { SyncState } from '../../../services/api/generated';
import { getDateIn } from '../../support/api';
import { renderReceipt, scanBarcode } from '../../support/capture';
import type { Tour } from '../tour';
import type { TourPhone } from '../tourPhone';

const MILK_CODE = '4901234567894';
const UNKNOWN_CODE = '4909999999998';

async function openSource(
  phone: TourPhone,
  key: Parameters<TourPhone['press']>[0],
): Promise<void> {
  await phone.press('pantry.addGroceries');
  await phone.press(key);
}

const choosePhoto = (phone: TourPhone, buffer: Buffer) =>
  phone.chooseFile('capture.camera.library', {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer,
  });

export const visitPhoto: Tour = async ({ language, households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await phone.setPanelSetting('Camera sees', `receipt-${language}.jpg`);
  await phone.setPanelSetting('Camera permission', 'denied');
  await phone.press('pantry.addGroceries');
  await phone.inspect('add-groceries');
  await phone.press('capture.chooser.receipt.title');
  await phone.waitForText('capture.camera.denied.title');
  await phone.inspect('camera-denied');

  await phone.setPanelSetting('Camera', 'broken');
  await phone.setPanelSetting('Camera permission', 'granted');
  await phone.waitForText('capture.camera.failed.title');
  await phone.inspect('camera-failed');
  await phone.setPanelSetting('Camera', 'working');
  await phone.press('common.retry');
  await phone.waitForText('capture.camera.hint.receipt');
  await phone.inspect('camera');

  await choosePhoto(phone, await renderReceipt(phone.page, []));
  await phone.waitForText('capture.scan.empty');
  await phone.inspect('scan-empty');
  await phone.press('common.retry');
  await choosePhoto(phone, Buffer.from('not an image'));
  await phone.waitForText('capture.scan.failed');
  await phone.inspect('scan-rejected');

  await phone.page.route('**/api/sync', async route => {
    const json: SyncState = await (await route.fetch()).json();
    json.entitlements.scansLeft = 0;
    await route.fulfill({ json });
  });
  await phone.page.reload();
  await phone.press('pantry.addGroceries');
  await phone.waitForText('capture.chooser.scansLeft', { left: 0, limit: 5 });
  await phone.inspect('add-groceries-no-scans');
  await phone.page.unrouteAll({ behavior: 'wait' });
};

export const visitScan: Tour = async ({ households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await openSource(phone, 'capture.chooser.receipt.title');
  await phone.setPanelSetting('Network', 'offline');
  await phone.press('capture.camera.shutter');
  await phone.waitForText('common.offlineHint');
  await phone.inspect('scan-offline');

  await phone.setPanelSetting('Network', 'online');
  const failUpload = await phone.holdRequests('**/api/media');
  await phone.press('common.retry');
  await phone.waitForText('capture.scan.uploading');
  await phone.inspect('scan-uploading');
  failUpload();
  await phone.waitForText('capture.scan.failed');
  await phone.inspect('scan-failed');
  await phone.goBack();
  await phone.inspect('home-pending-scan');
  await phone.press('capture.pending.dismiss');
  await phone.inspect('scan-discard');
  await phone.closeSheet();

  await phone.page.unrouteAll();
  const failPolling = await phone.holdRequests('**/api/scan-jobs/*');
  await phone.press('capture.pending.failed');
  await phone.press('common.retry');
  await phone.waitForText('capture.scan.receipt');
  await phone.inspect('scan-processing');
  await phone.setPanelSetting('Network', 'offline');
  await phone.waitForText('capture.scan.waiting');
  await phone.inspect('scan-waiting');

  await phone.press('capture.scan.leave');
  failPolling();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.setPanelSetting('Network', 'online');
  await phone.waitForText('capture.pending.ready');
  await phone.inspect('home-ready-scan');
};

export const visitReview: Tour = async ({
  language,
  households,
  openPhone,
}) => {
  const phone = await openPhone(await households.signUp());
  await phone.setPanelSetting('Camera sees', `receipt-${language}.jpg`);
  await openSource(phone, 'capture.chooser.receipt.title');
  await phone.press('capture.camera.shutter');
  await phone.waitForText('capture.review.sure');
  await phone.inspect('review');
  await phone.press('capture.review.sure');
  await phone.inspect('review-edit');
  await phone.closeSheet();

  await phone.press('capture.review.addItem');
  await phone.fillField('pantry.form.name', households.getFoodName('lemon'));
  await phone.press('capture.review.add');
  await phone.fillField('pantry.form.name', households.getFoodName('tofu'));
  await phone.inspect('review-add');
  await phone.closeSheet();

  await phone.page.getByRole('button', { expanded: false }).first().click();
  await phone.scrollToEnd();
  await phone.inspect('review-left-out');
  await phone.goBack();
  await phone.inspect('review-discard');
};

export const visitFridge: Tour = async ({ api, households, openPhone }) => {
  const { owner } = await households.createStockedFamily();
  const phone = await openPhone(owner);
  await phone.setPanelSetting('Camera sees', 'fridge.jpg');
  await openSource(phone, 'capture.chooser.fridge.title');
  await phone.waitForText('capture.camera.hint.fridge');
  await phone.inspect('camera-fridge');
  await phone.press('capture.camera.shutter');
  await phone.waitForText('capture.review.removeHeld');
  await phone.inspect('review-fridge');
  await phone.goBack();
  await phone.press('common.discard.confirm');

  await openSource(phone, 'capture.chooser.receipt.title');
  const lines = [
    'CORNER MARKET',
    `${getDateIn(-9)} 10:15`,
    'SPINACH       4.00',
    'ZORBAX KLUX   5.99',
    'TOTAL         9.99',
  ];
  await choosePhoto(phone, await renderReceipt(phone.page, lines));
  await phone.waitForText('capture.review.purchaseDate');
  await phone.inspect('review-old-receipt');
  await api.send(owner, 'POST', '/dev/plan-expiry', { daysFromNow: -1 });
  await phone.page
    .getByRole('button', {
      name: phone.t('capture.review.confirm', { count: 2 }),
      disabled: true,
    })
    .waitFor();
  await phone.inspect('review-read-only');
};

export const visitBarcode: Tour = async ({ households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await openSource(phone, 'capture.kind.barcode');
  await phone.press('capture.barcode.type');
  await phone.press('capture.barcode.lookUp');
  await phone.waitForText('validation.barcodeInvalid');
  await phone.inspect('barcode-type-invalid');
  await phone.fillField('capture.barcode.digits', UNKNOWN_CODE);
  await phone.inspect('barcode-type');
  await phone.press('capture.barcode.lookUp');
  await phone.waitForText('capture.barcode.notFound');
  await phone.inspect('barcode-unknown');
  await phone.goBack();

  await phone.inspect('barcode');
  await scanBarcode(phone.page, MILK_CODE);
  await phone.waitForText('capture.barcode.review', { count: 1 });
  await phone.inspect('barcode-scanned');
  await scanBarcode(phone.page, UNKNOWN_CODE);
  await phone.waitForText('capture.barcode.newProduct');
  await phone.inspect('barcode-new-product');
  await phone.closeSheet();
  await phone.press('capture.barcode.review', { count: 1 });
  await phone.inspect('review-barcodes');
  await phone.press('capture.review.confirm', { count: 1 });
  await phone.openTab('Settings');
  await phone.page
    .getByRole('radio', { name: phone.t('settings.leadDays', { count: 7 }) })
    .click();
  await phone.openTab('Home');
  await phone.inspect('home-one-item');
};

export const visitBarcodeFallbacks: Tour = async ({
  households,
  openPhone,
}) => {
  const phone = await openPhone(await households.signUp());
  await openSource(phone, 'pantry.byHand');
  await phone.press('capture.barcode.scan');
  await phone.inspect('item-scan');
  await phone.setPanelSetting('Camera permission', 'denied');
  await phone.waitForText('capture.camera.denied.title');
  await phone.inspect('item-scan-denied');
  await phone.closeSheet();
  await phone.goBack();

  await openSource(phone, 'capture.kind.barcode');
  await phone.waitForText('capture.camera.denied.title');
  await phone.inspect('barcode-denied');
  await phone.press('capture.barcode.type');
  await phone.fillField('capture.barcode.digits', MILK_CODE);
  await phone.press('capture.barcode.lookUp');
  await phone.waitForText('capture.barcode.review', { count: 1 });
  await phone.inspect('barcode-denied-scanned');
  await phone.press('capture.barcode.review', { count: 1 });
  await phone.page
    .getByRole('button', {
      name: phone.t('capture.review.remove', { name: '' }),
    })
    .click();
  await phone.inspect('review-empty');
};

export const visitVoice: Tour = async ({ api, households, openPhone }) => {
  const user = await households.signUp();
  await api.purchasePlan(user, 'premium');
  const phone = await openPhone(user);
  await openSource(phone, 'capture.kind.voice');
  await phone.inspect('voice');
  await phone.press('capture.voice.start');
  await phone.inspect('voice-listening');
  await phone.goBack();

  await phone.setPanelSetting('Microphone', 'silent');
  await openSource(phone, 'capture.kind.voice');
  await phone.press('capture.voice.start');
  await phone.press('capture.voice.stop');
  await phone.waitForText('capture.voice.silent');
  await phone.inspect('voice-silent');
  await phone.setPanelSetting('Microphone', 'unavailable');
  await phone.press('capture.voice.start');
  await phone.inspect('voice-unavailable');
  await phone.goBack();

  await phone.setPanelSetting('Microphone', 'denied');
  await openSource(phone, 'capture.kind.voice');
  await phone.press('capture.voice.start');
  await phone.inspect('voice-denied');
  await phone.press('capture.voice.type');
  await phone.inspect('voice-type');
  await phone.press('capture.voice.submit');
  await phone.waitForText('capture.voice.sentenceRequired');
  await phone.inspect('voice-type-invalid');

  await api.purchasePlan(user, 'premium', '2020-01-01T00:00:00Z');
  await phone.fillField(
    'capture.voice.sentence',
    households.getFoodName('milk'),
  );
  await phone.press('capture.voice.submit');
  await phone.waitForText('capture.scan.locked');
  await phone.inspect('scan-locked');
};
