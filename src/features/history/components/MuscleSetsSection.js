import { useState } from 'react';
import { Card, SectionHeader, SegmentedControl, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { addDays } from '../../../shared/utils/days';
import { MuscleSetsCard } from '../../exercises';
import { countSetsByExercise } from '../../sessions';

const PERIOD_OPTIONS = [
  { value: 7, label: 'Last 7 days' },
  { value: 28, label: 'Last 28 days' },
];

export function MuscleSetsSection({ history, exercisesById, today }) {
  const [dayCount, setDayCount] = useState(PERIOD_OPTIONS[0].value);
  const firstDay = addDays(today, 1 - dayCount);
  const sets = history.flatMap((detail) => (detail.session.date >= firstDay ? detail.sets : []));
  const items = countSetsByExercise(sets, exercisesById);

  return (
    <>
      <SectionHeader title="Sets per muscle" />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {items.length > 0 ? (
        <MuscleSetsCard items={items} color={colors.red} />
      ) : (
        <Card isDashed>
          <Text align="center">No sets in the last {dayCount} days.</Text>
        </Card>
      )}
    </>
  );
}
