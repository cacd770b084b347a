/** A session's date can be edited to a day before its program was created. */
export const BACKDATING_MARGIN_DAYS = 14;
