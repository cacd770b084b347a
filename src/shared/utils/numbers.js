const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Returns the number in `text`, or NaN. A comma or a point is the decimal separator, except that
 * "1,200" and "1.200" mean 1200 in a field whose `maxValue` allows it.
 */
export function parseDecimal(text, maxValue = 0) {
  const compactText = text
    .normalize('NFKC')
    .trim()
    .replace(/(\d) (?=\d{3}\b)/g, '$1');
  const [, groupedDigits, , fractionDigits = '0'] = compactText.match(GROUPED_PATTERN) ?? [];
  if (groupedDigits) {
    const groupedValue = Number(`${groupedDigits.replace(/\D/g, '')}.${fractionDigits}`);
    if (groupedValue <= maxValue) return groupedValue;
  }
  return DECIMAL_PATTERN.test(compactText) ? Number(compactText.replace(',', '.')) : NaN;
}

export function roundTo(value, fractionDigitCount) {
  const factor = 10 ** fractionDigitCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}

/** Returns "1,420" or "82.5": grouped, and rounded to at most `maxFractionDigitCount` decimals. */
export function formatNumber(value, maxFractionDigitCount = 0) {
  const [integerPart, fractionPart] = String(roundTo(value, maxFractionDigitCount)).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

/** Returns "+2.5", "-5" or "0". */
export function formatSignedNumber(value, maxFractionDigitCount = 0) {
  const sign = roundTo(value, maxFractionDigitCount) > 0 ? '+' : '';
  return sign + formatNumber(value, maxFractionDigitCount);
}

/** Returns "1 set" or "3 sets". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
