import { hasHealthConcern } from '../language-model/medicalSafety.js';
import { MAX_WEEKLY_SETS } from './rules/allocateSets.js';
import { listDeloadWeeks } from './rules/expandProgram.js';
import { SPLITS } from './rules/splits.js';

const GOAL_TITLES = {
  strength: 'Strength',
  muscle_gain: 'Muscle',
  fat_loss: 'Fat Loss',
  general_fitness: 'Fitness',
};

const EFFORT_TEXTS = {
  strength: 'The hardest lifts come first, with enough rest to keep every rep strong.',
  muscle_gain: 'Most sets end one to three reps short of failure, which is what builds muscle.',
  fat_loss: 'Hard sets keep your muscle while you lose fat, and shorter rests keep you moving.',
  general_fitness: 'Sets end well short of failure, so you get fitter and still recover easily.',
};

const HEALTH_TEXT =
  "You mentioned pain or a health condition. This plan can't account for that, so check it " +
  'with a doctor or physiotherapist before you start.';

function describeProgression(weekCount) {
  const deloadWeeks = listDeloadWeeks(weekCount).map(String);
  const weekList = new Intl.ListFormat('en-GB').format(deloadWeeks);
  const subject = deloadWeeks.length === 1 ? `Week ${weekList} is` : `Weeks ${weekList} are`;
  return (
    'Effort rises week by week. Make a lift harder once you reach the top of its rep range. ' +
    `${subject} shorter and lighter, so you can recover.`
  );
}

function describeVolume(experience) {
  return (
    `Each muscle gets up to ${MAX_WEEKLY_SETS[experience]} direct sets a week, which suits ` +
    `${experience} lifters. Any time left goes to easy cardio and stretching.`
  );
}

export function formatProgramTitle({ daysPerWeek, goal }) {
  return `${SPLITS[daysPerWeek].title} ${GOAL_TITLES[goal]}`;
}

/** Returns the `reasoning` of a ProgramDesign. `revisionText` is the model's own explanation. */
export function explainProgram(request, revisionText) {
  return [
    { topic: 'health', text: hasHealthConcern(request.preferenceText) && HEALTH_TEXT },
    { topic: 'revision', text: revisionText },
    { topic: 'split', text: SPLITS[request.daysPerWeek].description },
    { topic: 'volume', text: describeVolume(request.experience) },
    { topic: 'effort', text: EFFORT_TEXTS[request.goal] },
    { topic: 'progression', text: describeProgression(request.weeks) },
  ].filter(({ text }) => text);
}
