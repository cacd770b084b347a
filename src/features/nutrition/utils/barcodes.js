const BARCODE_PATTERN = /^\d{6,14}$/;
const GTIN_LENGTH = 14;

// Each zero-padded UPC-E pattern, with the UPC-A that it abbreviates.
const UPC_E_EXPANSIONS = [
  [
    /^0{6}([01]\d\d)(\d{3})([0-2])(\d)$/,
    (maker, item, mode, check) => `${maker}${mode}0000${item}${check}`,
  ],
  [/^0{6}([01]\d{3})(\d\d)3(\d)$/, (maker, item, check) => `${maker}00000${item}${check}`],
  [/^0{6}([01]\d{4})(\d)4(\d)$/, (maker, item, check) => `${maker}00000${item}${check}`],
  [/^0{6}([01]\d{5})([5-9])(\d)$/, (maker, item, check) => `${maker}0000${item}${check}`],
];

export const BARCODE_MESSAGE = 'Enter the 8 to 14 digits under the barcode';

/** Returns the digits of a typed or scanned barcode, or null when `text` is not one. */
export function parseBarcode(text) {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  return BARCODE_PATTERN.test(digits) ? digits : null;
}

/** Returns a key that the EAN-13, EAN-8, UPC-A and UPC-E forms of one code share. */
export function getBarcodeKey(barcode) {
  const gtin = barcode.padStart(GTIN_LENGTH, '0');
  for (const [pattern, expandParts] of UPC_E_EXPANSIONS) {
    const parts = gtin.match(pattern)?.slice(1);
    if (parts) return expandParts(...parts).padStart(GTIN_LENGTH, '0');
  }
  return gtin;
}
