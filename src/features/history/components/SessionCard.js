import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Text } from '../../../shared/components';
import { colors, radius, spacing } from '../../../shared/theme';
import { formatDay } from '../../../shared/utils/days';
import { formatSessionTotals, useSession } from '../../sessions';
import { SessionBadges } from './SessionBadges';

const NO_BREAK_SPACE = '\u00a0';

/** Sets load after the list is shown, so the line keeps its height while it is empty. */
function ExerciseNames({ session, exercisesById }) {
  const { data: detail } = useSession({ sessionId: session.id, date: session.date });
  const names = uniq(
    detail?.sets.flatMap(({ exerciseId }) => exercisesById[exerciseId]?.name ?? []),
  );
  return (
    <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
      {names.join(', ') || NO_BREAK_SPACE}
    </Text>
  );
}

// Memoized, because each set of a workout in progress refreshes the list behind it.
export const SessionCard = memo(function SessionCard({ session, exercisesById, units }) {
  const navigation = useNavigation();
  const { id: sessionId, date, title } = session;

  return (
    <Card
      onPress={() => navigation.navigate('SessionDetail', { sessionId, date })}
      style={styles.card}
    >
      <Stack gap="none" align="center" style={styles.date}>
        <Text variant="label" maxFontSizeMultiplier={1.1} style={styles.weekday}>
          {formatDay(date, 'ddd')}
        </Text>
        <Text variant="number">{formatDay(date, 'D')}</Text>
      </Stack>
      <Stack gap="none" isFlexible>
        <Row gap="xs" canWrap>
          <Text variant="subheading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <SessionBadges session={session} />
        </Row>
        <ExerciseNames session={session} exercisesById={exercisesById} />
        <Text variant="metric">{formatSessionTotals(session, units)}</Text>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm, padding: spacing.md },
  date: {
    width: 46,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  weekday: { fontSize: 11, letterSpacing: 0.6 },
  title: { flexShrink: 1, marginRight: spacing.xs },
});
