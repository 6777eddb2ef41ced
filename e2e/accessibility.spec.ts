import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { emulateColorScheme } from './screenshots/devices';
import { runTour } from './screenshots/tour';
import { TOURS } from './screenshots/tours';
import { expect, test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** A phone scrolls by touch, so a scroll view needs no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Legacy mode runs in the page itself, where the default opens a second page for each run. */
const createAxe = (page: Page) =>
  new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include('#phone')
    .exclude('.viewfinder');

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

async function checkAccessibility(
  page: Page,
  stateName: string,
): Promise<void> {
  const lightViolations = await listViolations(
    createAxe(page).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES),
  );
  await emulateColorScheme(page, 'dark');
  const darkViolations = await listViolations(
    createAxe(page).withRules('color-contrast'),
  );
  await page.emulateMedia({ colorScheme: 'light' });

  expect.soft(lightViolations, `${stateName} in light`).toEqual([]);
  expect.soft(darkViolations, `${stateName} in dark`).toEqual([]);
}

// The large pantry has no screen of its own and takes the longest to arrange.
const { 'large-pantry': _largePantry, ...checkedTours } = TOURS;

for (const [tourName, tour] of Object.entries(checkedTours)) {
  test(`the ${tourName} screens have no WCAG AA violation`, ({
    api,
    openPhone,
  }) => runTour(tour, { api, openPhone }, 'en', checkAccessibility));
}
