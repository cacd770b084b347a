export function buildCheckIn({ date = '2027-01-08', ...fields } = {}) {
  return {
    id: date,
    date,
    sleepQuality: 3,
    energy: 3,
    soreness: 3,
    stress: 3,
    mood: 3,
    sleepHours: null,
    hrvMs: null,
    hrvMetric: 'sdnn',
    readiness: 50,
    ...fields,
  };
}
