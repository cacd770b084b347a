const MINUTE_MS = 60_000;
// The requested interval starts at 18:00, so the sample night starts at 23:00.
const BEDTIME_OFFSET_MS = 5 * 60 * MINUTE_MS;

const NIGHTS = {
  restful: { sleepMinutes: 460, hrvMs: 68 },
  short: { sleepMinutes: 320, hrvMs: 45 },
};

export const HEALTH_CONTROLS = [
  {
    name: 'healthStatus',
    label: 'Health store',
    values: ['granted', 'denied', 'update_required', 'unavailable'],
  },
  { name: 'healthNight', label: 'Last night', values: ['restful', 'short', 'empty'] },
];

/** Returns raw samples as a phone and two overlapping sleep trackers would record them. */
function buildSamples({ sleepMinutes, hrvMs }, startMs) {
  const endMs = startMs + sleepMinutes * MINUTE_MS;
  const marginMs = 20 * MINUTE_MS;
  return {
    sleepSamples: [
      { startMs: startMs - marginMs, endMs: endMs + marginMs, isAsleep: false },
      { startMs, endMs: endMs - marginMs, isAsleep: true },
      { startMs: startMs + marginMs, endMs, isAsleep: true },
    ],
    hrvSamples: [
      { timeMs: startMs + marginMs, hrvMs: hrvMs - 4 },
      { timeMs: endMs - marginMs, hrvMs: hrvMs + 4 },
    ],
  };
}

export function createFakeHealthStore(getSettings, setSettings) {
  const getStatus = async () => getSettings().healthStatus ?? 'granted';
  return {
    source: 'apple_health',
    hrvMetric: 'sdnn',
    getStatus,
    requestAccess: getStatus,
    async readSamples({ startMs }) {
      const night = NIGHTS[getSettings().healthNight ?? 'restful'];
      return night
        ? buildSamples(night, startMs + BEDTIME_OFFSET_MS)
        : { sleepSamples: [], hrvSamples: [] };
    },
    openSettings: async () => setSettings({ hasOpenedSystemSettings: true }),
  };
}
