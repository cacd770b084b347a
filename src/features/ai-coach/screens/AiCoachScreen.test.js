import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { AiCoachScreen } from './AiCoachScreen';

const EMPTY_CHANGES = { data: { changes: [], cursor: '1', hasMore: false } };

async function sendQuestion(handlers) {
  await renderWithProviders(AiCoachScreen, {
    localValues: { tier: 'pro' },
    http: {
      'GET /sync/changes': () => EMPTY_CHANGES,
      'GET /ai/chat': () => ({ data: { items: [], nextCursor: null, isModelAvailable: true } }),
      ...handlers,
    },
  });
  await fillField('Ask your coach', 'How am I doing?');
  await pressButton('Send');
}

test('opens the paywall for a Starter', async () => {
  const { onNavigate } = await renderWithProviders(AiCoachScreen, {
    http: { 'GET /ai/chat': () => ({ status: 403, data: { code: 'pro_required' } }) },
  });

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'ai_coach' }));
});

test('sends no question until the phone has synced', async () => {
  const handleQuestion = jest.fn();

  await sendQuestion({
    'GET /sync/changes': () => ({ status: 503 }),
    'POST /ai/chat': handleQuestion,
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(handleQuestion).not.toHaveBeenCalled();
});

test('returns a refused question to the field for editing', async () => {
  await sendQuestion({
    'POST /ai/chat': () => ({ status: 429, data: { code: 'ai_quota_exceeded' } }),
  });
  await screen.findByText(/used today's AI requests/);

  await pressButton('Edit');

  expect(screen.getByLabelText('Ask your coach')).toHaveDisplayValue('How am I doing?');
});
