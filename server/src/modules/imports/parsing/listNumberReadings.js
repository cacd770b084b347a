const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Returns each value that `cellText` can mean. "92,5" has one, and "2.000" has two: its point can be
 * the decimal separator or group thousands. The decimal reading comes first.
 */
export function listNumberReadings(cellText) {
  const text = cellText.normalize('NFKC');
  const readings = DECIMAL_PATTERN.test(text) ? [Number(text.replace(',', '.'))] : [];
  const [, groupedDigits, , fractionDigits = '0'] = text.match(GROUPED_PATTERN) ?? [];
  if (groupedDigits) readings.push(Number(`${groupedDigits.replace(/\D/g, '')}.${fractionDigits}`));
  return readings;
}
