import { ListCard, ListRow } from '../../../../shared/components';
import { formatNumber, formatSignedNumber } from '../../../../shared/utils/numbers';
import { toMetric } from '../../../../shared/utils/units';
import { useUnits } from '../../../profile';
import { FAT_ENERGY_FRACTION, PROTEIN_G_PER_KG } from '../../utils/calculateTargets';

const formatKcal = (kcal) => `${formatNumber(kcal)} kcal`;

function describeAdjustment({ goalAdjustment, safeguards }) {
  if (safeguards.includes('minimumKcal')) return 'Raised to the minimum';
  return goalAdjustment === 0 ? 'No adjustment' : `${formatSignedNumber(goalAdjustment * 100)}%`;
}

/** Each step of a `calculation` from `calculateTargets`. */
export function CalculationSteps({ calculation }) {
  const { basalKcal, activityFactor, maintenanceKcal, target } = calculation;
  const { weightUnit } = useUnits();
  const proteinPerUnit = formatNumber(PROTEIN_G_PER_KG * toMetric(1, weightUnit), 2);
  return (
    <ListCard>
      <ListRow title="At rest" subtitle="Mifflin-St Jeor formula" value={formatKcal(basalKcal)} />
      <ListRow
        title="With activity"
        subtitle={`× ${activityFactor}`}
        value={formatKcal(maintenanceKcal)}
      />
      <ListRow
        title="For your goal"
        subtitle={describeAdjustment(calculation)}
        value={formatKcal(target.kcal)}
      />
      <ListRow
        title="Protein"
        subtitle={`${proteinPerUnit} g per ${weightUnit} of body weight`}
        value={`${target.proteinG} g`}
      />
      <ListRow
        title="Fat"
        subtitle={`${FAT_ENERGY_FRACTION * 100}% of calories`}
        value={`${target.fatG} g`}
      />
      <ListRow title="Carbs" subtitle="The remaining calories" value={`${target.carbsG} g`} />
    </ListCard>
  );
}
