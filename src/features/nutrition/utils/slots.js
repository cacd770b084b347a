import { formatRelativeDay } from '../../../shared/utils/days';

export const SLOT_LABELS = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snacks',
};

export const SLOTS = Object.keys(SLOT_LABELS);

/** How many days ahead meals can be planned. */
export const MAX_FUTURE_DAY_COUNT = 14;

const SLOT_SCHEDULE = [
  { startHour: 0, slot: 'snack' },
  { startHour: 4, slot: 'breakfast' },
  { startHour: 11, slot: 'lunch' },
  { startHour: 15, slot: 'snack' },
  { startHour: 17, slot: 'dinner' },
  { startHour: 22, slot: 'snack' },
];

export function getSlotForHour(hour) {
  return SLOT_SCHEDULE.findLast(({ startHour }) => startHour <= hour).slot;
}

/** Returns "Lunch · Today" for a destination, which is the `{ date, slot }` that meals are added to. */
export function formatDestination({ date, slot }, today) {
  return `${SLOT_LABELS[slot]} · ${formatRelativeDay(date, today)}`;
}
