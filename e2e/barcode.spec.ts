import {
  chooseSource,
  expectPantryItems,
  scanBarcode,
} from './support/capture';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/phone';

const MILK_CODE = '4901234567894';
const EGGS_CODE = '4901234567900';
const GS1_CODE = '019402888703402331030012241526020510160126';
const UNKNOWN_CODE = '4909999999998';

test.describe('barcodes', () => {
  test('an unknown code opens the manual form with the code', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());

    await chooseSource(page, 'Barcode');
    await scanBarcode(page, UNKNOWN_CODE);

    await expect(getField(page, 'Barcode')).toHaveValue(UNKNOWN_CODE);
  });

  test('several products build one review list', async ({ api, openPhone }) => {
    const user = await api.signUp();
    const page = await openPhone(user);
    await chooseSource(page, 'Barcode');

    for (const code of [MILK_CODE, EGGS_CODE, GS1_CODE]) {
      await scanBarcode(page, code);
    }
    await getButton(page, 'Review 3 items').click();
    await expect(getText(page, /Open Food Facts/)).toBeVisible();
    await getButton(page, 'Add 3 items to pantry').click();

    await expectPantryItems(api, user, [
      { barcode: '94028887034023', quantity: 1.224, expiryDate: '2026-02-05' },
      { barcode: EGGS_CODE, foodId: 'egg' },
      { name: 'Milk 1L', quantity: 1, location: 'fridge', source: 'barcode' },
    ]);
  });

  test('an unknown code joins the list once it is named', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const page = await openPhone(user);
    await chooseSource(page, 'Barcode');
    await scanBarcode(page, MILK_CODE);
    await getButton(page, 'Review 1 item').waitFor();

    await scanBarcode(page, UNKNOWN_CODE);
    await getField(page, 'Name').fill('Aunt Jo’s relish');
    await getButton(page, 'Done').click();
    await getButton(page, 'Review 2 items').click();
    await getButton(page, 'Add 2 items to pantry').click();

    await expectPantryItems(api, user, [
      { name: 'Aunt Jo’s relish', quantity: 1, barcode: UNKNOWN_CODE },
      { name: 'Milk 1L' },
    ]);
  });

  test('a code named by hand gives its name back at the next scan', async ({
    api,
    openPhone,
  }) => {
    const user = await api.signUp();
    const page = await openPhone(user);
    await chooseSource(page, 'Barcode');
    await scanBarcode(page, UNKNOWN_CODE);
    await getField(page, 'Name').fill('Aunt Jo’s relish');
    await getButton(page, 'Save').click();
    await expectPantryItems(api, user, [{ barcode: UNKNOWN_CODE }]);

    await getButton(page, 'Type the code').click();
    await getField(page, 'Digits under the barcode').fill(UNKNOWN_CODE);
    await getButton(page, 'Look up').click();
    await getButton(page, 'Review 1 item').click();

    await expect(getButton(page, 'Remove Aunt Jo’s relish')).toBeVisible();
  });

  test('the item form takes a product from its scan button', async ({
    api,
    openPhone,
  }) => {
    const page = await openPhone(await api.signUp());
    await chooseSource(page, 'By hand');

    await getButton(page, 'Scan barcode').click();
    await scanBarcode(page, GS1_CODE);

    await expect(getField(page, 'Name')).toHaveValue('Chicken thighs');
    await expect(getField(page, 'Quantity')).toHaveValue('1.224');
    await expect(getField(page, 'Barcode')).toHaveValue('94028887034023');
  });
});
