import { findKey, memoize } from 'lodash-es';
import Papa from 'papaparse';
import { HttpError } from '../../../http/HttpError.js';
import { listWords } from '../listWords.js';
import { DIALECTS, HEADER_UNITS, REQUIRED_FIELDS } from './dialects.js';

const SEARCHED_LENGTH = 4096;
const SEARCHED_LINE_COUNT = 20;
const LINE_END_PATTERN = /(?<=\n|\r(?!\n))/;

const getHeaderKey = memoize((header) => listWords(header).join(''));

/** Returns `{ field, unit }` for a header such as "Weight (kg)". Either can be undefined. */
function identifyColumn({ headers }, header) {
  const findField = (words) =>
    findKey(headers, (names) => names.map(getHeaderKey).includes(words.join('')));
  const words = listWords(header);
  const unit = HEADER_UNITS.find((candidate) => candidate === words.at(-1));
  return { field: findField(words) ?? (unit && findField(words.slice(0, -1))), unit };
}

function mapColumns(dialect, headerCells) {
  const columns = {};
  for (const [index, header] of headerCells.entries()) {
    if (header === '') continue;
    const { field, unit } = identifyColumn(dialect, header);
    if (field) columns[field] ??= { index, header: header.trim(), unit };
  }
  return columns;
}

/**
 * Finds the first line of `text` that is a dialect's header. Returns the dialect, its `columns`
 * (`{ index, header, unit }` by field), the delimiter and the line's number.
 */
export function findHeader(text) {
  const lines = text.slice(0, SEARCHED_LENGTH).split(LINE_END_PATTERN, SEARCHED_LINE_COUNT);
  let endOffset = 0;
  for (const [lineIndex, lineText] of lines.entries()) {
    endOffset += lineText.length;
    const { data, meta } = Papa.parse(lineText, { skipEmptyLines: true });
    const headerCells = data[0] ?? [];
    for (const dialect of DIALECTS) {
      const columns = mapColumns(dialect, headerCells);
      if (!REQUIRED_FIELDS.every((field) => columns[field])) continue;
      return {
        dialect,
        columns,
        columnCount: headerCells.length,
        delimiter: meta.delimiter,
        line: lineIndex + 1,
        endOffset,
      };
    }
  }
  throw new HttpError(
    422,
    'unknown_format',
    `file has no Strong or Hevy header in its first ${SEARCHED_LINE_COUNT} lines; expected columns for ${REQUIRED_FIELDS.join(', ')}`,
  );
}
