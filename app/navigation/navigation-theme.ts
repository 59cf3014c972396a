import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors, fonts } from '@/constants/theme';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.screen,
    card: colors.card,
    text: colors.foreground,
    border: colors.border,
    notification: colors.error,
  },
  // The weight is in the family; a second one would make Android fall back to its system font.
  fonts: {
    regular: { fontFamily: fonts.normal, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.extrabold, fontWeight: 'normal' },
  },
};
