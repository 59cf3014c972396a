import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { PlayerController } from '@/hooks/player/player-controller';
import { usePlayerSize } from '@/hooks/player/use-player-size';
import { usePlayerSnapshot } from '@/hooks/player/use-player-snapshot';

interface PlayerTipProps {
  controller: PlayerController;
  tips: readonly string[];
}

export function PlayerTip({ controller, tips }: PlayerTipProps): ReactElement {
  const tip = usePlayerSnapshot(controller, ({ readout }) => tips[readout.tipIndex % tips.length]);
  const isCompact = usePlayerSize() === 'compact';

  return (
    <View className="min-h-[60px] flex-row items-center gap-3 rounded-row bg-raised px-3.5 py-1.5">
      <Icon name="lightbulb-on-outline" color={colors.accent} />
      <Text
        maxFontSizeMultiplier={1.3}
        className={mergeClasses(
          'flex-1 font-medium text-foreground',
          isCompact ? 'text-[15px] leading-[20px]' : 'text-[17px] leading-[22px]',
        )}
      >
        {tip}
      </Text>
    </View>
  );
}
