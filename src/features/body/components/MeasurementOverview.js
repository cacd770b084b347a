import Ruler from 'lucide-react-native/icons/ruler';
import { Button, EmptyState, ListCard, Row, StatTile } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';
import { fromMetric } from '../../../shared/utils/units';
import { useUnits } from '../../profile';
import { getMeasurementUnit, MEASUREMENTS } from '../utils/measurements';
import { MeasurementCard } from './MeasurementCard';

const TILE_FIELDS = ['bodyFatPct', 'muscleMassKg', 'waistCm'];

/** The chart of `field`, or its empty state, above the latest value of three other fields. */
export function MeasurementOverview({ field, latestReadings, onSelectField, onAddEntry }) {
  const units = useUnits();
  const name = MEASUREMENTS[field].label.toLowerCase();

  function renderTile(tileField) {
    const unit = getMeasurementUnit(tileField, units);
    const reading = latestReadings[tileField];
    return (
      <StatTile
        key={tileField}
        value={reading ? formatNumber(fromMetric(reading.value, unit), 1) : '–'}
        label={`${MEASUREMENTS[tileField].label} ${unit}`}
        onPress={() => onSelectField(tileField)}
      />
    );
  }

  return (
    <>
      {latestReadings[field] ? (
        <MeasurementCard key={field} field={field} lastDay={latestReadings[field].day} />
      ) : (
        <ListCard isDashed>
          <EmptyState
            icon={Ruler}
            color={colors.teal}
            title={`No ${name} readings yet`}
            message="Measure every week or two to see how it changes."
          >
            <Button label="Add a reading" variant="outline" isCompact onPress={onAddEntry} />
          </EmptyState>
        </ListCard>
      )}
      <Row gap="sm">{TILE_FIELDS.map(renderTile)}</Row>
    </>
  );
}
