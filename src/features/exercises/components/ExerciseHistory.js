import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Badge, Button, Card, Row, Stack, Text } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { colors } from '../../../shared/theme';
import { formatRelativeDay } from '../../../shared/utils/days';
import { formatFormCheck, formatSet, SET_TYPE_OPTIONS } from '../../sessions';

const PAGE_SIZE = 10;

function SetLine({ set, exercise, units }) {
  const typeOption = SET_TYPE_OPTIONS.find(({ value }) => value === set.type);
  const formCheckText = formatFormCheck(set);
  return (
    <Stack gap="none">
      <Row gap="sm" canWrap>
        <Text variant="numberSmall">{formatSet(set, exercise, units)}</Text>
        {set.type !== 'working' && <Badge label={typeOption.label} />}
      </Row>
      {formCheckText && (
        <Text variant="metric" color={colors.violet}>
          {formCheckText}
        </Text>
      )}
    </Stack>
  );
}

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
          <Stack gap="xs">
            {sets.map((set) => (
              <SetLine key={set.id} set={set} exercise={exercise} units={units} />
            ))}
          </Stack>
        </Card>
      ))}
      {history.length > visibleCount && (
        <Button
          label="Show earlier sessions"
          variant="outline"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
