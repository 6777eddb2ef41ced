import { test } from '../support/fixtures';
import { runTour, type Tour } from './tour';

const OUTPUT_DIRECTORY = 'docs/screenshots';

const visitSeededFamily: Tour = async ({ api, openPhone }) => {
  const phone = await openPhone(await api.logIn('owner'));
  await phone.waitForText('home.atHome');
  await phone.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await phone.inspect('home');
  await phone.openTab('Pantry');
  await phone.inspect('pantry');
  await phone.openTab('Shopping');
  await phone.inspect('shopping');
  await phone.openTab('Recipes');
  await phone.page.getByRole('article').getByRole('heading').first().click();
  await phone.inspect('recipe');
  await phone.goBack();

  await phone.openTab('Home');
  await phone.press('pantry.addGroceries');
  await phone.press('capture.chooser.receipt.title');
  await phone.press('capture.camera.shutter');
  await phone.waitForText('capture.review.addItem');
  await phone.inspect('review');
  await phone.goBack();
  await phone.press('common.discard.confirm');
};

test.use({ deviceScaleFactor: 1.5 });

test('readme', ({ api, openPhone }) =>
  runTour(
    visitSeededFamily,
    { api, openPhone },
    'en',
    async (page, stateName) => {
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${stateName}.png` });
    },
  ));
