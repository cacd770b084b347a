import { z } from 'zod';

const MAX_TARGET_KCAL = 8000;
const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

// The model leaves out carbohydrate, so that the macros always add up to the kcal.
const targetSchema = z.object({
  type: z.literal('nutrition_target'),
  kcal: z.int().min(0).max(MAX_TARGET_KCAL),
  proteinG: z.int().min(40).max(400),
  fatG: z.int().min(25).max(400),
});

const swapSchema = z.object({
  type: z.literal('exercise_swap'),
  exerciseId: z.string(),
  replacementId: z.string(),
});

function resolveTarget({ kcal, proteinG, fatG }, { nutritionTarget, minKcal }) {
  if (!nutritionTarget || !minKcal) return { failure: 'nutrition_target is not allowed' };
  if (kcal < minKcal) return { failure: `kcal must be at least ${minKcal}` };

  const carbsKcal = kcal - proteinG * KCAL_PER_GRAM.protein - fatG * KCAL_PER_GRAM.fat;
  if (carbsKcal < 0) return { failure: 'proteinG and fatG must supply at most kcal' };
  const carbsG = Math.round(carbsKcal / KCAL_PER_GRAM.carbs);
  return { fields: { previousTarget: nutritionTarget, target: { kcal, proteinG, carbsG, fatG } } };
}

function resolveSwap({ exerciseId, replacementId }, { program, programExercises }) {
  if (!programExercises.some(({ plannedIds }) => plannedIds.includes(exerciseId))) {
    return { failure: 'exerciseId must be one of plannedIds' };
  }
  if (!programExercises.some(({ alternativeIds }) => alternativeIds.includes(replacementId))) {
    return { failure: 'replacementId must be one of alternativeIds' };
  }
  return { fields: { programId: program.id, exerciseId, replacementId } };
}

const RESOLVERS_BY_TYPE = { nutrition_target: resolveTarget, exercise_swap: resolveSwap };

/** Returns a schema from the model's proposal to a Proposal that is valid and safe for `athlete`. */
export function createProposalSchema(athlete) {
  return z.discriminatedUnion('type', [targetSchema, swapSchema]).transform((proposal, context) => {
    const { fields, failure } = RESOLVERS_BY_TYPE[proposal.type](proposal, athlete);
    if (!failure) return { type: proposal.type, status: 'pending', ...fields };
    context.addIssue({ code: 'custom', message: failure });
    return z.NEVER;
  });
}
