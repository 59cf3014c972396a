import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LitCover } from '@/components/plan/lit-cover';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { applyOpacity, colors } from '@/constants/theme';
import type { Session } from '@/lib/domain/session';

import { Confetti } from './confetti';

function formatHeadline({ status, dayIndex }: Session): string {
  if (status === 'incomplete') return 'Saved as incomplete';
  return dayIndex === undefined ? 'Workout complete!' : `Day ${dayIndex} complete!`;
}

function formatIncompleteReason({ incompleteReason, sets, totalSets = 0 }: Session): string {
  const finishedSets = `${sets.length} of ${formatCount(totalSets, 'set')}`;
  return incompleteReason === 'tooFewSets'
    ? `You finished ${finishedSets}. A workout counts once at least half of them are done.`
    : `You stopped early, after ${finishedSets}. Your time and calories still count.`;
}

interface SessionHeroProps {
  session: Session;
  recordCount: number;
}

export function SessionHero({ session, recordCount }: SessionHeroProps): ReactElement {
  const isComplete = session.status === 'complete';
  const color = isComplete ? colors.accent : colors.warning;

  return (
    <View
      className="overflow-hidden rounded-dialog border bg-card"
      style={{ borderColor: applyOpacity(color, 0.35) }}
    >
      <LinearGradient
        colors={[applyOpacity(color, 0.02), applyOpacity(color, 0.16)]}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="min-h-[184px] flex-row gap-2 pl-5 pr-3">
        <View className="flex-1 justify-center gap-2 py-5">
          {recordCount > 0 ? (
            <Tag
              label={formatCount(recordCount, 'new record')}
              icon="trophy"
              color={colors.warning}
            />
          ) : (
            <Tag
              label={isComplete ? 'Well done' : 'Every set helps'}
              icon={isComplete ? 'check-decagram' : 'progress-check'}
              color={color}
            />
          )}
          <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.1}>
            {formatHeadline(session)}
          </Text>
          <Text className="font-medium">{session.title}</Text>
        </View>
        <LitCover
          color={color}
          cover={isComplete ? 'celebrate' : 'standing'}
          className="my-3 w-[31%]"
        />
      </View>
      {isComplete ? (
        <Confetti />
      ) : (
        <Text variant="bodySmall" className="border-t border-warning/35 px-5 py-3">
          {formatIncompleteReason(session)}
        </Text>
      )}
    </View>
  );
}
