import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  Button,
  DetailHeader,
  DiscardGuard,
  Screen,
  showToast,
  TextField,
} from '../../../shared/components';
import { useLeaveAfterSave } from '../../../shared/hooks/useLeaveAfterSave';
import { LIMITS } from '../../../shared/utils/limits';
import { useProgramDraft } from '../hooks/useProgramDraft';
import { finalizeDraft, findDraftError } from '../utils/programDraft';
import { WeekCountField } from './WeekCountField';
import { WeekEditor } from './WeekEditor';
import { WeekPager } from './WeekPager';

/**
 * A whole screen that edits a copy of `program`, or a new program without one. It stores nothing.
 *
 * @param props.onSave Receives the edited program, in which every remaining day keeps its id. If it
 *   resolves to a truthy value the screen closes; otherwise the draft stays open.
 * @param props.lockedDayIds Completed days, which cannot be changed or removed.
 * @param props.foreignExercises Another user's custom exercises that the program refers to.
 * @param props.children Further controls, shown above the weeks.
 */
export function ProgramEditor({
  program,
  lockedDayIds = [],
  foreignExercises,
  initialWeek = 1,
  saveLabel = 'Save program',
  onSave,
  children,
}) {
  const { draft, isDirty, updateDraft, setDays } = useProgramDraft(program);
  const [selectedWeek, setSelectedWeek] = useState(initialWeek);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { isSaved, saveAndLeave } = useLeaveAfterSave(saveProgram);
  const week = Math.min(selectedWeek, draft.weeks);
  const error = findDraftError(draft);
  const lockedWeeks = draft.days
    .filter(({ id }) => lockedDayIds.includes(id))
    .map((day) => day.week);

  async function saveProgram(editedProgram) {
    const result = await onSave(editedProgram);
    if (result) showToast({ message: 'Program saved' });
    return result;
  }

  async function submitDraft() {
    setHasSubmitted(true);
    if (error) {
      setSelectedWeek(error.week ?? week);
      showToast({ message: error.message, isError: true });
    } else {
      await saveAndLeave(finalizeDraft(draft, randomUUID));
    }
  }

  return (
    <Screen
      header={<DetailHeader title={program ? 'Edit program' : 'New program'} />}
      footer={<Button label={saveLabel} onPress={submitDraft} />}
    >
      <TextField
        label="Program name"
        placeholder="Push, pull, legs"
        value={draft.title}
        onChangeText={(title) => updateDraft({ title })}
        errorMessage={hasSubmitted && error?.field === 'title' ? error.message : undefined}
        maxLength={LIMITS.name.maxLength}
        autoCapitalize="words"
      />
      <WeekCountField
        weekCount={draft.weeks}
        minWeekCount={Math.max(LIMITS.programWeeks.min, ...lockedWeeks)}
        onChange={(weeks) => updateDraft({ weeks })}
      />
      {children}
      <WeekPager program={draft} week={week} onChange={setSelectedWeek} />
      <WeekEditor
        draft={draft}
        week={week}
        lockedDayIds={lockedDayIds}
        foreignExercises={foreignExercises}
        onChange={setDays}
      />
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </Screen>
  );
}
