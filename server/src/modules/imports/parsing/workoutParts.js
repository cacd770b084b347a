import { MAX_NOTES_LENGTH } from '../limits.js';

export function truncateText(workout, text, maxLength) {
  if (text.length <= maxLength) return text;
  workout.adjustments.push('truncatedText');
  return text.slice(0, maxLength).toWellFormed();
}

/** Hevy writes a line break as a backslash and an n. */
export function formatNotes(workout, text) {
  return truncateText(workout, text.replaceAll('\\n', '\n').trim(), MAX_NOTES_LENGTH);
}

/**
 * Returns the block of `workout` that a row belongs to, adding it if it is new. An exercise that
 * returns continues its block when its set number does, as in an interleaved superset.
 */
export function selectBlock(workout, name, setNumber) {
  const { blocks } = workout;
  const block = blocks.findLast((candidate) => candidate.name === name);
  const hasRestarted = block !== blocks.at(-1) && !(setNumber > block?.lastSetNumber);
  if (block && !hasRestarted) return block;
  blocks.push({ name, sets: [], lastSetNumber: 0, lastNotes: '', pendingNotes: '' });
  return blocks.at(-1);
}

/** Gives a row's `notes` to the block's latest set, or to its first set once there is one. */
export function addNotes(workout, block, notes) {
  // Hevy repeats an exercise's note on each of its rows.
  const newNotes = notes === block.lastNotes ? '' : notes;
  block.lastNotes = notes;
  if (!newNotes && !block.pendingNotes) return;

  const set = block.sets.at(-1);
  const text = formatNotes(
    workout,
    [block.pendingNotes, set?.notes, newNotes].filter(Boolean).join('\n'),
  );
  if (set) set.notes = text;
  block.pendingNotes = set ? '' : text;
}
