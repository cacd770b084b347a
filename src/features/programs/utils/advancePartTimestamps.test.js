import { advancePartTimestamps } from './advancePartTimestamps';

const EARLIER = '2027-01-01T00:00:00.000Z';
const NOW = '2027-01-08T00:00:00.000Z';

jest.useFakeTimers({ now: Date.parse(NOW) });

test('an unchanged part keeps its timestamp', () => {
  const program = { planUpdatedAt: EARLIER, updatedAt: '2027-01-05T00:00:00.000Z' };

  expect(advancePartTimestamps(program, ['progress']).planUpdatedAt).toBe(EARLIER);
});

test('a program stored without part timestamps dates its unchanged parts by updatedAt', () => {
  expect(advancePartTimestamps({ updatedAt: EARLIER }, ['progress'])).toEqual({
    planUpdatedAt: EARLIER,
    statusUpdatedAt: EARLIER,
    progressUpdatedAt: NOW,
  });
});

test("a change is later than the part's previous version when the clock is behind", () => {
  const program = { planUpdatedAt: '2090-01-01T00:00:00.000Z' };

  expect(advancePartTimestamps(program, ['plan']).planUpdatedAt).toBe('2090-01-01T00:00:00.001Z');
});
