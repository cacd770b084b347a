import { useWindowDimensions } from 'react-native';
import { Notice, Ring, Row, Stack, StatTile, Text } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatNumber } from '../../../shared/utils/numbers';
import { SAFEGUARD_MESSAGES } from '../../nutrition';

const MAX_RING_SIZE = 190;
const RING_HEIGHT_FRACTION = 0.27;

function describeTarget({ maintenanceKcal, target }) {
  const maintenanceText = `You use about ${formatNumber(maintenanceKcal)} kcal a day.`;
  const differenceKcal = target.kcal - Math.round(maintenanceKcal);
  if (differenceKcal === 0) return `${maintenanceText} This target holds your weight steady.`;
  return `${maintenanceText} This target is ${formatNumber(Math.abs(differenceKcal))} ${differenceKcal < 0 ? 'below' : 'above'} that.`;
}

export function TargetSummary({ calculation }) {
  const { kcal, proteinG, carbsG, fatG } = calculation.target;
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * RING_HEIGHT_FRACTION);
  return (
    <Stack>
      <Stack gap="lg" align="center">
        <Ring progress={1} size={ringSize} strokeWidth={12}>
          <Text variant="numberLarge">{formatNumber(kcal)}</Text>
          <Text variant="caption">kcal a day</Text>
        </Ring>
        <Text align="center">{describeTarget(calculation)}</Text>
      </Stack>
      <Row gap="sm">
        <StatTile value={`${proteinG} g`} label="Protein" color={colors.blue} />
        <StatTile value={`${carbsG} g`} label="Carbs" color={colors.amber} />
        <StatTile value={`${fatG} g`} label="Fat" color={colors.violet} />
      </Row>
      {calculation.safeguards.map((safeguard) => (
        <Notice key={safeguard} message={SAFEGUARD_MESSAGES[safeguard]} />
      ))}
    </Stack>
  );
}
