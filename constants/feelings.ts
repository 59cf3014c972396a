import { colors } from './theme';

/** The ratings of `Session.feeling`; the entry for a rating is at index `feeling - 1`. */
export const FEELINGS = [
  { feeling: 1, label: 'Very hard', icon: 'emoticon-dead-outline', color: colors.error },
  { feeling: 2, label: 'Hard', icon: 'emoticon-confused-outline', color: colors.warning },
  { feeling: 3, label: 'Just right', icon: 'emoticon-happy-outline', color: colors.accent },
  { feeling: 4, label: 'Easy', icon: 'emoticon-excited-outline', color: colors.success },
  { feeling: 5, label: 'Very easy', icon: 'emoticon-cool-outline', color: colors.info },
] as const;
