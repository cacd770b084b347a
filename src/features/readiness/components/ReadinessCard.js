import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { Button, Card, Notice, Ring, Row, Skeleton, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useScoredCheckIns } from '../hooks/useScoredCheckIns';
import { getReadinessBand } from '../utils/bands';
import { describeMainCauses } from '../utils/explainReadiness';
import { hasLowStreak } from '../utils/readinessHistory';
import { ScoreGauge } from './ScoreGauge';

function CheckInPrompt({ onPress }) {
  return (
    <Card>
      <Row gap="lg">
        <Ring progress={0} size={84} isGauge>
          <Sunrise size={28} color={colors.amber} />
        </Ring>
        <Stack gap="none" isFlexible>
          <Text variant="heading">How do you feel?</Text>
          <Text>{"Five quick answers give you today's readiness."}</Text>
        </Stack>
      </Row>
      <Button label="Do check-in" isCompact onPress={onPress} />
    </Card>
  );
}

export function ReadinessCard({ today }) {
  const navigation = useNavigation();
  const { data: checkIns } = useScoredCheckIns(today);
  if (!checkIns) return <Skeleton heights={[134]} />;

  const checkIn = checkIns.find(({ date }) => date === today);
  if (!checkIn) return <CheckInPrompt onPress={() => navigation.navigate('CheckIn')} />;

  const band = getReadinessBand(checkIn.score);
  return (
    <Card tint={band.color} onPress={() => navigation.navigate('Readiness')}>
      <Row gap="lg">
        <ScoreGauge score={checkIn.score} size="medium" />
        <Stack gap="none" isFlexible>
          <Text variant="label">Readiness</Text>
          <Text variant="heading" color={band.color}>
            {band.label}
          </Text>
          <Text>{`${describeMainCauses(checkIn)} ${band.advice}`}</Text>
        </Stack>
      </Row>
      {hasLowStreak(checkIns, today) && (
        <Notice
          color={colors.amber}
          message="That's several low days in a row. A lighter week could help you recover."
        />
      )}
    </Card>
  );
}
