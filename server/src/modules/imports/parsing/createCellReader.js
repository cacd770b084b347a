import { round } from 'lodash-es';
import { HttpError } from '../../../http/HttpError.js';
import { UNIT_FACTORS } from './dialects.js';
import { listNumberReadings } from './listNumberReadings.js';
import { RowError } from './RowError.js';

// As on the phone, four decimals let every quarter pound round-trip.
const STORED_DIGIT_COUNT = 4;
const BLANK_OR_ZERO_PATTERN = /^[0.,]*$/;

/**
 * Returns functions that read a field from a row's `cells`, or throw a RowError. `assumedUnits`
 * collects those of `defaultUnits` that were needed because the file names no unit.
 */
export function createCellReader({ columns, delimiter }, defaultUnits) {
  const assumedUnits = {};

  // PostgreSQL cannot store NUL.
  function readText(cells, field) {
    return cells[columns[field]?.index]?.replaceAll('\0', '').trim() ?? '';
  }

  /** Returns the number from 0 to `max`, or null for a blank cell. */
  function readNumber(cells, field, { max, isInteger = false }) {
    const text = readText(cells, field);
    if (text === '') return null;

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
    if (BLANK_OR_ZERO_PATTERN.test(readText(cells, field))) return 0;

    const unitField = `${field}Unit`;
    const rowUnit = readText(cells, unitField).toLowerCase().replace('.', '');
    const factor = UNIT_FACTORS[field].get(
      rowUnit || columns[field].unit || getDefaultUnit(unitField),
    );
    if (!factor) throw new RowError('unknown_unit', unitField);
    return round(readNumber(cells, field, { max: max / factor }) * factor, STORED_DIGIT_COUNT);
  }

  return { readText, readNumber, readQuantity, assumedUnits };
}
