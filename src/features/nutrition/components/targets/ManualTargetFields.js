import { useWatch } from 'react-hook-form';
import { Notice } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { formatNumber } from '../../../../shared/utils/numbers';
import { calculateMacroKcal, MIN_TARGET_KCAL } from '../../utils/calculateTargets';
import { manualTargetSchema } from '../../utils/manualTargetSchema';
import { NutrientFields } from '../NutrientFields';

export function ManualTargetFields({ control }) {
  const { data: target } = manualTargetSchema.safeParse(useWatch({ control }));
  return (
    <>
      <NutrientFields control={control} />
      {target && (
        <Notice
          message={`These macros add up to ${formatNumber(calculateMacroKcal(target))} kcal.`}
        />
      )}
      {target?.kcal < MIN_TARGET_KCAL && (
        <Notice
          color={colors.amber}
          message={`Eat less than ${formatNumber(MIN_TARGET_KCAL)} kcal a day only with a doctor's guidance.`}
        />
      )}
    </>
  );
}
