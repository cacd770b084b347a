import { z } from 'zod';
import { isCountedInReps } from '../../../shared/utils/exerciseRules';
import { createNumberSchema, toFieldText } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';
import { parseDecimal } from '../../../shared/utils/numbers';
import { toMetric } from '../../../shared/utils/units';
import { parseRepsTarget } from '../../sessions';
import { formatRepsTarget } from './formatting';

const STORED_SUFFIXES = { reps: '', durationSec: 's', distanceM: 'm' };
const MILES_PATTERN = /\s*(mi|miles?)\s*$/i;

/** Returns the target field's `label`, the set `fields` that it may refer to, and `examples`. */
export function describeTargetField(exercise, { distanceUnit }) {
  if (isCountedInReps(exercise)) {
    return { label: 'Reps', fields: ['reps'], examples: ['5', '6–8', '8–12', '12–15'] };
  }
  if (exercise.trackingType === 'duration') {
    return { label: 'Time', fields: ['durationSec'], examples: ['30s', '45s', '60s', '20 min'] };
  }
  return {
    label: 'Distance or time',
    fields: ['distanceM', 'durationSec'],
    examples: ['400m', `3 ${distanceUnit}`, '30 min'],
  };
}

function convertMilesToMetres(text) {
  if (!MILES_PATTERN.test(text)) return text;
  return text
    .replace(/[\d.,]+/g, (miles) => Math.round(toMetric(parseDecimal(miles), 'mi')))
    .replace(MILES_PATTERN, 'm');
}

function createTargetSchema(item, exercise, units) {
  const { fields, examples } = describeTargetField(exercise, units);
  return z.string().transform((text, context) => {
    // An untouched field keeps its stored value, which may be free text or shown rounded.
    if (text === formatRepsTarget(item.repsTarget, units)) return item.repsTarget;

    const target = parseRepsTarget(convertMilesToMetres(text));
    if (fields.includes(target?.field)) {
      return [...new Set([target.min, target.max])].join('-') + STORED_SUFFIXES[target.field];
    }
    context.addIssue({
      code: 'custom',
      message: `Enter a target like ${examples[0]} or ${examples.at(-1)}`,
    });
    return z.NEVER;
  });
}

/** Returns the schema from form values to the targets of the program `item`. */
export function createItemSchema(item, exercise, units) {
  return z.object({
    sets: createNumberSchema(LIMITS.programSets),
    repsTarget: createTargetSchema(item, exercise, units),
    rpeTarget: createNumberSchema(LIMITS.rpe, { isOptional: true }).refine(
      (rpe) => rpe === null || Number.isInteger(rpe * 2),
      'Use half steps, like 7.5',
    ),
    restSec: createNumberSchema(LIMITS.restSec, { isOptional: true }),
  });
}

export function toItemFormValues(item, units) {
  return {
    sets: toFieldText(item.sets),
    repsTarget: formatRepsTarget(item.repsTarget, units),
    rpeTarget: toFieldText(item.rpeTarget),
    restSec: toFieldText(item.restSec),
  };
}
