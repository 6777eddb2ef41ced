import { expect } from '@playwright/test';

import type { ApiClient } from './api';

export const RESET_SUBJECT = 'Reset your Ripely password';
export const VERIFICATION_SUBJECT = 'Confirm your email for Ripely';

/** Waits for the `mailCount`th mail with `subject` and returns its code. */
export async function readMailedCode(
  api: ApiClient,
  email: string,
  subject: string,
  mailCount = 1,
): Promise<string> {
  async function listCodes(): Promise<string[]> {
    const mails = await api.send<{ subject: string; body: string }[]>(
      null,
      'GET',
      `/dev/mail?to=${email}`,
    );
    return mails
      .filter(mail => mail.subject === subject)
      .flatMap(mail => mail.body.match(/^\d{6}$/m) ?? []);
  }
  await expect.poll(listCodes).toHaveLength(mailCount);
  return (await listCodes())[0];
}
