export const colors = {
  background: '#0B0B0E',
  card: '#15161A',
  inset: '#1C1E24',
  selected: '#252830',
  border: '#2A2D35',
  borderStrong: '#3A3F4A',
  textPrimary: '#F5F5F7',
  textSecondary: '#A9AFB8',
  textTertiary: '#8D94A0',
  red: '#FF5C68',
  green: '#3DDC84',
  teal: '#3FD0E0',
  amber: '#FFB02E',
  blue: '#7C9BFF',
  violet: '#BC8CFF',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 };

export const radius = { inset: 12, row: 16, card: 20, sheet: 28, full: 999 };

export const sizes = { touchTarget: 44, button: 56 };

const DAY_ACCENTS = [
  colors.amber,
  colors.blue,
  colors.red,
  colors.violet,
  colors.teal,
  colors.green,
];

/** Returns the accent of the training day `dayNumber`, counted from 1. */
export function getDayAccent(dayNumber) {
  return DAY_ACCENTS[(dayNumber - 1) % DAY_ACCENTS.length];
}

/** Returns the #RRGGBB `color` with `opacity` between 0 and 1. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
