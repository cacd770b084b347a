const MIN_DIGIT_COUNT = 3;

/** Formats typed digits as a timer does, filling from the right: "130" becomes "1:30". */
export function maskClockText(text) {
  const digits = text.normalize('NFKC').replace(/\D/g, '').replace(/^0+/, '');
  return digits.padStart(MIN_DIGIT_COUNT, '0').replace(/\B(?=(\d{2}){1,2}$)/g, ':');
}

/** Returns the seconds in masked `text`. Both "1:30" and "0:90" are 90. */
export function parseClockText(text) {
  return text.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
}
