import { expect, test } from './support/fixtures';
import { getButton } from './support/phone';

test('an open sheet fills a window that shrinks below its height', async ({
  api,
  openPhone,
}) => {
  const page = await openPhone(await api.signUp());
  await getButton(page, 'Add groceries').click();
  // A trial click waits until the sheet has stopped moving.
  await getButton(page, /^By hand/).click({ trial: true });

  await page.setViewportSize({ width: 390, height: 360 });

  await expect
    .poll(async () => (await page.getByRole('dialog').boundingBox()).y)
    .toBeLessThan(50);
});
