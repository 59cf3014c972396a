import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/coach/exercise-thumbnail';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import type { Exercise } from '@/lib/domain/exercise';

export function LockedExerciseCard({ exercise }: { exercise: Exercise }): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);

  return (
    <Card className="items-center py-6">
      <View>
        <ExerciseThumbnail animationKey={exercise.animationKey} character={character} size={120} />
        <View className="absolute -bottom-2 -right-2 h-9 w-9 items-center justify-center rounded-full bg-warning">
          <Icon name="lock" size={20} color={colors.inverse} />
        </View>
      </View>
      <View className="mt-1 gap-1">
        <Text variant="cardTitle" className="text-center">
          Premium exercise
        </Text>
        <Text variant="bodySmall" className="text-center">
          Unlock it to follow the coach, read the steps and tips, and add it to your routines.
        </Text>
      </View>
    </Card>
  );
}
