import { z } from 'zod/mini';

/** The 6 digits of a verification or reset mail, as typed or pasted. */
export const mailedCodeSchema = z.string().check(
  z.normalize('NFKC'),
  z.overwrite(text => text.replace(/[\s-]/g, '')),
  z.regex(/^\d{6}$/, 'mailedCodeInvalid'),
);
