import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { buildAnswers } from '../../../../test/wellnessFactories';
import { AssessmentsLink, IntakeClearanceNotice } from '..';
import { intake } from '../utils/questionnaires/intake';
import { AssessmentResultScreen } from './AssessmentResultScreen';
import { QuestionnaireScreen } from './QuestionnaireScreen';

const params = { type: 'intake' };

function buildIntake(takenAt, overrides) {
  const answers = buildAnswers(intake, false, overrides);
  return { type: 'intake', answers, result: intake.scoreAnswers(answers), takenAt };
}

describe('IntakeClearanceNotice', () => {
  // The link shows when the results have loaded.
  async function renderNotice(assessmentResults) {
    const Subject = () => (
      <>
        <IntakeClearanceNotice />
        <AssessmentsLink />
      </>
    );
    await renderWithProviders(Subject, { records: { assessmentResults } });
    await screen.findByText('1 of 5 taken');
  }

  test('repeats the advice of the latest intake', async () => {
    await renderNotice([
      buildIntake('2026-01-01T09:00:00Z'),
      buildIntake('2026-02-01T09:00:00Z', { disease2: true }),
    ]);

    expect(screen.getByText(/clearance before you start training/)).toBeOnTheScreen();
  });

  test('is absent once a later intake advises no doctor', async () => {
    await renderNotice([
      buildIntake('2026-01-01T09:00:00Z', { symptoms1: true }),
      buildIntake('2026-02-01T09:00:00Z'),
    ]);

    expect(screen.queryByText(/Your intake advises/)).toBeNull();
  });
});

describe('QuestionnaireScreen', () => {
  test('Back shows the previous question with its answer', async () => {
    await renderWithProviders(QuestionnaireScreen, {
      params,
      localValues: { 'assessmentDraft/intake/1': { isActive: false } },
    });
    await screen.findByText('2 of 20');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  });

  test('keeps the answers when the result cannot be saved', async () => {
    const { services } = await renderWithProviders(QuestionnaireScreen, {
      params,
      localValues: { 'assessmentDraft/intake/1': buildAnswers(intake, false) },
    });
    jest.spyOn(services.keyValueStore, 'setItem').mockImplementation(async (key) => {
      if (key.includes('outbox')) throw new Error('disk full');
    });

    await pressButton('See result');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See result' })).toBeEnabled();
  });
});

test('Undo restores a deleted result', async () => {
  await renderWithProviders(AssessmentResultScreen, {
    params,
    records: { assessmentResults: [buildIntake('2026-01-01T09:00:00Z')] },
  });
  await pressButton('Delete result');
  await screen.findByText('No results');

  await pressButton('Undo');

  expect(await screen.findByText('Ready to train')).toBeOnTheScreen();
});
