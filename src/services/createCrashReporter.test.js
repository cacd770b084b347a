import { waitFor } from '@testing-library/react-native';
import { createCrashReporter } from './createCrashReporter';

jest.mock('@bugsnag/delivery-expo/network-status', () =>
  jest.fn(() => ({ isConnected: true, watch: jest.fn() })),
);

const fetchMock = jest.spyOn(global, 'fetch').mockResolvedValue({ ok: true, text: async () => '' });
const crashReporter = createCrashReporter('0123456789abcdef0123456789abcdef');

async function captureRequestBody(error) {
  fetchMock.mockClear();
  crashReporter.reportError(error);
  await waitFor(() => expect(fetchMock).toHaveBeenCalled());
  return fetchMock.mock.calls[0][1].body;
}

test.each([
  ['message', new Error('weightKg 82.5')],
  ['multi-line message', new Error('invalid entry\nweightKg: 82.5\n    at weightKg (82:5)')],
  ['cause', new Error('failed', { cause: { weightKg: 82.5 } })],
  ['thrown object', { weightKg: 82.5 }],
])('sends no health data from a %s', async (_source, error) => {
  expect(await captureRequestBody(error)).not.toContain('weightKg');
});

test('sends no user id, device id or breadcrumb', async () => {
  const [event] = JSON.parse(await captureRequestBody(new Error('failed'))).events;

  expect([event.user.id, event.device.id, event.breadcrumbs]).toEqual([undefined, undefined, []]);
});

test('keeps the error class and the stack', async () => {
  const [exception] = JSON.parse(await captureRequestBody(new RangeError('failed'))).events[0]
    .exceptions;

  expect(exception.errorClass).toBe('RangeError');
  expect(exception.stacktrace[0].file).toContain('createCrashReporter.test.js');
});
