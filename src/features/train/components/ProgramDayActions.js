import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { Button } from '../../../shared/components';
import { colors, getDayAccent } from '../../../shared/theme';
import { useProgramActions } from '../../programs';
import { StartWorkoutButton } from '../../workout';

/** The footer of a day's preview: start it, and skip it, restore it or view its session. */
export function ProgramDayActions({ progress: { program, statusByDayId, sessionsByDayId }, day }) {
  const navigation = useNavigation();
  const { skipDay, restoreDay } = useProgramActions();
  const session = sessionsByDayId[day.id];
  const isSkipped = statusByDayId[day.id] === 'skipped';
  const secondaryProps = { variant: 'plain', color: colors.textSecondary };

  if (session) {
    return (
      <>
        <Button
          label="View workout"
          onPress={() =>
            navigation.navigate('SessionDetail', { sessionId: session.id, date: session.date })
          }
        />
        <StartWorkoutButton program={program} day={day} label="Do it again" {...secondaryProps} />
      </>
    );
  }
  return (
    <>
      <StartWorkoutButton program={program} day={day} icon={Play} color={getDayAccent(day.day)} />
      {program.status === 'active' && (
        <Button
          label={isSkipped ? 'Put back in the plan' : 'Skip this day'}
          onPress={() => (isSkipped ? restoreDay(program, day) : skipDay(program, day))}
          {...secondaryProps}
        />
      )}
    </>
  );
}
