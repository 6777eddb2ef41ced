import type { Locator, Page } from '@playwright/test';

import type { FamilyDetails, Invite } from '../../services/api/generated';
import type { ApiClient, TestUser } from './api';
import { getButton, getField, openTab } from './phone';

/** Gives `owner` a Family plan and a family, and returns its invite code. */
export async function createFamily(
  api: ApiClient,
  owner: TestUser,
): Promise<string> {
  await api.purchasePlan(owner, 'family');
  const family = await api.send<FamilyDetails>(owner, 'POST', '/family', {
    mergePantry: true,
  });
  return family.inviteCode ?? '';
}

export async function addFamilyMember(
  api: ApiClient,
  code: string,
  displayName = 'Ken',
): Promise<TestUser> {
  const member = await api.signUp({ displayName });
  await api.send(member, 'POST', '/family/join', { code, mergePantry: false });
  return member;
}

/** Returns the invite code of the owner's default list. */
export async function shareDefaultList(
  api: ApiClient,
  owner: TestUser,
): Promise<string> {
  const { defaultListId } = await api.getSyncState(owner);
  return (
    await api.send<Invite>(owner, 'POST', `/lists/${defaultListId}/invite`)
  ).code;
}

export const getListRow = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('checkbox', { name });

export async function submitField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await getField(page, label).fill(text);
  await getField(page, label).press('Enter');
}

export const openListSwitcher = (page: Page) =>
  getButton(page, /switch list$/).click();

export async function joinList(page: Page, code: string): Promise<void> {
  await openTab(page, 'List');
  await openListSwitcher(page);
  await submitField(page, 'Join list', code);
}

export async function openFamily(page: Page): Promise<void> {
  await openTab(page, 'You');
  await getButton(page, /^Family( \d+ (person|people))?$/).click();
}

export async function readInviteCode(page: Page): Promise<string> {
  const label = await page
    .getByRole('img', { name: /^Invite code/ })
    .getAttribute('aria-label');
  return (label ?? '').replace(/^Invite code| /g, '');
}

export const pressSheetButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** Returns everything that the app has saved on the phone. */
export const readStorage = (page: Page): Promise<string> =>
  page.evaluate('JSON.stringify(localStorage)');
