import { type RefObject, useEffect, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';

// React Native has no stable intersection observer, and a measurement costs far less than a frame.
const MEASUREMENT_INTERVAL_MS = 250;

/** False while the view is scrolled out of the window. Measures only while `isEnabled`. */
export function useIsInViewport(
  viewRef: RefObject<View | null>,
  isEnabled: boolean,
  { initialValue } = { initialValue: true },
): boolean {
  const windowHeight = useWindowDimensions().height;
  const [isInViewport, setIsInViewport] = useState(initialValue);

  useEffect(() => {
    if (!isEnabled) return;
    const intervalId = setInterval(() => {
      viewRef.current?.measureInWindow((_left, top, _width, height) =>
        setIsInViewport(top < windowHeight && top + height > 0),
      );
    }, MEASUREMENT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isEnabled, viewRef, windowHeight]);

  return isInViewport;
}
