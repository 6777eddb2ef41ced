import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Checkup, CheckupInput } from '../services/api/generated';
import type { ApiClient, TestUser } from './support/api';
import { RECOGNITION, signUpWithPremium } from './support/capture';
import { expect, test } from './support/fixtures';
import { openHealth, startAddingCheckup } from './support/health';
import { getButton, getField, getText, setPanelSetting } from './support/phone';

const DISCLAIMER = /^Ripely is not a medical device/;
const CHECKUP: CheckupInput = {
  date: '2025-11-12',
  values: { systolic: 138, diastolic: 88, ldl: 128 },
};

async function createPremiumUser(
  api: ApiClient,
  checkups: CheckupInput[] = [],
): Promise<TestUser> {
  const user = await signUpWithPremium(api);
  for (const checkup of checkups) {
    await api.send(user, 'PUT', `/checkups/${randomUUID()}`, checkup);
  }
  return user;
}

const listCheckups = (api: ApiClient, user: TestUser) =>
  api.send<Checkup[]>(user, 'GET', '/checkups');

async function choosePdf(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await startAddingCheckup(page, /^Choose a PDF/);
  await (await fileChooser).setFiles(file);
}

test('a PDF is read by the worker, corrected and saved', async ({
  api,
  openPhone,
}) => {
  const user = await createPremiumUser(api);
  const page = await openHealth(await openPhone(user));

  await choosePdf(page, 'dev/samples/checkup.pdf');
  await expect(getField(page, 'LDL cholesterol')).toHaveValue(
    '124',
    RECOGNITION,
  );
  await getField(page, 'LDL cholesterol').fill('125');
  await getButton(page, 'Save').click();

  await expect(getText(page, '7 values · PDF')).toBeVisible();
  await expect(getText(page, 'Ready to review')).toBeHidden();
  expect(await listCheckups(api, user)).toMatchObject([
    { date: '2026-12-08', values: { systolic: 134, hba1c: 5.5, ldl: 125 } },
  ]);
});

test('a photo waits for review after a restart, and leaves no value on the phone', async ({
  api,
  openPhone,
}) => {
  const user = await createPremiumUser(api, [CHECKUP]);
  const page = await openHealth(await openPhone(user));
  await setPanelSetting(page, 'Camera sees', 'checkup.jpg');
  await startAddingCheckup(page, /^Take a photo/);
  await getButton(page, 'Take photo').click();
  await expect(getText(page, '7 values found')).toBeVisible(RECOGNITION);

  await page.reload();
  await getButton(await openHealth(page), /Ready to review/).click();

  await expect(getField(page, 'Systolic')).toHaveValue('142');
  expect(
    JSON.stringify(await page.context().storageState({ indexedDB: true })),
  ).not.toContain('systolic');
});

test('a damaged PDF is refused by its cause, and another can be chosen', async ({
  api,
  openPhone,
}) => {
  const page = await openHealth(await openPhone(await createPremiumUser(api)));

  await choosePdf(page, {
    name: 'report.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await expect(getText(page, /^That file is damaged/)).toBeVisible(RECOGNITION);
  await getButton(page, 'Try again').click();

  await expect(getButton(page, /^Choose a PDF/)).toBeVisible();
});

test('a value in the wrong unit is refused until the unit is changed', async ({
  api,
  openPhone,
}) => {
  const user = await createPremiumUser(api);
  const page = await openHealth(await openPhone(user));
  await startAddingCheckup(page, /^Enter by hand/);

  await getField(page, 'Fasting glucose').fill('5,4');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter 30 to 700 mg/dL.')).toBeVisible();
  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Glucose: 97 mg/dL')).toBeVisible();
});

test("values are shown in the units of the phone's region", async ({
  api,
  openPhone,
}) => {
  const user = await createPremiumUser(api, [CHECKUP]);

  const page = await openHealth(await openPhone(user, { locale: 'en-CA' }));

  await expect(getButton(page, 'LDL: 3.31 mmol/L')).toBeVisible();
});

test('an edit that failed offline is kept and saved later', async ({
  api,
  openPhone,
}) => {
  const page = await openHealth(
    await openPhone(await createPremiumUser(api, [CHECKUP])),
  );
  await getButton(page, /3 values/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'HDL cholesterol').fill('58');

  await setPanelSetting(page, 'Network', 'offline');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Needs connection')).toBeVisible();
  await setPanelSetting(page, 'Network', 'online');
  await getButton(page, 'Save').click();

  await expect(getText(page, '58')).toBeVisible();
});

test('a checkup can be deleted after the plan has lapsed', async ({
  api,
  openPhone,
}) => {
  const user = await createPremiumUser(api, [CHECKUP]);
  await api.purchasePlan(user, 'premium', '2020-01-01T00:00:00Z');
  const page = await openHealth(await openPhone(user));

  await getButton(page, /3 values/).click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getText(page, 'Recipes that suit your checkup')).toBeVisible();
  expect(await listCheckups(api, user)).toEqual([]);
});

test('offline, Health shows "Needs connection" under the disclaimer', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await createPremiumUser(api, [CHECKUP]));
  await setPanelSetting(page, 'Network', 'offline');

  await openHealth(page);

  await expect(getText(page, 'Needs connection')).toBeVisible();
  await expect(getText(page, DISCLAIMER)).toBeVisible();
});

for (const [setting, value, expectedButton] of [
  ['Camera', 'working', 'Take photo'],
  ['Camera', 'broken', 'Try again'],
  ['Camera permission', 'denied', 'Open settings'],
]) {
  test(`a ${value} camera shows the disclaimer`, async ({ api, openPhone }) => {
    const page = await openHealth(
      await openPhone(await createPremiumUser(api)),
    );
    await setPanelSetting(page, setting, value);

    await startAddingCheckup(page, /^Take a photo/);

    await expect(getButton(page, expectedButton)).toBeVisible();
    await expect(getText(page, DISCLAIMER)).toBeVisible();
  });
}
