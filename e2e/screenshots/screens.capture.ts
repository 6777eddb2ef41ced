import type { Page } from '@playwright/test';

import { LANGUAGES } from '../../utils/languages';
import { test } from '../support/fixtures';
import {
  emulateColorScheme,
  emulateDevice,
  LARGE_PHONE,
  SMALL_PHONE,
} from './devices';
import { runTour } from './tour';
import { TOURS } from './tours';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** Each variant differs from the previous one in one setting, and the last is the default. */
async function captureVariants(
  page: Page,
  language: string,
  stateName: string,
): Promise<void> {
  const captureVariant = (variant: string) =>
    page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${language}/${variant}/${stateName}.png`,
    });
  await emulateDevice(page, SMALL_PHONE);
  await captureVariant('320-light');
  await emulateColorScheme(page, 'dark');
  await captureVariant('320-dark');
  await emulateDevice(page, LARGE_PHONE);
  await captureVariant('390-dark');
  await emulateColorScheme(page, 'light');
  await captureVariant('390-light');
}

test.describe.configure({ mode: 'parallel' });

for (const language of LANGUAGES) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`${tourName} @${language}`, ({ api, openPhone }) =>
      runTour(tour, { api, openPhone }, language, (page, stateName) =>
        captureVariants(page, language, stateName),
      ));
  }
}
