import { omit } from 'lodash-es';
import { fillDayDefaults } from './fillDayDefaults.js';

/**
 * Returns the days of `plan` under the ids that the sessions and skips of `program` refer to. A
 * restart replaces `createdAt` and every day's id, so across one, days are matched by position.
 */
export function alignDayIds(plan, program) {
  if (Date.parse(plan.createdAt) === Date.parse(program.createdAt)) return plan.days;
  const daysWithoutIds = plan.days.map((day) => omit(day, 'id'));
  return fillDayDefaults(daysWithoutIds, program.days);
}
