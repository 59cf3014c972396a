import { colors } from '@/constants/theme';

export const STATUS_TONES = {
  accent: { color: colors.accent, icon: 'lightbulb-on-outline' },
  info: { color: colors.info, icon: 'information-outline' },
  success: { color: colors.success, icon: 'check-circle-outline' },
  warning: { color: colors.warning, icon: 'alert-outline' },
  error: { color: colors.error, icon: 'alert-circle-outline' },
} as const;

export type StatusTone = keyof typeof STATUS_TONES;
