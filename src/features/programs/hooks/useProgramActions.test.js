import { act, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { buildProgram } from '../../../../test/programFactories';
import { renderHookWithProviders } from '../../../../test/renderHookWithProviders';
import { useRecords } from '../../../storage';
import { useProgramActions } from './useProgramActions';

const UPDATED_AT = '2020-01-01T00:00:00.000Z';
const PROGRAM = buildProgram({ updatedAt: UPDATED_AT });

/** Reads the programs first, as every screen that offers an action does. */
async function renderActions(programs = [PROGRAM], localValues = {}) {
  const useSubject = () => ({ ...useProgramActions(), query: useRecords('programs') });
  const view = await renderHookWithProviders(useSubject, { records: { programs }, localValues });
  await waitFor(() => expect(view.result.current.query.isSuccess).toBe(true));
  return view;
}

function listChangedParts(program) {
  return ['plan', 'status', 'progress'].filter((part) => program[`${part}UpdatedAt`] > UPDATED_AT);
}

test.each([
  ['saveProgram', ['plan'], { title: 'Winter' }],
  ['skipDay', ['progress'], PROGRAM.days[0]],
  ['restoreDay', ['progress'], PROGRAM.days[0]],
  ['activateProgram', ['status'], undefined],
  ['archiveProgram', ['status'], undefined],
  ['restartProgram', ['status', 'progress'], undefined],
])('%s changes only the parts %j', async (actionName, expectedParts, argument) => {
  const { result, readRecords } = await renderActions();

  await act(() => result.current[actionName](PROGRAM, argument));

  const [program] = await readRecords('programs');
  expect(listChangedParts(program)).toEqual(expectedParts);
});

test('activating a program changes only the status of the one that it archives', async () => {
  const archivedProgram = buildProgram({ id: 'archived', status: 'archived' });
  const { result, readRecords } = await renderActions([PROGRAM, archivedProgram]);

  await act(() => result.current.activateProgram(archivedProgram));

  const replacedProgram = (await readRecords('programs')).find(({ id }) => id === PROGRAM.id);
  expect(listChangedParts(replacedProgram)).toEqual(['status']);
});

test('Undo is later than the change that it reverts when the clock is behind', async () => {
  const program = buildProgram({ progressUpdatedAt: '2090-01-01T00:00:00.000Z' });
  const { result, readRecords } = await renderActions([program]);
  await act(() => result.current.skipDay(program, program.days[0]));

  await pressButton('Undo');

  expect(await readRecords('programs')).toMatchObject([
    { skippedDayIds: [], progressUpdatedAt: '2090-01-01T00:00:00.002Z' },
  ]);
});

describe('duplicating', () => {
  async function duplicateProgram({ source, tier }) {
    const program = buildProgram({ source });
    const view = await renderActions([program], { tier });
    await act(() => view.result.current.duplicateProgram(program));
    return view;
  }

  test.each([
    ['ai', 'starter', 1],
    ['ai', 'pro', 2],
    ['manual', 'starter', 2],
    ['coach', 'starter', 2],
  ])('a program with source %s on tier %s leaves %i stored', async (source, tier, programCount) => {
    const { readRecords } = await duplicateProgram({ source, tier });

    expect(await readRecords('programs')).toHaveLength(programCount);
  });

  test("a Starter's AI program opens the paywall", async () => {
    const { onNavigate } = await duplicateProgram({ source: 'ai', tier: 'starter' });

    expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'ai_programs' });
  });
});
