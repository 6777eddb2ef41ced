import { z } from 'zod/mini';

import type { Language } from '../services/api/generated';
import { parseQuantity } from './quantity';

export const MAX_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;
const MAX_BARCODE_LENGTH = 64;

/** Each message is a key of `locales/<language>/validation.json`, which `TextField` translates. */
export const nameSchema = z.string().check(
  z.trim(),
  z.minLength(1, 'nameRequired'),
  // The server counts code points, not UTF-16 units.
  z.refine(name => [...name].length <= MAX_NAME_LENGTH, 'nameTooLong'),
);

export const emailSchema = z
  .string()
  .check(
    z.normalize('NFKC'),
    z.trim(),
    z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'emailInvalid'),
  );

export const currentPasswordSchema = z
  .string()
  .check(z.minLength(1, 'passwordRequired'));

export const newPasswordSchema = z
  .string()
  .check(z.minLength(MIN_PASSWORD_LENGTH, 'passwordTooShort'));

export const barcodeSchema = z.string().check(
  z.normalize('NFKC'),
  z.overwrite(text => text.replace(/[\s-]/g, '')),
  z.regex(/^\d*$/, 'barcodeInvalid'),
  z.maxLength(MAX_BARCODE_LENGTH, 'barcodeInvalid'),
);

export function createQuantitySchema(language: Language) {
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform(text => parseQuantity(text, language)),
    ),
    z.number('quantityInvalid'),
  );
}
