import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHaptics } from '@/components/ui/haptics';
import { applyOpacity, colors, durationsMs } from '@/constants/theme';

import { RulerSegment, TICK_SPACING } from './ruler-segment';

/** Only the segments near the value are mounted; a whole weight scale has about 600 ticks. */
const SEGMENT_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
/** A fling travels as far as its release velocity would in this time. */
const FLING_PROJECTION_SEC = 0.15;
const TRANSPARENT_SCREEN = applyOpacity(colors.screen, 0);

export interface RulerScale {
  min: number;
  max: number;
  /** The value of one tick. */
  step: number;
  ticksPerLabel: number;
  formatLabel: (value: number) => string;
}

interface RulerProps {
  'aria-label': string;
  scale: RulerScale;
  /** May lie between two ticks when it was typed. */
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

/** A tape that is dragged under a fixed marker and snaps to a tick. */
export function Ruler({
  'aria-label': accessibilityLabel,
  scale,
  value,
  valueText,
  onChange,
}: RulerProps): ReactElement {
  const playHaptic = useHaptics();
  const { step, ticksPerLabel } = scale;
  const minTick = Math.ceil(scale.min / step);
  const maxTick = Math.floor(scale.max / step);
  const valueTick = value / step;
  const position = useSharedValue(valueTick);
  // While the user moves the tape, `value` lags behind it and must not move it back.
  const isMoving = useSharedValue(false);

  function clampTick(tick: number): number {
    'worklet';
    return Math.min(maxTick, Math.max(minTick, tick));
  }

  function selectTick(tick: number): void {
    if (tick !== valueTick) playHaptic('selection');
    onChange(clampTick(tick) * step);
  }

  useEffect(() => {
    if (!isMoving.get()) position.set(valueTick);
  }, [isMoving, position, valueTick]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (tick, previousTick) => {
      if (isMoving.get() && tick !== previousTick) scheduleOnRN(selectTick, tick);
    },
  );

  const panGesture = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onStart(() => isMoving.set(true))
    .onChange(({ changeX }) => position.set(clampTick(position.get() - changeX / TICK_SPACING)))
    .onEnd(({ velocityX }) => {
      const flingTicks = (velocityX * FLING_PROJECTION_SEC) / TICK_SPACING;
      const targetTick = clampTick(Math.round(position.get() - flingTicks));
      const timing = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };
      position.set(
        withTiming(targetTick, timing, (isFinished) => {
          if (!isFinished) return;
          isMoving.set(false);
          scheduleOnRN(selectTick, targetTick);
        }),
      );
    });

  const tapeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * TICK_SPACING }],
  }));

  const startTicks = SEGMENT_OFFSETS.map(
    (offset) => (Math.floor(valueTick / ticksPerLabel) + offset) * ticksPerLabel,
  );

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        // iOS does not map role="slider" to the trait that lets VoiceOver adjust a control.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectTick(Math.round(valueTick) + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        className="-mx-5 h-24 items-center overflow-hidden"
      >
        <Animated.View style={[styles.tape, { width: maxTick * TICK_SPACING }, tapeStyle]}>
          {startTicks.map((startTick) => (
            <RulerSegment
              key={startTick}
              startTick={startTick}
              tickCount={ticksPerLabel}
              minTick={minTick}
              maxTick={maxTick}
              label={scale.formatLabel(startTick * step)}
            />
          ))}
        </Animated.View>
        <LinearGradient
          colors={[colors.screen, TRANSPARENT_SCREEN, TRANSPARENT_SCREEN, colors.screen]}
          locations={[0, 0.25, 0.75, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="h-[62px] w-1 rounded-full bg-accent" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tape: { position: 'absolute', top: 0, left: '50%', height: '100%' },
});
