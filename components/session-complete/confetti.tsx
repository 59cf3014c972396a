import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, muscleColors } from '@/constants/theme';

const PIECE_COUNT = 28;
const PIECE_COLORS = [colors.accent, ...Object.values(muscleColors)];

/** Multiples of an irrational number scatter evenly over 0..1 without a random source. */
function getScatterFraction(index: number, step: number): number {
  return ((index + 1) * step) % 1;
}

/** Plays once over the parent, which must clip it. */
export function Confetti(): ReactElement | null {
  if (useReducedMotion()) return null;

  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          style={{
            position: 'absolute',
            top: -16,
            left: `${getScatterFraction(index, Math.SQRT2) * 100}%`,
            width: 7,
            height: index % 3 === 0 ? 7 : 12,
            borderRadius: 2,
            backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
            animationName: {
              from: { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
              '70%': { opacity: 1 },
              to: {
                opacity: 0,
                transform: [
                  { translateY: 230 },
                  { rotate: index % 2 === 0 ? '420deg' : '-360deg' },
                ],
              },
            },
            animationDuration: 1500 + getScatterFraction(index, Math.PI) * 1100,
            animationDelay: getScatterFraction(index, Math.E) * 900,
            animationTimingFunction: 'ease-in',
            animationFillMode: 'both',
          }}
        />
      ))}
    </View>
  );
}
