import sum from 'lodash/sum';
import { useWatch } from 'react-hook-form';
import {
  Card,
  Notice,
  ProgressBar,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { formatNumber } from '../../../../shared/utils/numbers';
import { calculateMacroKcal, MIN_TARGET_KCAL } from '../../utils/calculateTargets';
import { manualTargetSchema } from '../../utils/manualTargetSchema';
import { NUTRIENTS } from '../../utils/nutrients';
import { NutrientFields } from '../NutrientFields';

function MacroSplit({ target }) {
  const kcalByMacro = calculateMacroKcal(target);
  return (
    <>
      <SectionHeader
        title="Macros add up to"
        detail={`${formatNumber(sum(Object.values(kcalByMacro)))} kcal`}
      />
      <Card>
        {Object.entries(kcalByMacro).map(([field, kcal]) => (
          <Stack key={field} gap="xs">
            <Row>
              <Text isFlexible>{NUTRIENTS[field].label}</Text>
              <Text variant="metric">{formatNumber(kcal)} kcal</Text>
              <Text variant="numberSmall">{formatNumber((100 * kcal) / target.kcal)}%</Text>
            </Row>
            <ProgressBar
              label={`${NUTRIENTS[field].label} share`}
              color={NUTRIENTS[field].color}
              progress={kcal / target.kcal}
            />
          </Stack>
        ))}
      </Card>
    </>
  );
}

export function ManualTargetFields({ control }) {
  const { data: target } = manualTargetSchema.safeParse(useWatch({ control }));
  return (
    <>
      <NutrientFields control={control} />
      {target?.kcal < MIN_TARGET_KCAL && (
        <Notice
          color={colors.amber}
          message={`Eat less than ${formatNumber(MIN_TARGET_KCAL)} kcal a day only with a doctor's guidance.`}
        />
      )}
      {target && <MacroSplit target={target} />}
    </>
  );
}
