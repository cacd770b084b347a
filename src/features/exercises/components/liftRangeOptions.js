/** The ranges of a lift's chart, in days. */
export const LIFT_RANGE_OPTIONS = [
  { value: 91, label: '3M' },
  { value: 182, label: '6M' },
  { value: 365, label: '1Y' },
  { value: null, label: 'All' },
];
