import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { LEVEL_LABELS } from '@/constants/labels';
import { applyOpacity, colors, levelColors } from '@/constants/theme';
import { useActivePlan } from '@/hooks/use-active-plan';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import type { CoverName } from '@/lib/catalog/cover-names';
import { isTemplateLocked } from '@/lib/domain/access';
import type { Level } from '@/lib/domain/exercise';
import type { PlanTemplate } from '@/lib/domain/plan';

import { LitCover } from './lit-cover';

const LEVEL_COVERS: Record<Level, CoverName> = {
  beginner: 'arms',
  intermediate: 'legs',
  advanced: 'shoulders',
};

export function TemplateCard({ template }: { template: PlanTemplate }): ReactElement {
  const isActive = useActivePlan()?.templateId === template.id;
  const isLocked = isTemplateLocked(template, usePremiumAccess().isPremium);
  const color = levelColors[template.level];

  return (
    <View className="flex-row items-center overflow-hidden rounded-card border border-border bg-card">
      <LinearGradient
        colors={[applyOpacity(color, 0), applyOpacity(color, 0.16)]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 gap-2 py-4 pl-4">
        <View className="flex-row flex-wrap gap-1.5">
          <Tag label={LEVEL_LABELS[template.level]} color={color} />
          {isLocked && <Tag label="Premium" icon="lock" color={colors.warning} />}
          {isActive && <Tag label="Your plan" icon="check-bold" color={colors.accent} />}
        </View>
        <Text variant="cardTitle">{template.title}</Text>
        <Text variant="meta">{template.description}</Text>
      </View>
      <LitCover
        cover={LEVEL_COVERS[template.level]}
        character={template.gender}
        color={color}
        className="my-2 h-36 w-[36%]"
      />
    </View>
  );
}
