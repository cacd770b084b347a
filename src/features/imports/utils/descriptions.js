import { formatDay } from '../../../shared/utils/days';
import { formatCount } from '../../../shared/utils/numbers';

export const SOURCE_NAMES = { strong: 'Strong', hevy: 'Hevy' };

const ADJUSTMENT_TEXTS = {
  splitSet: ['set', 'of more than 100 reps will be split into shorter sets.'],
  unknownSetType: ['set', 'of an unknown type will count as working.'],
  droppedRpe: ['RPE value', 'outside 6 to 10 will be left out.'],
  droppedDuration: ['unreadable workout duration', 'will be left out.'],
  truncatedText: ['very long text', 'will be shortened.'],
};

export function describeDateRange({ firstDate, lastDate }) {
  return [...new Set([firstDate, lastDate])].map((day) => formatDay(day, 'D MMM YYYY')).join(' – ');
}

/** Returns a sentence for each way in which the import of `report` differs from its file. */
export function listReportNotes({ existingSessionCount, adjustmentCounts }) {
  const notes = Object.entries(ADJUSTMENT_TEXTS)
    .filter(([key]) => adjustmentCounts[key] > 0)
    .map(([key, [noun, predicate]]) => `${formatCount(adjustmentCounts[key], noun)} ${predicate}`);
  if (existingSessionCount === 0) return notes;
  return [
    `${formatCount(existingSessionCount, 'workout')} that you imported before will be skipped.`,
    ...notes,
  ];
}

export function describeImport({ sessionCount, setCount }) {
  return `${formatCount(sessionCount, 'workout')} and ${formatCount(setCount, 'set')} were added to your history, records and charts.`;
}

export function describeUndo({ removedSessionCount, keptSessionCount }) {
  const removedText = `${formatCount(removedSessionCount, 'workout')} removed.`;
  if (keptSessionCount === 0) return removedText;
  return `${removedText} ${formatCount(keptSessionCount, 'edited workout')} kept.`;
}
