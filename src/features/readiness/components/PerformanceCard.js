import { Card, Row, Stack, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount, formatSignedNumber } from '../../../shared/utils/numbers';
import { MIN_COMPARED_SESSION_COUNT } from '../utils/readinessHistory';

function PerformanceFigure({ label, sessionCount, volumeChangePct }) {
  return (
    <Stack gap="none" isFlexible accessible>
      <Text variant="number" color={volumeChangePct < 0 ? colors.amber : colors.green}>
        {formatSignedNumber(volumeChangePct, 1)}%
      </Text>
      <Text variant="bodyStrong">{label}</Text>
      <Text variant="metric">{formatCount(sessionCount, 'session')}</Text>
    </Stack>
  );
}

export function PerformanceCard({ comparison }) {
  return (
    <Card isDashed={!comparison}>
      <Text variant="label">Readiness and your lifting</Text>
      {comparison ? (
        <>
          <Row align="flex-start">
            <PerformanceFigure label="Higher days" {...comparison.higher} />
            <PerformanceFigure label="Lower days" {...comparison.lower} />
          </Row>
          <Text variant="caption">
            Weight lifted against your average for the same workout, over the last 90 days. Lighter
            sessions are left out.
          </Text>
        </>
      ) : (
        <Text>{`After ${MIN_COMPARED_SESSION_COUNT} workouts on higher days and ${MIN_COMPARED_SESSION_COUNT} on lower ones, you'll see how they compare.`}</Text>
      )}
    </Card>
  );
}
