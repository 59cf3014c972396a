import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type PlayerSize = 'compact' | 'regular' | 'tall';

/** The controls and numerals grow on taller phones; the coach takes whatever height remains. */
export function usePlayerSize(): PlayerSize {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textHeight = (height - insets.top - insets.bottom) / Math.max(1, fontScale);
  if (textHeight < 640) return 'compact';
  return textHeight < 780 ? 'regular' : 'tall';
}
