import { z } from 'zod/mini';

const INVITE_CODE_LENGTH = 6;

/** Accepts a code as typed: case, width, spaces and dashes are ignored. */
export const inviteCodeSchema = z.string().check(
  z.normalize('NFKC'),
  z.overwrite(text => text.replace(/[\s\u2010-\u2015ー-]/g, '')),
  z.toUpperCase(),
  z.length(INVITE_CODE_LENGTH, 'codeInvalid'),
);
