import { useEffect, useEffectEvent, useState } from 'react';
import { TextField } from '../../../shared/components';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { cleanText } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { useRecordWriter } from '../../../storage';

const SAVE_DELAY_MS = 600;

/** Saves the session's notes after a pause in typing, and when the screen is left by any route. */
export function SessionNotesField({ session }) {
  const { saveRecord } = useRecordWriter();
  const [typedText, setTypedText] = useState(null);
  const debouncedText = useDebouncedValue(typedText, SAVE_DELAY_MS);

  const saveNotes = useEffectEvent(() => {
    const notes = cleanText(typedText ?? session.notes);
    if (notes !== session.notes) saveRecord('sessions', { ...session, notes });
  });

  useEffect(() => saveNotes(), [debouncedText]);
  useEffect(() => () => saveNotes(), []);

  return (
    <TextField
      label="Notes"
      placeholder="How did it go?"
      value={typedText ?? session.notes}
      onChangeText={setTypedText}
      maxLength={LIMITS.notes.maxLength}
      multiline
    />
  );
}
