import type { BrowserContextOptions, Page } from '@playwright/test';

import type { Language } from '../../services/api/generated';
import { LANGUAGE_TAGS } from '../../utils/languages';
import type { ApiClient, TestUser } from '../support/api';
import { emulateDevice, LARGE_PHONE } from './devices';
import { createHouseholds, type Households } from './households';
import {
  createTourPhone,
  type StateInspector,
  type TourPhone,
} from './tourPhone';

interface TourContext {
  api: ApiClient;
  language: Language;
  households: Households;
  openPhone(user: TestUser | null): Promise<TourPhone>;
}

/** Takes the app through related states and calls `phone.inspect` in each. */
export type Tour = (context: TourContext) => Promise<void>;

interface TourFixtures {
  api: ApiClient;
  openPhone(
    user: TestUser | null,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export async function runTour(
  tour: Tour,
  { api, openPhone }: TourFixtures,
  language: Language,
  inspectState: StateInspector,
): Promise<void> {
  // Reduced motion keeps a state from being inspected halfway through a spring.
  const options = {
    locale: LANGUAGE_TAGS[language],
    reducedMotion: 'reduce',
  } as const;
  await tour({
    api,
    language,
    households: await createHouseholds(api, language),
    async openPhone(user) {
      const page = await openPhone(user, options);
      await emulateDevice(page, LARGE_PHONE);
      return createTourPhone(page, language, inspectState);
    },
  });
}
