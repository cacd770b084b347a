import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const HRV_TYPE = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const AUTHORIZATION_REQUEST = { toRead: [SLEEP_TYPE, HRV_TYPE] };
// Unspecified, core, deep and REM sleep. 0 is in bed and 2 is awake.
const ASLEEP_VALUES = [1, 3, 4, 5];
const UNLIMITED = 0;

/** HealthKit hides a read denial: once the user has answered, a denial looks like no data. */
async function getStatus() {
  if (!isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
  return requestStatus === AuthorizationRequestStatus.unnecessary ? 'granted' : 'denied';
}

export const healthKitStore = {
  source: 'apple_health',
  hrvMetric: 'sdnn',
  getStatus,

  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(AUTHORIZATION_REQUEST);
    return getStatus();
  },

  async readSamples({ startMs, endMs }) {
    const query = {
      limit: UNLIMITED,
      filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
    };
    const [sleepSamples, hrvSamples] = await Promise.all([
      queryCategorySamples(SLEEP_TYPE, query),
      queryQuantitySamples(HRV_TYPE, { ...query, unit: 'ms' }),
    ]);
    return {
      sleepSamples: sleepSamples.map(({ startDate, endDate, value }) => ({
        startMs: startDate.getTime(),
        endMs: endDate.getTime(),
        isAsleep: ASLEEP_VALUES.includes(value),
      })),
      hrvSamples: hrvSamples.map(({ startDate, quantity }) => ({
        timeMs: startDate.getTime(),
        hrvMs: quantity,
      })),
    };
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};
