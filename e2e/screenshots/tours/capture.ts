import { renderReceipt, scanBarcode } from '../../support/capture';
import { createFamily } from '../../support/sharing';
import type { Tour } from '../tour';

const MILK_CODE = '4901234567894';
const UNKNOWN_CODE = '4909999999998';

export const visitPhoto: Tour = async ({ language, households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await phone.setPanelSetting('Camera sees', `receipt-${language}.jpg`);
  await phone.setPanelSetting('Camera permission', 'denied');
  await phone.press('pantry.addGroceries');
  await phone.inspect('add-groceries');
  await phone.press('capture.chooser.receipt.title');
  await phone.waitForText('capture.camera.denied.title');
  await phone.inspect('camera-denied');

  await phone.setPanelSetting('Camera permission', 'granted');
  await phone.waitForText('capture.camera.hint.receipt');
  await phone.inspect('camera');
  const failUpload = await phone.holdRequests('**/api/media');
  await phone.press('capture.camera.shutter');
  await phone.inspect('scan-uploading');
  failUpload();
  await phone.waitForText('capture.scan.failed');
  await phone.inspect('scan-failed');
  await phone.goBack();
  await phone.inspect('home-pending-scan');

  await phone.page.unrouteAll();
  await phone.press('capture.pending.failed');
  await phone.press('common.retry');
  await phone.waitForText('capture.review.addItem');
  await phone.inspect('review');
  await phone.press('capture.review.sure');
  await phone.inspect('review-edit');
  await phone.closeSheet();
  await phone.press('capture.review.addItem');
  await phone.inspect('review-add');
  await phone.closeSheet();
  await phone.goBack();
  await phone.press('common.discard.confirm');

  await phone.press('pantry.addGroceries');
  await phone.press('capture.chooser.receipt.title');
  const buffer = await renderReceipt(phone.page, []);
  await phone.chooseFile('capture.camera.library', {
    name: 'blank.png',
    mimeType: 'image/png',
    buffer,
  });
  await phone.waitForText('capture.scan.empty');
  await phone.inspect('scan-empty');
};

export const visitBarcode: Tour = async ({ households, openPhone }) => {
  const phone = await openPhone(await households.signUp());
  await phone.press('pantry.addGroceries');
  await phone.press('capture.kind.barcode');
  await phone.press('capture.barcode.type');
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

export const visitVoice: Tour = async ({ api, households, openPhone }) => {
  const user = await households.signUp();
  await createFamily(api, user);
  const phone = await openPhone(user);
  await phone.press('pantry.addGroceries');
  await phone.press('capture.kind.voice');
  await phone.inspect('voice');
  await phone.press('capture.voice.start');
  await phone.inspect('voice-listening');
  await phone.goBack();

  await phone.setPanelSetting('Microphone', 'denied');
  await phone.press('pantry.addGroceries');
  await phone.press('capture.kind.voice');
  await phone.press('capture.voice.start');
  await phone.inspect('voice-denied');
  await phone.press('capture.voice.type');
  await phone.inspect('voice-type');
};
