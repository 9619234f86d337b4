import * as z from 'zod';

/** What a server offers when its profile has no `features`. */
export const DEFAULT_FEATURES = [
  'approvals',
  'leave',
  'returnToWork',
  'eform',
  'expense',
  'alerts',
] as const;

export const FEATURES = [
  ...DEFAULT_FEATURES,
  'approvalChanges',
  'wideSearch',
  'messages',
  'absences',
  'leaveCancellation',
  'requestSearch',
  'resubmission',
  'pdfReceipts',
  'decodedFileNames',
] as const;
export type Feature = (typeof FEATURES)[number];

/** Names that a later version may add to. A reader ignores those that it does not know. */
export const namesOf = (names: readonly string[], meaning: string) =>
  z
    .array(z.string())
    .nullish()
    .describe(`${meaning} Any of: ${names.join(', ')}. Others are ignored.`);

/** The header in which an app lists the `OPT_IN_KINDS` that it can show. */
export const ACCEPT_KINDS_HEADER = 'Accept-Kinds';

/** Kinds of request and alert that a server sends only to an app that lists them. */
export const OPT_IN_KINDS = [
  'leaveCancellation',
  'questionAsked',
  'questionAnswered',
  'reminder',
] as const;
