import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { IconTile, Stack, Text, Touchable } from '../../../shared/components';
import { colors, radius, spacing } from '../../../shared/theme';
import { useWorkoutState } from '../hooks/useWorkoutStore';
import { getWorkoutAccent } from '../utils/labels';
import { getProgress } from '../utils/selectors';
import { ElapsedTime } from './ClockTexts';
import { TimerStatus } from './TimerStatus';

export function ResumeWorkoutBar() {
  const navigation = useNavigation();
  const workout = useWorkoutState((state) => (state.workout?.isMinimized ? state.workout : null));
  if (!workout) return null;

  const { completedCount, totalCount } = getProgress(workout);
  return (
    <Touchable
      label={`Resume ${workout.title}`}
      onPress={() => navigation.navigate('Workout')}
      style={styles.bar}
    >
      <IconTile icon={ChevronUp} color={getWorkoutAccent(workout)} />
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {workout.title}
        </Text>
        <Text variant="metric" numberOfLines={1}>
          <ElapsedTime startedAtMs={workout.startedAtMs} /> · {completedCount}/{totalCount} done
        </Text>
      </Stack>
      {workout.timer ? (
        <TimerStatus timer={workout.timer} />
      ) : (
        <Text variant="bodyStrong" color={getWorkoutAccent(workout)}>
          Resume
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm + 2,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.selected,
  },
});
