import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Stack, Text } from '../../../shared/components';
import { colors, getDayAccent, textStyles } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { formatMuscles } from '../../exercises';
import { DayDisc } from './DayDisc';

const FOCUS_MUSCLE_COUNT = 2;

function StatusMark({ status, accent }) {
  if (status === 'done') return <CircleCheck size={24} color={colors.green} />;
  if (status === 'next') return <Badge label="Next" color={accent} />;
  if (status === 'skipped') return <Badge label="Skipped" />;
  return <ChevronRight size={20} color={colors.textTertiary} />;
}

/** `status` is 'done', 'skipped', 'next' or 'upcoming'. */
export function ProgramDayCard({ day, exercisesById, status = 'upcoming', onPress }) {
  const accent = getDayAccent(day.day);
  // A day leads with its main lifts, so the first muscle of each describes it.
  const muscles = uniq(
    day.items.flatMap(({ exerciseId }) => exercisesById[exerciseId]?.primaryMuscles[0] ?? []),
  );

  return (
    <Card tint={accent} label={`${day.title}, ${status}`} onPress={onPress}>
      <Row>
        <DayDisc dayNumber={day.day} />
        <Stack gap="none" isFlexible>
          <Row gap="xs">
            <Stack gap="none" isFlexible>
              <Text variant="subheading" numberOfLines={2}>
                {day.title}
              </Text>
              <Text numberOfLines={1}>
                {formatMuscles(muscles.slice(0, FOCUS_MUSCLE_COUNT)) || 'Workout'}
              </Text>
            </Stack>
            <View style={styles.statusMark}>
              <StatusMark status={status} accent={accent} />
            </View>
          </Row>
          <Text variant="metric">
            {formatCount(day.items.length, 'exercise')} ·{' '}
            {formatCount(sumBy(day.items, 'sets'), 'set')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The totals run beneath the mark, so this margin centres it in the card.
  statusMark: { marginTop: textStyles.metric.lineHeight },
});
