import { z } from 'zod';
import { HttpError } from '../../http/HttpError.js';
import { generateReply } from '../language-model/generateReply.js';
import { encodeJpeg } from '../media/encodeJpeg.js';
import { assertPhotoExists } from '../media/service.js';

// Vision models spend tokens by area, and the whole context is 4,000.
const MAX_IMAGE_EDGE_PX = 768;
const MAX_OUTPUT_TOKENS = 300;
const MAX_KCAL_PER_GRAM = 9.02;

const INSTRUCTIONS =
  'Estimate the food and drink in the photo as one meal. Give a short dish name in English, the ' +
  'total edible weight in grams, and the kcal and grams of protein, carbohydrate and fat for that ' +
  'whole weight. Judge the portion from the plate and cutlery, and count likely oil and sauces. ' +
  'If the photo shows no food or drink, set meal to null.';

const amountSchema = z.number().min(0);

const mealSchema = z
  .object({
    name: z
      .string()
      .overwrite((name) => name.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim())
      .min(1)
      .max(200),
    grams: z.number().min(1).max(5000),
    kcal: amountSchema,
    proteinG: amountSchema,
    carbsG: amountSchema,
    fatG: amountSchema,
  })
  .refine(
    ({ kcal, grams }) => kcal <= grams * MAX_KCAL_PER_GRAM,
    `kcal must be at most ${MAX_KCAL_PER_GRAM} times grams`,
  )
  .refine(
    ({ proteinG, carbsG, fatG, grams }) => proteinG + carbsG + fatG <= grams,
    'proteinG, carbsG and fatG must total at most grams',
  );

/** Resolves to the MealEstimate for the photo `photoKey`. A photo without food is a 422. */
export async function estimateMeal(dependencies, { userId, photoKey, signal }) {
  const { database, mediaStore } = dependencies;
  await assertPhotoExists(database, userId, photoKey);
  const prompt = {
    name: 'mealEstimate',
    instructions: INSTRUCTIONS,
    jpegImage: await encodeJpeg(await mediaStore.readPhoto(userId, photoKey), MAX_IMAGE_EDGE_PX),
    replySchema: z.object({ meal: mealSchema.nullable() }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
  };
  const { reply, isSample } = await generateReply(dependencies, prompt, { userId, signal });
  if (!reply.meal) throw new HttpError(422, 'no_food', `photoKey ${photoKey} shows no food`);
  return { ...reply.meal, isSample };
}
