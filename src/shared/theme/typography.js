import { colors } from './tokens';

// Android does not select a weight within a custom family, so each weight is its own family.
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
};

export const MAX_FONT_SCALE = 1.4;

function createTextStyle(fontFamily, fontSize, lineHeight, color = colors.textPrimary) {
  return { fontFamily, fontSize, lineHeight, color };
}

export const textStyles = {
  title: { ...createTextStyle(fonts.extraBold, 38, 46), letterSpacing: -1 },
  headline: { ...createTextStyle(fonts.extraBold, 28, 34), letterSpacing: -0.6 },
  heading: { ...createTextStyle(fonts.bold, 22, 28), letterSpacing: -0.3 },
  subheading: createTextStyle(fonts.bold, 17, 22),
  body: createTextStyle(fonts.regular, 15, 21, colors.textSecondary),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21),
  caption: createTextStyle(fonts.regular, 13, 18, colors.textTertiary),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  label: {
    ...createTextStyle(fonts.bold, 12, 16, colors.textTertiary),
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  numberHero: createTextStyle(fonts.monoBold, 56, 66),
  numberLarge: createTextStyle(fonts.monoBold, 36, 44),
  number: createTextStyle(fonts.monoBold, 20, 26),
  numberSmall: createTextStyle(fonts.monoBold, 15, 21),
  metric: createTextStyle(fonts.mono, 12, 18, colors.textTertiary),
};
