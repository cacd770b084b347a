import { Row, StatTile } from '../../../shared/components';
import { formatNumber } from '../../../shared/utils/numbers';
import { fromMetric } from '../../../shared/utils/units';
import { formatSessionDuration } from '../utils/formatting';

export function SessionStats({ session, units: { weightUnit } }) {
  return (
    <Row gap="sm">
      <StatTile value={formatSessionDuration(session) ?? '–'} label="Time" />
      <StatTile value={session.setCount} label={session.setCount === 1 ? 'Set' : 'Sets'} />
      <StatTile
        value={formatNumber(fromMetric(session.volumeKg, weightUnit))}
        label={`${weightUnit} lifted`}
      />
    </Row>
  );
}
