import { uniq } from 'lodash-es';

const GTIN_LENGTH = 14;
const PADDED_UPC_E_PATTERN = /^0{6}[01]/;

/** Databases drop leading zeros and scanners add them, so codes are compared as GTIN-14. */
export function toGtin(barcode) {
  return barcode.padStart(GTIN_LENGTH, '0');
}

function hasValidCheckDigit(gtin) {
  const weightedDigits = [...gtin].map((digit, index) => digit * (index % 2 === 0 ? 3 : 1));
  return weightedDigits.reduce((total, value) => total + value) % 10 === 0;
}

/** Returns the UPC-A form of an 8-digit UPC-E. Its seventh digit says where zeros were removed. */
function expandUpcE(upcE) {
  const [mode, checkDigit] = upcE.slice(6);
  if (mode <= '2') return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${upcE.slice(0, 5)}00000${upcE[5]}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${mode}${checkDigit}`;
}

function listUpcEForms(gtin) {
  const upcA = gtin.slice(-12);
  const candidates = [
    upcA.slice(0, 3) + upcA.slice(8, 11) + upcA[3],
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA[10]}4`,
    upcA.slice(0, 6) + upcA[10],
  ].map((digits) => toGtin(digits + upcA[11]));
  return candidates.filter((candidate) => findUpcAForm(candidate) === gtin);
}

function findUpcAForm(gtin) {
  if (!PADDED_UPC_E_PATTERN.test(gtin)) return null;
  const expandedGtin = toGtin(expandUpcE(gtin.slice(-8)));
  return hasValidCheckDigit(expandedGtin) ? expandedGtin : null;
}

/** Returns every GTIN-14 under which the product of `barcode` may be stored, the literal one first. */
export function listEquivalentGtins(barcode) {
  const gtin = toGtin(barcode);
  return uniq([gtin, findUpcAForm(gtin), ...listUpcEForms(gtin)].filter(Boolean));
}
