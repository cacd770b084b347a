import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Card, Row, Stack, Text } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { formatRelativeDay } from '../../../shared/utils/days';
import { getSetMarker, SetRow } from '../../sessions';

const PAGE_SIZE = 10;

export function ExerciseHistory({ exercise, history, units }) {
  const navigation = useNavigation();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {history.slice(0, visibleCount).map(({ session: { id, date, title }, sets }) => (
        <Card
          key={id}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: id, date })}
        >
          <Row>
            <Text variant="label" numberOfLines={1} isFlexible>
              {title}
            </Text>
            <Text variant="metric">{formatRelativeDay(date, today)}</Text>
          </Row>
          <Stack gap="none">
            {sets.map((set) => (
              <SetRow
                key={set.id}
                set={set}
                marker={getSetMarker(set, sets)}
                exercise={exercise}
                units={units}
              />
            ))}
          </Stack>
        </Card>
      ))}
      {history.length > visibleCount && (
        <Button
          label="Show earlier workouts"
          variant="outline"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
