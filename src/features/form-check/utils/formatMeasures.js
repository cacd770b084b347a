const MISSING_VALUE = '–';

export function formatPercent(percent) {
  return percent === null ? MISSING_VALUE : `${percent}%`;
}

export function formatSeconds(durationSec) {
  return durationSec === null ? MISSING_VALUE : `${durationSec.toFixed(1)}s`;
}
