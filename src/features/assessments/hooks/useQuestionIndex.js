import { useEffect, useRef, useState } from 'react';

// Long enough to see the selection, and for a double tap not to answer the next question.
const ADVANCE_DELAY_MS = 250;

/** Holds the index of the visible question. Any move cancels a delayed one that is pending. */
export function useQuestionIndex(initialIndex) {
  const [index, setIndex] = useState(initialIndex);
  const timer = useRef(null);

  useEffect(() => () => clearTimeout(timer.current), []);

  function moveToIndex(nextIndex) {
    clearTimeout(timer.current);
    setIndex(nextIndex);
  }

  function advanceAfterDelay() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIndex(index + 1), ADVANCE_DELAY_MS);
  }

  return { index, moveToIndex, advanceAfterDelay };
}
