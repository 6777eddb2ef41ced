import { readFile } from 'node:fs/promises';

import {
  choosePhoto,
  chooseSource,
  completeScan,
  expectPantryItems,
  photographReceipt,
  RECOGNITION,
  renderReceipt,
  signUpWithPremium,
} from './support/capture';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, setPanelSetting } from './support/phone';

const THREE_ITEMS = [{ name: 'Eggs' }, { name: 'Milk' }, { name: 'Spinach' }];

test.describe('plans', () => {
  test('Receipt opens the Paywall after five scans', async ({
    api,
    request,
    openPhone,
  }) => {
    test.slow();
    const user = await api.signUp();
    for (let index = 0; index < 5; index += 1) {
      await completeScan(request, api, user);
    }
    const page = await openPhone(user);

    await chooseSource(page, 'Receipt photo');

    await expect(getText(page, /this month’s 5 free scans/)).toBeVisible();
  });

  test('Voice opens the Paywall for a free user and records nothing', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());

    await chooseSource(page, 'Voice');

    await expect(getText(page, /by voice comes with Premium/)).toBeVisible();
    await expect(page.getByTestId('recording-count')).toHaveText('0');
  });
});

test.describe('photos', () => {
  test('a receipt with three items adds three and uses one scan', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const page = await openPhone(user);

    await photographReceipt(page);
    await expect(getText(page, '3 items found')).toBeVisible(RECOGNITION);
    expect(await api.listPantryItems(user)).toEqual([]);
    await getButton(page, 'Add 3 items to pantry').click();

    await expect(page.getByPlaceholder('Search 3 items')).toBeVisible();
    await expectPantryItems(api, user, THREE_ITEMS);
    expect((await api.getSyncState(user)).entitlements.scansLeft).toBe(4);
  });

  test('a scan waits on Home after leaving it and restarting', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());
    const jobCreation = page.waitForResponse(
      response =>
        response.url().endsWith('/scan-jobs') && response.status() === 201,
    );
    await photographReceipt(page);
    await jobCreation;

    await page.reload();
    await getButton(page, /Ready to review/).click(RECOGNITION);

    await expect(getText(page, '3 items found')).toBeVisible();
  });

  test('a fridge photo from the camera gives drafts to check', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());
    await setPanelSetting(page, 'Camera sees', 'fridge.jpg');

    await chooseSource(page, 'Fridge photo');
    await getButton(page, 'Take photo').click();

    await expect(getText(page, /\d+ items found/)).toBeVisible(RECOGNITION);
  });

  test('a blank photo is "Nothing recognised" and uses no scan', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const page = await openPhone(user);

    await chooseSource(page, 'Receipt photo');
    await choosePhoto(page, await renderReceipt(page, []));

    await expect(getText(page, /did not use one/)).toBeVisible(RECOGNITION);
    expect((await api.getSyncState(user)).entitlements.scansLeft).toBe(5);
  });

  test('a corrupt file is refused by its cause', async ({ api, openPhone }) => {
    const page = await openPhone(await api.signUp());
    const photo = await readFile('dev/samples/receipt-en.jpg');

    await chooseSource(page, 'Receipt photo');
    await choosePhoto(page, photo.subarray(0, 300));

    await expect(getText(page, /That file is damaged/)).toBeVisible(
      RECOGNITION,
    );
  });

  test('a denied camera leaves the manual form available', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());
    await setPanelSetting(page, 'Camera permission', 'denied');

    await chooseSource(page, 'Receipt photo');
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await getButton(page, 'Add by hand').click();

    await expect(getField(page, 'Name')).toBeVisible();
  });

  test('a camera that fails to start can be tried again', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());
    await setPanelSetting(page, 'Camera', 'broken');
    await chooseSource(page, 'Receipt photo');
    await getText(page, 'The camera didn’t start').waitFor();

    await setPanelSetting(page, 'Camera', 'working');
    await getButton(page, 'Try again').click();

    await expect(getButton(page, 'Take photo')).toBeVisible();
  });

  test('the camera starts once it is allowed in the settings', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());
    await setPanelSetting(page, 'Camera permission', 'denied');
    await chooseSource(page, 'Receipt photo');
    await getText(page, 'Camera access is off').waitFor();

    await setPanelSetting(page, 'Camera permission', 'granted');

    await expect(getButton(page, 'Take photo')).toBeVisible();
  });
});

test.describe('offline', () => {
  for (const source of ['Receipt photo', 'Barcode', 'Voice']) {
    test(`${source} needs a connection`, async ({ api, openPhone }) => {
      const page = await openPhone(await signUpWithPremium(api));
      await setPanelSetting(page, 'Network', 'offline');

      await chooseSource(page, source);

      await expect(
        page.getByRole('status').filter({ hasText: 'Needs connection' }),
      ).toBeVisible();
    });
  }

  test('a photo taken offline is sent on retry', async ({ api, openPhone }) => {
    const page = await openPhone(await api.signUp());
    await chooseSource(page, 'Receipt photo');
    await setPanelSetting(page, 'Network', 'offline');
    await getButton(page, 'Take photo').click();
    await page.getByRole('heading', { name: 'Needs connection' }).waitFor();

    await setPanelSetting(page, 'Network', 'online');
    await getButton(page, 'Try again').click();

    await expect(getText(page, '6 items found')).toBeVisible(RECOGNITION);
  });
});

test.describe('voice', () => {
  test('holding the microphone shows the transcript and adds its items', async ({
    api,
    openPhone,
  }) => {
    const user = await signUpWithPremium(api);
    const page = await openPhone(user);
    await chooseSource(page, 'Voice');

    await getButton(page, 'Start listening').hover();
    await page.mouse.down();
    await getText(page, /^Two bottles of milk, six eggs/).waitFor();
    await page.mouse.up();
    await getButton(page, 'Add 3 items to pantry').click(RECOGNITION);

    await expectPantryItems(api, user, [
      { name: 'Chicken', quantity: 0.5, unit: 'kg', source: 'voice' },
      { name: 'Eggs', quantity: 6 },
      { name: 'Milk', quantity: 2, unit: 'bottle' },
    ]);
  });

  test('a denied microphone leaves typing the sentence available', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await signUpWithPremium(api));
    await setPanelSetting(page, 'Microphone', 'denied');
    await chooseSource(page, 'Voice');
    await getButton(page, 'Start listening').click();
    await getText(page, 'Microphone access is off').waitFor();

    await getButton(page, 'Type it instead').click();
    await getField(page, 'What did you buy?').fill('a dozen eggs and 2 lemons');
    await getButton(page, 'Find the items').click();

    await expect(getText(page, '2 items found')).toBeVisible(RECOGNITION);
  });
});
