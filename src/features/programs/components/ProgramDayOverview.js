import sumBy from 'lodash/sumBy';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ListCard, Row, SectionHeader, StatTile } from '../../../shared/components';
import { colors, getDayAccent } from '../../../shared/theme';
import { MuscleSetsCard } from '../../exercises';
import { getExercise } from '../../sessions';
import { estimateDurationMinutes } from '../utils/estimateDurationMinutes';
import { ProgramItemRow } from './ProgramItemRow';

/** The totals, exercises and muscles of a program `day`, as cards for a scrolling Screen. */
export function ProgramDayOverview({ day: { day, items }, exercisesById, onPressExercise }) {
  const accent = getDayAccent(day);
  const exerciseSets = items.map(({ exerciseId, sets }) => ({
    exercise: getExercise(exercisesById, exerciseId),
    setCount: sets,
  }));

  return (
    <>
      <Row gap="sm">
        <StatTile value={items.length} label="Exercises" />
        <StatTile value={sumBy(items, 'sets')} label="Sets" />
        <StatTile value={`~${estimateDurationMinutes(items)}`} label="Minutes" />
      </Row>
      <SectionHeader title="Plan" detail="sets × reps @ RPE" />
      <ListCard>
        {exerciseSets.map(({ exercise }, index) => (
          <ProgramItemRow
            key={index}
            items={items}
            index={index}
            exercise={exercise}
            color={accent}
            onPress={() => onPressExercise(exercise)}
          >
            <ChevronRight size={20} color={colors.textTertiary} />
          </ProgramItemRow>
        ))}
      </ListCard>
      <MuscleSetsCard items={exerciseSets} color={accent} />
    </>
  );
}
