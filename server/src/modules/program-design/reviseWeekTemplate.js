import { groupBy, mapValues, pick } from 'lodash-es';
import { z } from 'zod';
import { generateReply } from '../language-model/generateReply.js';
import { createReplyTextSchema, sanitizeUserText } from '../language-model/promptText.js';
import { findProfile } from '../profile/repository.js';
import { completeDay } from './rules/completeDay.js';
import { isLift, MAX_SET_COUNT, MIN_SET_COUNT, prescribeLift } from './rules/prescribeLift.js';
import { listSuitableExercises } from './rules/selectExercises.js';
import { SLOTS } from './rules/slots.js';
import { validateWeekTemplate } from './rules/validateWeekTemplate.js';

const MAX_OUTPUT_TOKENS = 600;
const MAX_CHANGE_COUNT = 12;
const MAX_REASONING_LENGTH = 600;
const SHORTLIST_COUNT_PER_PATTERN = 5;

const INSTRUCTIONS =
  "You are a strength coach. Revise a drafted training week to suit the athlete's goal, " +
  'experience and preferenceText. In week, setsById maps each exercise id to its sets. A change ' +
  'replaces exerciseId on that day with replacementId from shortlist; repeat exerciseId as ' +
  'replacementId to change only its sets. Keep the total sets of each day about the same, use no ' +
  'exercise twice in a day, and keep pushing, pulling and leg work. Change only what helps: no ' +
  'changes is a good answer for a good draft. In reasoning, tell the athlete in at most three ' +
  'plain sentences what you changed and why, without ids. Give no medical advice.';

const revisionSchema = z.object({
  changes: z
    .array(
      z.object({
        day: z.int().min(1).max(6),
        exerciseId: z.string(),
        replacementId: z.string(),
        sets: z.int().min(MIN_SET_COUNT).max(MAX_SET_COUNT),
      }),
    )
    .max(MAX_CHANGE_COUNT),
  reasoning: createReplyTextSchema(MAX_REASONING_LENGTH),
});

const listLifts = ({ items }) => items.filter(isLift);

/** Returns the ids of the most popular suitable lifts, by movement pattern. */
function buildShortlist({ request, catalog }) {
  const slotIds = Object.values(SLOTS).flat();
  const patterns = catalog
    .filter(({ id }) => slotIds.includes(id))
    .map(({ movementPattern }) => movementPattern);
  const exercisesByPattern = groupBy(listSuitableExercises(catalog, request), 'movementPattern');
  return mapValues(pick(exercisesByPattern, patterns), (exercises) =>
    exercises.slice(0, SHORTLIST_COUNT_PER_PATTERN).map(({ id }) => id),
  );
}

function describeWeek(draft) {
  return draft.map((day) => ({
    ...pick(day, ['day', 'title']),
    setsById: Object.fromEntries(listLifts(day).map(({ exerciseId, sets }) => [exerciseId, sets])),
  }));
}

function listReferenceErrors(changes, draft, shortlist) {
  return changes.flatMap(({ day, exerciseId, replacementId }) => {
    const lifts = day <= draft.length ? listLifts(draft[day - 1]) : [];
    if (!lifts.some((lift) => lift.exerciseId === exerciseId)) {
      return `exerciseId ${exerciseId} is not on day ${day}`;
    }
    const isAllowed = [exerciseId, ...Object.values(shortlist).flat()].includes(replacementId);
    return isAllowed ? [] : `replacementId ${replacementId} is not in shortlist`;
  });
}

function applyChanges(changes, { draft, request, catalog }) {
  function reviseLift(lift, day) {
    const change = changes.find(
      (candidate) => candidate.day === day && candidate.exerciseId === lift.exerciseId,
    );
    if (!change) return lift;
    const replacement = catalog.find(({ id }) => id === change.replacementId);
    const prescription = prescribeLift(replacement, request, lift.role === 'main');
    return { ...prescription, sets: change.sets };
  }

  return draft.map((day) => {
    const lifts = listLifts(day).map((lift) => reviseLift(lift, day.day));
    return { ...day, items: completeDay(lifts, request, catalog) };
  });
}

/** Returns a schema from the model's reply to a valid week. Its errors guide the repair attempt. */
function createReplySchema(design, shortlist) {
  return revisionSchema.transform(({ changes, reasoning }, context) => {
    function rejectReply(messages) {
      context.addIssue({ code: 'custom', message: messages.join('; ') });
      return z.NEVER;
    }

    const referenceErrors = listReferenceErrors(changes, design.draft, shortlist);
    if (referenceErrors.length > 0) return rejectReply(referenceErrors);
    const weekTemplate = applyChanges(changes, design);
    const errors = validateWeekTemplate(weekTemplate, design.request, design.catalog);
    return errors.length > 0 ? rejectReply(errors) : { weekTemplate, revisionText: reasoning };
  });
}

/**
 * Has the model revise `design.draft`, and resolves to `{ weekTemplate, revisionText, isSample }`.
 * The model lists only its changes, because a small one cannot write a whole week in 30 seconds.
 *
 * @param design `{ draft, request, catalog }`
 */
export async function reviseWeekTemplate(dependencies, design, options) {
  const profile = await findProfile(dependencies.database, options.userId);
  const shortlist = buildShortlist(design);
  const prompt = {
    name: 'weekRevision',
    instructions: INSTRUCTIONS,
    input: {
      ...pick(design.request, ['goal', 'experience', 'sessionMinutes']),
      preferenceText: sanitizeUserText(design.request.preferenceText, profile?.name),
      week: describeWeek(design.draft),
      shortlist,
    },
    replySchema: createReplySchema(design, shortlist),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
  };
  const { reply, isSample } = await generateReply(dependencies, prompt, options);
  return { ...reply, isSample };
}
