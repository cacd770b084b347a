import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as HealthConnect from 'react-native-health-connect';
import { healthConnectStore } from './healthConnectStore';
import { healthKitStore } from './healthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  isHealthDataAvailable: jest.fn(() => true),
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(async () => []),
  queryQuantitySamples: jest.fn(async () => []),
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  getSdkStatus: jest.fn(async () => 3),
  initialize: jest.fn(async () => true),
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
}));

const INTERVAL = { startMs: 0, endMs: 60_000 };
const RECORD_TIMES = { startTime: '1970-01-01T00:00:00Z', endTime: '1970-01-01T00:01:00Z' };

describe('HealthKit', () => {
  test('counts only the asleep values as sleep', async () => {
    HealthKit.queryCategorySamples.mockResolvedValueOnce(
      [0, 1, 2, 3, 4, 5].map((value) => ({
        value,
        startDate: new Date(0),
        endDate: new Date(60_000),
      })),
    );

    const { sleepSamples } = await healthKitStore.readSamples(INTERVAL);

    expect(sleepSamples.map(({ isAsleep }) => isAsleep)).toEqual([
      false,
      true,
      false,
      true,
      true,
      true,
    ]);
  });

  test('reads every HRV sample in milliseconds', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValueOnce([
      { quantity: 61.5, unit: 'ms', startDate: new Date(1000), endDate: new Date(61_000) },
    ]);

    const { hrvSamples } = await healthKitStore.readSamples(INTERVAL);

    expect(hrvSamples).toEqual([{ timeMs: 1000, hrvMs: 61.5 }]);
    expect(HealthKit.queryQuantitySamples).toHaveBeenLastCalledWith(
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      {
        limit: 0,
        unit: 'ms',
        filter: { date: { startDate: new Date(0), endDate: new Date(60_000) } },
      },
    );
  });

  test('is not granted before the user has been asked on this phone', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValueOnce(1);

    expect(await healthKitStore.getStatus()).toBe('denied');
  });
});

describe('Health Connect', () => {
  function grantType(recordType) {
    HealthConnect.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);
    HealthConnect.readRecords.mockReset();
  }

  test.each([
    [1, 'unavailable'],
    [2, 'update_required'],
  ])('reports SDK status %i as %s', async (sdkStatus, expectedStatus) => {
    HealthConnect.getSdkStatus.mockResolvedValueOnce(sdkStatus);

    expect(await healthConnectStore.getStatus()).toBe(expectedStatus);
  });

  test('counts only the asleep stages as sleep', async () => {
    grantType('SleepSession');
    const stages = [1, 2, 3, 4, 5, 6, 7].map((stage) => ({ ...RECORD_TIMES, stage }));
    HealthConnect.readRecords.mockResolvedValueOnce({ records: [{ ...RECORD_TIMES, stages }] });

    const { sleepSamples } = await healthConnectStore.readSamples(INTERVAL);

    expect(sleepSamples.map(({ isAsleep }) => isAsleep)).toEqual([
      false,
      true,
      false,
      true,
      true,
      true,
      false,
    ]);
  });

  test('uses the whole session when it has no stages', async () => {
    grantType('SleepSession');
    HealthConnect.readRecords.mockResolvedValueOnce({ records: [{ ...RECORD_TIMES, stages: [] }] });

    const { sleepSamples } = await healthConnectStore.readSamples(INTERVAL);

    expect(sleepSamples).toEqual([{ startMs: 0, endMs: 60_000, isAsleep: true }]);
  });

  test('follows the page token to the last page', async () => {
    grantType('HeartRateVariabilityRmssd');
    HealthConnect.readRecords.mockImplementation(async (_recordType, { pageToken }) => ({
      records: [{ time: RECORD_TIMES.startTime, heartRateVariabilityMillis: pageToken ? 44 : 40 }],
      pageToken: pageToken ? '' : 'second-page',
    }));

    const { hrvSamples } = await healthConnectStore.readSamples(INTERVAL);

    expect(hrvSamples.map(({ hrvMs }) => hrvMs)).toEqual([40, 44]);
  });
});
