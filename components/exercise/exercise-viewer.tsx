import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import type { Exercise } from '@/lib/domain/exercise';
import { SPEEDS } from '@/lib/domain/settings';

import { DemonstrationStage } from './demonstration-stage';
import { useVideoUrl } from './use-video-url';

/** Half speed is for studying form, so workouts do not offer it. */
const VIEWER_SPEEDS: readonly number[] = [0.5, ...SPEEDS];

const STAGE_HEIGHT_FRACTION = 0.44;
const MAX_STAGE_HEIGHT = 420;

const MODE_OPTIONS = [
  { value: 'animation', label: 'Animation' },
  { value: 'video', label: 'Video' },
] as const;

/** The rotatable coach with pause, speed and the Animation/Video switch. */
export function ExerciseViewer({ exercise }: { exercise: Exercise }): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const workoutSpeed = useStore((state) => state.settings.speed);
  const videoUrl = useVideoUrl(exercise);
  const stageHeight = Math.min(
    MAX_STAGE_HEIGHT,
    useWindowDimensions().height * STAGE_HEIGHT_FRACTION,
  );
  const [mode, setMode] = useState<'animation' | 'video'>('animation');
  const [isPlaying, setIsPlaying] = useState(true);
  const [speed, setSpeed] = useState<number>(workoutSpeed);
  const nextSpeed = VIEWER_SPEEDS[(VIEWER_SPEEDS.indexOf(speed) + 1) % VIEWER_SPEEDS.length];

  return (
    <View className="rounded-card border border-border bg-card">
      <View className="pt-2" style={{ height: stageHeight }}>
        <DemonstrationStage
          animationKey={exercise.animationKey}
          character={character}
          isPlaying={isPlaying}
          speed={speed}
          isRotatable
          videoUrl={mode === 'video' ? videoUrl : undefined}
        />
        {mode === 'animation' && (
          <View aria-hidden className="pointer-events-none absolute right-3 top-3 items-center">
            <Icon name="rotate-360" size={20} color={colors.secondary} />
            <Text variant="caption">Drag</Text>
          </View>
        )}
      </View>
      <View className="flex-row items-center justify-center gap-1.5 p-1.5">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          aria-label={isPlaying ? 'Pause' : 'Play'}
          haptic="selection"
          onPress={() => setIsPlaying(!isPlaying)}
        />
        {videoUrl !== undefined && (
          <SegmentedControl
            aria-label="Demonstration"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
            className="flex-1"
          />
        )}
        <Pressable
          aria-label={`Speed, ${speed}×`}
          haptic="selection"
          onPress={() => setSpeed(nextSpeed)}
          className="h-11 min-w-11 items-center justify-center rounded-full border border-border bg-raised"
        >
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.15}
            className="font-bold text-foreground"
          >
            {speed}×
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
