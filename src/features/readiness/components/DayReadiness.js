import Sunrise from 'lucide-react-native/icons/sunrise';
import { Button, EmptyState, Skeleton, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useScoredCheckIns } from '../hooks/useScoredCheckIns';
import { getReadinessBand } from '../utils/bands';
import { describeMainCauses } from '../utils/explainReadiness';
import { MIN_USUAL_RANGE_COUNT } from '../utils/readinessHistory';
import { BreakdownCard } from './BreakdownCard';
import { ScoreGauge } from './ScoreGauge';

function compareWithUsualRange(score, usualRange) {
  if (!usualRange) return `Your usual range appears after ${MIN_USUAL_RANGE_COUNT} check-ins`;
  const { min, max } = usualRange;
  const rangeText = min === max ? `your usual ${min}` : `your usual range of ${min} to ${max}`;
  if (score < min) return `Below ${rangeText}`;
  return score > max ? `Above ${rangeText}` : `In line with ${rangeText}`;
}

/** The gauge and breakdown of `day`. `onCheckIn` is set when the day can still be checked in. */
export function DayReadiness({ day, usualRange, onCheckIn }) {
  const { data: checkIns } = useScoredCheckIns(day);
  if (!checkIns) return <Skeleton heights={[230, 230]} />;

  const checkIn = checkIns.find(({ date }) => date === day);
  if (!checkIn) {
    return (
      <EmptyState
        icon={Sunrise}
        color={colors.amber}
        title="No check-in"
        message={onCheckIn ? 'It takes about ten seconds.' : 'Use the arrows to see another day.'}
      >
        {onCheckIn && <Button label="Do check-in" isCompact onPress={onCheckIn} />}
      </EmptyState>
    );
  }

  const band = getReadinessBand(checkIn.score);
  return (
    <>
      <Stack gap="none" align="center">
        <ScoreGauge score={checkIn.score} size="large">
          <Text variant="label" color={band.color}>
            {band.label}
          </Text>
        </ScoreGauge>
        <Text variant="bodyStrong" align="center">
          {describeMainCauses(checkIn)}
        </Text>
        <Text align="center">{compareWithUsualRange(checkIn.score, usualRange)}</Text>
      </Stack>
      <BreakdownCard scoredCheckIn={checkIn} />
    </>
  );
}
