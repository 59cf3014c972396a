import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { Exercise } from '@/lib/domain/exercise';

export function ExerciseInstructions({ exercise }: { exercise: Exercise }): ReactElement {
  return (
    <>
      <Card title="How to do it">
        {exercise.steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <View className="h-6 w-6 items-center justify-center rounded-full bg-accent">
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.2}
                className="font-bold text-inverse"
              >
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
      <Card title="Form tips" className="border-accent/35 bg-accent/8">
        {exercise.tips.map((tip) => (
          <View key={tip} className="flex-row gap-3">
            <View className="h-6 w-6 items-center justify-center">
              <Icon name="lightbulb-on-outline" size={20} color={colors.accent} />
            </View>
            <Text className="flex-1">{tip}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
