import { round } from 'lodash-es';
import { HttpError } from '../../../http/HttpError.js';
import { UNIT_FACTORS } from './dialects.js';
import { listNumberReadings } from './listNumberReadings.js';
import { RowError } from './RowError.js';

// As on the phone, four decimals let every quarter pound round-trip.
const STORED_DIGIT_COUNT = 4;
const BLANK_OR_ZERO_PATTERN = /^[0.,]*$/;
const UNIT_SUFFIX_PATTERN = /(?<=\d\s?)[a-z]+$/i;

/**
 * Returns functions that read a field from a row's `cells`, or throw a RowError. `assumedUnits`
 * collects those of `defaultUnits` that were needed because the file names no unit.
 */
export function createCellReader({ columns, delimiter }, defaultUnits) {
  const assumedUnits = {};

  function readText(cells, field) {
    return cells[columns[field]?.index]?.trim() ?? '';
  }

  function parseNumber(text, field, { max, isInteger = false }) {
    const readings = listNumberReadings(text).filter(
      (value) => !isInteger || Number.isInteger(value),
    );
    if (readings.length === 0) throw new RowError('invalid_number', field);
    const values = readings.filter((value) => value >= 0 && value <= max);
    if (values.length === 0) throw new RowError('out_of_range', field);
    // Exports write decimals such as 804.672, but none with a trailing zero or the delimiter.
    const canBeGrouped = text.endsWith('0') || text.includes(delimiter);
    if (values.length > 1 && canBeGrouped) throw new RowError('ambiguous_number', field);
    return values[0];
  }

  /** Returns the number from 0 to `limit.max`, or null for a blank cell. */
  function readNumber(cells, field, limit) {
    const text = readText(cells, field);
    return text === '' ? null : parseNumber(text, field, limit);
  }

  function getDefaultUnit(unitField) {
    if (!defaultUnits[unitField]) {
      throw new HttpError(
        422,
        'weight_unit_required',
        'weightUnit must be kg or lb, because file has a weight without a unit',
      );
    }
    assumedUnits[unitField] = defaultUnits[unitField];
    return defaultUnits[unitField];
  }

  /** Returns the 'weight' in kilograms or the 'distance' in metres. A blank cell is 0. */
  function readQuantity(cells, field, max) {
    const text = readText(cells, field);
    const [cellUnit = ''] = text.match(UNIT_SUFFIX_PATTERN) ?? [];
    const numberText = text.slice(0, text.length - cellUnit.length).trimEnd();
    if (BLANK_OR_ZERO_PATTERN.test(numberText)) return 0;

    const unitField = `${field}Unit`;
    const unit =
      cellUnit || readText(cells, unitField) || columns[field].unit || getDefaultUnit(unitField);
    const factor = UNIT_FACTORS[field].get(unit.toLowerCase().replace('.', ''));
    if (!factor) throw new RowError('unknown_unit', cellUnit ? field : unitField);
    return round(
      parseNumber(numberText, field, { max: max / factor }) * factor,
      STORED_DIGIT_COUNT,
    );
  }

  return { readText, readNumber, readQuantity, assumedUnits };
}
