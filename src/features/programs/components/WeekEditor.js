import { randomUUID } from 'expo-crypto';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Button, EmptyState, ListCard, ListRow, SwitchRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { LIMITS } from '../../../shared/utils/limits';
import { useExercisesById } from '../hooks/useExercisesById';
import {
  addDay,
  copyWeek,
  findRepeatedWeek,
  isDeloadWeek,
  listWeekDays,
  setDeloadWeek,
} from '../utils/programDays';
import { CopyWeekSheet } from './CopyWeekSheet';
import { DayEditor } from './DayEditor';

function RepeatedWeekCard({ repeatedWeek, onCustomize }) {
  return (
    <ListCard isDashed>
      <EmptyState
        icon={Repeat}
        color={colors.teal}
        title={`Same as week ${repeatedWeek}`}
        message="It's filled in when you save, unless you change it."
      >
        <Button label="Change this week" variant="outline" isCompact onPress={onCustomize} />
      </EmptyState>
    </ListCard>
  );
}

function LockedDayCard({ day }) {
  return (
    <ListCard>
      <ListRow
        icon={Lock}
        iconColor={colors.green}
        title={day.title}
        subtitle="Finished, so it stays as it is"
      />
    </ListCard>
  );
}

/** Edits one `week` of `draft`. It calls `onChange(days, { undoMessage })`. */
export function WeekEditor({
  draft: { days, weeks },
  week,
  lockedDayIds,
  foreignExercises,
  onChange,
}) {
  const exercisesById = useExercisesById(foreignExercises);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const weekDays = listWeekDays(days, week);
  const repeatedWeek = findRepeatedWeek(days, week);

  function applyCopy(sourceWeek, targetWeeks, options) {
    setIsCopySheetOpen(false);
    onChange(
      copyWeek(days, { sourceWeek, targetWeeks, lockedDayIds, createId: randomUUID }),
      options,
    );
  }

  function renderDay(day) {
    if (lockedDayIds.includes(day.id)) return <LockedDayCard key={day.id} day={day} />;
    return (
      <DayEditor
        key={day.id}
        day={day}
        days={days}
        lockedDayIds={lockedDayIds}
        exercisesById={exercisesById}
        onChange={onChange}
      />
    );
  }

  if (weekDays.length === 0 && repeatedWeek) {
    return (
      <RepeatedWeekCard
        repeatedWeek={repeatedWeek}
        onCustomize={() => applyCopy(repeatedWeek, [week])}
      />
    );
  }
  return (
    <>
      {weekDays.map(renderDay)}
      {weekDays.length < LIMITS.programDaysPerWeek.max && (
        <Button
          label="Add day"
          icon={Plus}
          variant="outline"
          isCompact
          onPress={() => onChange(addDay(days, week, randomUUID()))}
        />
      )}
      {weekDays.length > 0 && (
        <ListCard>
          <SwitchRow
            title="Deload week"
            subtitle="Marks it as a lighter week"
            isOn={isDeloadWeek(days, week)}
            onChange={(isDeload) => onChange(setDeloadWeek(days, week, isDeload))}
          />
          {weeks > 1 && (
            <ListRow
              title="Copy this week"
              accessory={<Copy size={20} color={colors.textTertiary} />}
              onPress={() => setIsCopySheetOpen(true)}
            />
          )}
        </ListCard>
      )}
      {isCopySheetOpen && (
        <CopyWeekSheet
          week={week}
          weekCount={weeks}
          onCopy={(targetWeeks) => applyCopy(week, targetWeeks, { undoMessage: 'Week copied' })}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </>
  );
}
