import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 740;

/** On a short screen the Paywall leaves out whatever would push the terms out of view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_TALL_HEIGHT;
}
