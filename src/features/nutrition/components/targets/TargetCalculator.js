import { Notice, SectionHeader } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { SAFEGUARD_MESSAGES } from '../../utils/calculateTargets';
import { NutrientTiles } from '../NutrientTiles';
import { CalculationSteps } from './CalculationSteps';
import { CalculatorFields } from './CalculatorFields';

export function TargetCalculator({ control, calculation }) {
  return (
    <>
      <NutrientTiles nutrients={calculation?.target} />
      {calculation?.safeguards.map((safeguard) => (
        <Notice key={safeguard} color={colors.amber} message={SAFEGUARD_MESSAGES[safeguard]} />
      ))}
      <SectionHeader title="Your profile" />
      <CalculatorFields control={control} />
      {calculation && (
        <>
          <SectionHeader title="How it adds up" />
          <CalculationSteps calculation={calculation} />
        </>
      )}
    </>
  );
}
