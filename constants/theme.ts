/** Design tokens. tailwind.config.ts turns them into classes; components read them for props. */

export const colors = {
  screen: '#0A1226',
  card: '#111D38',
  raised: '#162547',
  track: '#1E3A74',
  divider: '#20345E',
  border: '#294273',
  outline: '#6478A3',
  foreground: '#F2F6FA',
  subdued: '#BFCBDD',
  secondary: '#9AABC6',
  accent: '#2EBFBF',
  /** Text and icons on any bright fill, where white fails the contrast minimum. */
  inverse: '#06101F',
  success: '#4ADE80',
  warning: '#F59E0B',
  error: '#F87171',
  info: '#60A5FA',
  muscle: '#E5533D',
} as const;

export const muscleColors = {
  chest: '#FF6B6B',
  back: '#4FC3F7',
  shoulders: '#A78BFA',
  arms: '#4ADE80',
  legs: '#FBBF24',
  abs: '#F472B6',
} as const;

export const levelColors = {
  beginner: '#22C55E',
  intermediate: '#A78BFA',
  advanced: '#F59E0B',
} as const;

export const radii = {
  tag: 8,
  input: 12,
  row: 14,
  card: 16,
  option: 18,
  dialog: 20,
  sheet: 24,
} as const;

/** Each weight is its own family because Android ignores fontWeight on custom fonts. */
export const fonts = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const durationsMs = { fast: 120, normal: 200, slow: 320 } as const;

/** Appends an alpha channel to a six-digit hex colour; `opacity` is in 0..1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
