import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const SLEEP_TYPE = 'SleepSession';
const HRV_TYPE = 'HeartRateVariabilityRmssd';
// Sleeping, light, deep and REM. 1, 3 and 7 are awake.
const ASLEEP_STAGES = [2, 4, 5, 6];
const UNKNOWN_STAGE = 0;
const STORE_LISTING_URL = 'market://details?id=com.google.android.apps.healthdata';

async function listGrantedTypes() {
  return (await getGrantedPermissions()).map(({ recordType }) => recordType);
}

async function getStatus() {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED)
    return 'update_required';
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';

  await initialize();
  return (await listGrantedTypes()).length > 0 ? 'granted' : 'denied';
}

async function readAllPages(recordType, { startMs, endMs }) {
  // The user can grant one type only, and reading the other would throw.
  if (!(await listGrantedTypes()).includes(recordType)) return [];

  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  };
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

function toSleepSample({ startTime, endTime }, isAsleep) {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime), isAsleep };
}

/** A session without known stages counts as asleep from its start to its end. */
function toSleepSamples(session) {
  const knownStages = (session.stages ?? []).filter(({ stage }) => stage !== UNKNOWN_STAGE);
  if (knownStages.length === 0) return [toSleepSample(session, true)];
  return knownStages.map((interval) =>
    toSleepSample(interval, ASLEEP_STAGES.includes(interval.stage)),
  );
}

export const healthConnectStore = {
  source: 'health_connect',
  hrvMetric: 'rmssd',
  getStatus,

  async requestAccess() {
    if ((await getStatus()) === 'denied') {
      await requestPermission(
        [SLEEP_TYPE, HRV_TYPE].map((recordType) => ({ accessType: 'read', recordType })),
      );
    }
    return getStatus();
  },

  /** Call `getStatus` first: it initializes the client. */
  async readSamples(interval) {
    const [sessions, hrvRecords] = await Promise.all([
      readAllPages(SLEEP_TYPE, interval),
      readAllPages(HRV_TYPE, interval),
    ]);
    return {
      sleepSamples: sessions.flatMap(toSleepSamples),
      hrvSamples: hrvRecords.map(({ time, heartRateVariabilityMillis }) => ({
        timeMs: Date.parse(time),
        hrvMs: heartRateVariabilityMillis,
      })),
    };
  },

  async openSettings() {
    if ((await getStatus()) === 'update_required') await Linking.openURL(STORE_LISTING_URL);
    else openHealthConnectSettings();
  },
};
