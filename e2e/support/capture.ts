import { readFile } from 'node:fs/promises';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import type { ScanJob } from '../../services/api/generated';
import type { ApiClient, TestUser } from './api';
import { getButton, setPanelSetting } from './phone';

/** The first scan of a run also loads the OCR models. */
export const RECOGNITION = { timeout: 60_000 };

export async function chooseSource(page: Page, title: string): Promise<void> {
  await getButton(page, 'Add groceries').click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

export async function photographReceipt(
  page: Page,
  sampleName = 'receipt-three-items.jpg',
): Promise<void> {
  await setPanelSetting(page, 'Camera sees', sampleName);
  await chooseSource(page, 'Receipt photo');
  await getButton(page, 'Take photo').click();
}

export async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Returns a PNG of `lines` in a till's typeface. */
export async function renderReceipt(
  page: Page,
  lines: string[],
): Promise<Buffer> {
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 720, height: 720 });
  await paper.setContent(
    `<pre style="margin: 40px; font: 30px/1.5 monospace">${lines.join('\n')}</pre>`,
  );
  const image = await paper.screenshot();
  await paper.close();
  return image;
}

export async function scanBarcode(page: Page, code: string): Promise<void> {
  await page.locator('.viewfinder').waitFor();
  await setPanelSetting(page, 'Sample barcode', code);
}

export async function signUpWithPremium(api: ApiClient): Promise<TestUser> {
  const user = await api.signUp();
  await api.purchasePlan(user, 'premium');
  return user;
}

/** Uses one scan of the allowance, through the worker and without the app. */
export async function completeScan(
  request: APIRequestContext,
  api: ApiClient,
  user: TestUser,
): Promise<void> {
  const buffer = await readFile('dev/samples/receipt-three-items.jpg');
  const upload = await request.post('/api/media', {
    headers: { Authorization: `Bearer ${user.token}` },
    multipart: { file: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer } },
  });
  const { id } = await api.send<ScanJob>(user, 'POST', '/scan-jobs', {
    kind: 'receipt',
    fileRef: (await upload.json()).fileRef,
  });
  await expect
    .poll(() => api.send(user, 'GET', `/scan-jobs/${id}`), RECOGNITION)
    .toMatchObject({ state: 'ready' });
  await api.send(user, 'DELETE', `/scan-jobs/${id}`);
}

export async function expectPantryItems(
  api: ApiClient,
  user: TestUser,
  expectedItems: Record<string, unknown>[],
): Promise<void> {
  await expect
    .poll(async () =>
      (await api.listPantryItems(user)).sort((a, b) =>
        a.name.localeCompare(b.name),
      ),
    )
    .toMatchObject(expectedItems);
}
