import type { FileChooser, Locator, Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { i18n } from '../../locales/i18n';
import type { TabParamList } from '../../navigation/types';
import type { Language } from '../../services/api/generated';
import { getField, getText, openTab, setPanelSetting } from '../support/phone';

/** The DOM counts as settled once it has not changed for this long. */
const IDLE_DURATION_MS = 150;
/** Limits the wait on a screen that changes continuously. */
const SETTLE_TIMEOUT_MS = 1_500;

type Values = Record<string, string | number>;

/** Called once for each state that a tour reaches. */
export type StateInspector = (page: Page, stateName: string) => Promise<void>;

export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ([idleDuration, timeout]) => {
      await new Promise(resolve => {
        let idleTimer = setTimeout(resolve, idleDuration);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleDuration);
        });
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        setTimeout(() => {
          observer.disconnect();
          resolve(undefined);
        }, timeout);
      });
      await document.fonts.ready;
    },
    [IDLE_DURATION_MS, SETTLE_TIMEOUT_MS],
  );
}

/** Drives the app by translation key, so that one tour serves every language. */
export function createTourPhone(
  page: Page,
  language: Language,
  inspectState: StateInspector,
) {
  const t: (key: ParseKeys, values?: Values) => string =
    i18n.getFixedT(language);

  /** Finds a button by its name or by one line of its text. The last match is the topmost. */
  function findButton(label: string): Locator {
    const text = page.getByText(label, { exact: true });
    return page
      .getByRole('button', { name: label, exact: true })
      .or(page.getByRole('button').filter({ has: text }))
      .last();
  }

  const press = (key: ParseKeys, values?: Values) =>
    findButton(t(key, values)).click();

  return {
    page,
    t,
    findButton,
    press,
    goBack: () => press('common.back'),
    openTab: (name: keyof TabParamList) =>
      openTab(page, t(`common.tabs.${name}`)),
    selectOption: (key: ParseKeys) =>
      page.getByRole('radio', { name: t(key), exact: true }).click(),
    fillField: (key: ParseKeys, text: string) =>
      getField(page, t(key)).last().fill(text),
    waitForText: (key: ParseKeys, values?: Values) =>
      getText(page, t(key, values)).last().waitFor({ timeout: 60_000 }),
    setPanelSetting: (label: string, value: string) =>
      setPanelSetting(page, label, value),
    async chooseFile(
      key: ParseKeys,
      file: Parameters<FileChooser['setFiles']>[0],
    ): Promise<void> {
      const fileChooser = page.waitForEvent('filechooser');
      await press(key);
      await (await fileChooser).setFiles(file);
    },
    async closeSheet(): Promise<void> {
      await findButton(t('common.close')).click({ position: { x: 4, y: 4 } });
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
    async scrollToEnd(): Promise<void> {
      await page.mouse.move(10, 400);
      await page.mouse.wheel(0, 100_000);
    },
    /** Leaves matching requests unanswered until the returned function fails them. */
    async holdRequests(urlPattern: string | RegExp): Promise<() => void> {
      let failRequests = () => {};
      const failure = new Promise<void>(resolve => (failRequests = resolve));
      await page.route(urlPattern, async route => {
        await failure;
        await route.fulfill({ status: 500 });
      });
      return failRequests;
    },
    async inspect(stateName: string): Promise<void> {
      await waitUntilSettled(page);
      await inspectState(page, stateName);
    },
  };
}

export type TourPhone = ReturnType<typeof createTourPhone>;
