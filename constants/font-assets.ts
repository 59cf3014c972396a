import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fonts } from './theme';

/** Separate from theme.ts, which Tailwind loads in Node, where font files cannot be imported. */
export const FONT_ASSETS = {
  [fonts.normal]: require('@/assets/generated/fonts/Inter_400Regular.ttf'),
  [fonts.medium]: require('@/assets/generated/fonts/Inter_500Medium.ttf'),
  [fonts.semibold]: require('@/assets/generated/fonts/Inter_600SemiBold.ttf'),
  [fonts.bold]: require('@/assets/generated/fonts/Inter_700Bold.ttf'),
  [fonts.extrabold]: require('@/assets/generated/fonts/Inter_800ExtraBold.ttf'),
  ...MaterialCommunityIcons.font,
};
