import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import {
  buildDaySession,
  buildProgram,
  buildProgramDay,
  buildProgramItem,
} from '../../../../test/programFactories';
import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { routes } from '../routes';
import { ProgramDetailScreen } from './ProgramDetailScreen';

const localValues = {
  exerciseCatalog: { items: readExerciseCatalog(['back-squat', 'bench-press']) },
};

/** Renders the first of `programs`, whose first day is done. */
function renderProgram(programs = [buildProgram()]) {
  return renderWithProviders(ProgramDetailScreen, {
    params: { programId: programs[0].id },
    records: { programs, sessions: [buildDaySession('w1d1')] },
    localValues,
    routes,
  });
}

test('names the coach who assigned the program', async () => {
  await renderProgram([buildProgram({ source: 'coach', assignedByName: 'Jordan Reyes' })]);

  expect(await screen.findByText('From Jordan Reyes')).toBeOnTheScreen();
});

test('describes a full-body day by a muscle from each of its first lifts', async () => {
  const items = [buildProgramItem(), buildProgramItem({ exerciseId: 'bench-press' })];

  await renderProgram([buildProgram({ weeks: 1, days: [buildProgramDay(1, 1, { items })] })]);

  expect(await screen.findByText('Quads, chest')).toBeOnTheScreen();
});

test('Undo after activating restores the previously active program', async () => {
  const { readRecords } = await renderProgram([
    buildProgram({ status: 'archived' }),
    buildProgram({ id: 'other' }),
  ]);
  await pressButton('Make active');

  await pressButton('Undo');

  await screen.findByText('Not active');
  const activePrograms = (await readRecords('programs')).filter(
    ({ status }) => status === 'active',
  );
  expect(activePrograms).toMatchObject([{ id: 'other' }]);
});

test('restarting clears the progress and keeps the sessions', async () => {
  const { readRecords } = await renderProgram();

  await pressButton('Program options');
  await pressButton('Restart from week 1');

  expect(await screen.findByText('0 of 4 workouts done')).toBeOnTheScreen();
  expect(await readRecords('sessions')).toHaveLength(1);
});

describe('the editor', () => {
  test('changes the targets of one day and keeps its id', async () => {
    const { readRecords } = await renderProgram();
    await pressButton('Edit program');

    await pressButton(/^Back Squat/);
    await fillField('Reps', '6 - 8');
    await pressButton('Done');
    await pressButton('Save program');

    await screen.findByText('Program saved');
    const [{ days }] = await readRecords('programs');
    expect(days.map(({ id, items }) => `${id} ${items[0].repsTarget}`)).toEqual([
      'w1d1 5',
      'w1d2 6-8',
      'w2d1 5',
      'w2d2 5',
    ]);
  });

  test('locks a completed day', async () => {
    await renderProgram();

    await pressButton('Edit program');

    expect(await screen.findByText('Finished, so it stays as it is')).toBeOnTheScreen();
  });

  test('refuses to save a day without exercises', async () => {
    await renderProgram();
    await pressButton('Edit program');

    await pressButton('Add day');
    await pressButton('Save program');

    expect(await screen.findByText(/Add an exercise to day 3 of week 1/)).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await renderProgram();
    await pressButton('Edit program');

    await fillField('Program name', 'Winter');
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the draft when the save fails', async () => {
    const { services } = await renderProgram();
    await pressButton('Edit program');
    await fillField('Program name', 'Winter');
    jest.spyOn(services.keyValueStore, 'setItem').mockImplementation(async (key) => {
      if (key.includes('outbox')) throw new Error('disk full');
    });

    await pressButton('Save program');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Winter')).toBeOnTheScreen();
  });
});
