import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Badge, Card, EmptyState, Row, Stack, Text } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { formatRelativeDay } from '../../../../shared/utils/days';
import { useUnits } from '../../../profile';
import { formatSessionTotals } from '../../../sessions';
import { useLinkItems } from '../../hooks/useLinkData';
import { QueryFallback } from '../QueryFallback';
import { NextPageButton } from './NextPageButton';

function listBadges({ status, isReducedLoad, hasFormCheck, hasFeedback }) {
  return [
    status === 'in_progress' && { label: 'In progress', color: colors.teal },
    isReducedLoad && { label: 'Lighter', color: colors.amber },
    hasFormCheck && { label: 'Form check', color: colors.violet },
    hasFeedback && { label: 'Feedback sent', color: colors.blue },
  ].filter(Boolean);
}

function SessionSummaryCard({ session, today, onPress }) {
  const units = useUnits();
  const badges = listBadges(session);

  return (
    <Card onPress={onPress}>
      <Stack gap="xs">
        <Row>
          <Text variant="subheading" numberOfLines={1} isFlexible>
            {session.title}
          </Text>
          <ChevronRight size={20} color={colors.textTertiary} />
        </Row>
        <Text variant="metric">
          {formatRelativeDay(session.date, today)} · {formatSessionTotals(session, units)}
        </Text>
        {badges.length > 0 && (
          <Row gap="xs" canWrap>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

export function ClientSessions({ linkId, today }) {
  const navigation = useNavigation();
  const query = useLinkItems(linkId, 'sessions');

  if (!query.data)
    return (
      <QueryFallback query={query} title="Couldn't load the workouts" heights={[80, 80, 80, 80]} />
    );
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={Dumbbell}
        color={colors.red}
        title="No workouts yet"
        message="Each one they log appears here, ready for your feedback."
      />
    );
  }
  return (
    <Stack gap="sm">
      {query.data.map((session) => (
        <SessionSummaryCard
          key={session.id}
          session={session}
          today={today}
          onPress={() => navigation.navigate('ClientSession', { linkId, sessionId: session.id })}
        />
      ))}
      <NextPageButton query={query} />
    </Stack>
  );
}
