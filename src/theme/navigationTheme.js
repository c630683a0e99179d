import { FONTS } from './typography';

/** Converts the value of useTheme() into a React Navigation theme. */
export function buildNavigationTheme({ colors, isDark }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.ink,
      border: colors.border,
      notification: colors.alert,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
