export { applyOpacity, colors, getDayAccent, radius, sizes, spacing } from './tokens';
export { fonts, MAX_FONT_SCALE, textStyles } from './typography';
