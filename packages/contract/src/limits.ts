const MEGABYTE = 1_000_000;

export const PAGE_SIZE = 25;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
/** Comments, reasons and notes, in code points after trimming. */
export const MAX_COMMENT_LENGTH = 1000;
/** Claim titles and line descriptions, counted the same way. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_LEAVE_SPAN_DAYS = 731;
export const MAX_EXPENSE_LINES = 50;
export const MAX_PDF_BYTES = 25 * MEGABYTE;
export const MAX_ATTACHMENT_BYTES = 10 * MEGABYTE;
export const MAX_RECEIPT_BYTES = 2 * MEGABYTE;
export const REMINDER_INTERVAL_HOURS = 24;
export const ALERT_WAIT_SECONDS = 25;
