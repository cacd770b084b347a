import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';
import { fromMetric } from '../../../shared/utils/units';
import { estimateDurationMinutes } from '../../programs';
import { createItem } from './createWorkout';
import { countPlannedSets } from './plans';
import { resolveItem } from './resolveItem';
import { isWarmUp } from './selectors';

function measureFirstWeight(planItem, { loadFactor }, context) {
  const { exercise, units, resolvedSets } = resolveItem(
    createItem(planItem, uniqueId),
    loadFactor,
    context,
  );
  const { values } = resolvedSets.find(({ set }) => !isWarmUp(set)) ?? resolvedSets[0];
  const unit = units.weightUnit;
  return { label: exercise.name, value: fromMetric(values.weightKg, unit), unit, isWeight: true };
}

function measurePlan(plan, context) {
  const programItems = plan.items.map((item) => ({ ...item, sets: item.setTypes.length }));
  return [
    { label: 'Sets', value: sumBy(plan.items, countPlannedSets) },
    { label: 'Effort', value: `RPE ${max(plan.items.map(({ rpeTarget }) => rpeTarget))}` },
    ...plan.items.map((item) => measureFirstWeight(item, plan, context)),
    { label: 'Time', value: estimateDurationMinutes(programItems), unit: 'min' },
  ];
}

/**
 * Returns what differs between two plans of the same exercises, as
 * `{ label, oldValue, value, unit }`. The first weight that changes stands for the others.
 */
export function comparePlans(oldPlan, newPlan, context) {
  const oldMeasures = measurePlan(oldPlan, context);
  const changes = measurePlan(newPlan, context)
    .map((measure, index) => ({ ...measure, oldValue: oldMeasures[index].value }))
    .filter(({ value, oldValue }) => value !== oldValue);
  const firstWeightChange = changes.find(({ isWeight }) => isWeight);
  return changes.filter((change) => !change.isWeight || change === firstWeightChange);
}
