import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { showToast } from '../../../shared/components';
import { createEmptyProgram } from '../utils/programDraft';

/** Holds the unsaved copy of `program`, or of an empty program without one. */
export function useProgramDraft(program) {
  const [initialDraft] = useState(() => program ?? createEmptyProgram(randomUUID));
  const [draft, setDraft] = useState(initialDraft);

  function updateDraft(changes) {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function setDays(days, { undoMessage } = {}) {
    updateDraft({ days });
    if (undoMessage)
      showToast({ message: undoMessage, onUndo: () => updateDraft({ days: draft.days }) });
  }

  return { draft, isDirty: !isEqual(draft, initialDraft), updateDraft, setDays };
}
