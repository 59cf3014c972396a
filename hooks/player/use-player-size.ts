import { useWindowDimensions } from 'react-native';

export type PlayerSize = 'compact' | 'regular' | 'tall';

/** The controls and numerals grow on taller phones; the coach takes whatever height remains. */
export function usePlayerSize(): PlayerSize {
  const { height, fontScale } = useWindowDimensions();
  const textHeight = height / Math.max(1, fontScale);
  if (textHeight < 640) return 'compact';
  return textHeight < 780 ? 'regular' : 'tall';
}
