import {
  MAX_DISTANCE_M,
  MAX_FILE_REPS,
  MAX_REPS,
  MAX_RPE,
  MAX_SET_DURATION_SEC,
  MAX_SUPERSET_GROUP,
  MAX_WEIGHT_KG,
  MIN_RPE,
} from '../limits.js';
import { listNumberReadings } from './listNumberReadings.js';

const SET_NUMBER_PATTERN = /^[\d.,]*$/;

/**
 * Returns `{ set, adjustments }` for a row's `cells`, or null for a row that is not a set.
 * `adjustments` names each way in which the stored set differs from the file's.
 */
export function readSet(cells, { readText, readNumber, readQuantity }, { markerField, setTypes }) {
  const marker = readText(cells, markerField).normalize('NFKC').toLowerCase();
  const type = SET_NUMBER_PATTERN.test(marker) ? 'working' : setTypes.get(marker);
  const reps = readNumber(cells, 'reps', { max: MAX_FILE_REPS, isInteger: true }) ?? 0;
  const weightKg = readQuantity(cells, 'weight', MAX_WEIGHT_KG);
  const distanceM = readQuantity(cells, 'distance', MAX_DISTANCE_M) || null;

  // Strong marks its rest-timer and note rows with a word in the phone's language.
  if (!type && marker.length > 1 && !reps && !weightKg && !distanceM) return null;

  const rpeText = readText(cells, 'rpe');
  const [fileRpe] = listNumberReadings(rpeText);
  const rpe = fileRpe >= MIN_RPE && fileRpe <= MAX_RPE ? Math.round(fileRpe * 2) / 2 : null;
  return {
    set: {
      type: type ?? 'working',
      weightKg,
      reps,
      rpe,
      distanceM,
      durationSec: Math.round(readNumber(cells, 'seconds', { max: MAX_SET_DURATION_SEC })) || null,
      supersetGroup: readNumber(cells, 'supersetGroup', {
        max: MAX_SUPERSET_GROUP,
        isInteger: true,
      }),
      notes: '',
    },
    adjustments: [
      reps > MAX_REPS && 'splitSet',
      !type && 'unknownSetType',
      rpeText !== '' && fileRpe !== 0 && !rpe && 'droppedRpe',
    ].filter(Boolean),
  };
}
