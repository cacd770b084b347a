import { colors } from './tokens';

export const LOGO_STROKE_WIDTH = 14;

/** Three arcs that form one ring, in a 100 by 100 view box. `assets/logo.svg` has the same. */
export const LOGO_ARCS = [
  { color: colors.red, path: 'M60.35 11.36A40 40 0 0 1 88.64 60.35' },
  { color: colors.amber, path: 'M78.28 78.28A40 40 0 0 1 21.72 78.28' },
  { color: colors.green, path: 'M11.36 60.35A40 40 0 0 1 39.65 11.36' },
];
