import { getErrorMessage } from '../../../shared/utils/getErrorMessage';

/** Refusals of the file itself, which a retry cannot change. */
const FILE_ERROR_MESSAGES = {
  payload_too_large: 'This file is over 20 MB, which is more than Tercet can import.',
  invalid_encoding:
    "This isn't a CSV file in UTF-8. Use the original export, or save it from your spreadsheet as “CSV UTF-8”.",
  unknown_format:
    "This file doesn't have the columns of a Strong or Hevy workout export. If it is one, set that app to English and export again.",
  no_workouts: 'This file has no sets that can be read.',
  too_many_unreadable_rows: "Too many rows in this file can't be read.",
  too_many_sets: 'This file has too many sets for one import. Split it into two files.',
  too_many_exercises: 'This file has too many different exercises for one import.',
};

const ROW_CAUSE_TEXTS = {
  malformed_row: 'It has extra columns or a stray quotation mark',
  workout_too_long: 'Its workout has more than 1,000 sets',
  missing_value: 'is empty',
  invalid_date: "isn't a date",
  invalid_number: "isn't a valid number",
  ambiguous_number: 'could mean decimals or thousands',
  out_of_range: 'is outside what Tercet can store',
  unknown_unit: 'has an unknown unit',
};

export function describeUnreadableRow({ cause, column, value }) {
  return [column, value && `“${value}”`, ROW_CAUSE_TEXTS[cause]].filter(Boolean).join(' ');
}

export function isFileError({ code }) {
  return code in FILE_ERROR_MESSAGES;
}

export function describeImportError(error) {
  const message = getErrorMessage(error, FILE_ERROR_MESSAGES);
  const row = error.problem?.firstUnreadableRow;
  return row ? `${message} Line ${row.line}: ${describeUnreadableRow(row)}.` : message;
}
