import { z } from 'zod';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { LIMITS } from '../../../shared/utils/limits';

const DEFAULT_SCHEDULES = {
  beginner: { weeks: 8, daysPerWeek: 3, sessionMinutes: 45 },
  intermediate: { weeks: 8, daysPerWeek: 4, sessionMinutes: 60 },
  advanced: { weeks: 12, daysPerWeek: 4, sessionMinutes: 75 },
};

/** Every other field is a choice among valid values. */
export const designRequestSchema = z.looseObject({
  preferenceText: createTextSchema(LIMITS.preferenceText),
});

export function createDefaultRequest({ goal, experience, equipment }) {
  return { goal, experience, equipment, ...DEFAULT_SCHEDULES[experience], preferenceText: '' };
}
