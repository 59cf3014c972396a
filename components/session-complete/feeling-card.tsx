import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { FEELINGS } from '@/constants/feelings';
import { applyOpacity, colors } from '@/constants/theme';
import { useAction } from '@/hooks/use-store';
import type { Session } from '@/lib/domain/session';
import { rateSession } from '@/lib/store/actions/sessions';

export function FeelingCard({ session }: { session: Session }): ReactElement {
  const rate = useAction(rateSession);

  return (
    <Card title="How did it feel?">
      <View role="radiogroup" className="flex-row gap-1.5">
        {FEELINGS.map(({ feeling, label, icon, color }) => {
          const isSelected = feeling === session.feeling;
          return (
            <Pressable
              key={feeling}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              haptic="selection"
              className="flex-1 items-center gap-1 rounded-input border-2 py-2"
              style={{
                borderColor: isSelected ? color : colors.raised,
                backgroundColor: isSelected ? applyOpacity(color, 0.14) : colors.raised,
              }}
              onPress={() => rate(session.id, feeling)}
            >
              <Icon name={icon} size={28} color={color} />
              <View className="min-h-8 justify-center">
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={1.15}
                  className="text-center font-semibold"
                  style={{ color: isSelected ? colors.foreground : colors.subdued }}
                >
                  {label.replace(' ', '\n')}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
