import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TemplateCard } from '@/components/plan/template-card';
import { Chip } from '@/components/ui/chip';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LEVEL_LABELS } from '@/constants/labels';
import { levelColors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useStore } from '@/hooks/use-store';
import { PLAN_TEMPLATES } from '@/lib/catalog/plan-templates';
import { isTemplateLocked } from '@/lib/domain/access';
import { type Level, LEVELS } from '@/lib/domain/exercise';
import type { PlanTemplate } from '@/lib/domain/plan';
import { DEFAULT_PROFILE_ANSWERS, type Gender } from '@/lib/domain/profile';

const GENDER_OPTIONS: { value: Gender; label: string }[] = [
  { value: 'male', label: 'For men' },
  { value: 'female', label: 'For women' },
];

export function StockPlanSection(): ReactElement {
  const navigation = useNavigation();
  const profile = useStore((state) => state.profile) ?? DEFAULT_PROFILE_ANSWERS;
  const { isPremium, requirePremium } = usePremiumAccess();
  // Each filter follows the profile until the user changes it.
  const [chosenGender, setChosenGender] = useState<Gender>();
  const [chosenLevel, setChosenLevel] = useState<Level | 'all'>();
  const gender = chosenGender ?? profile.gender;
  const level = chosenLevel ?? profile.level;
  const templates = PLAN_TEMPLATES.filter(
    (template) => template.gender === gender && (level === 'all' || template.level === level),
  );

  function openTemplate(template: PlanTemplate): void {
    const openPreview = (): void => navigation.navigate('PlanPreview', { templateId: template.id });
    if (isTemplateLocked(template, isPremium)) requirePremium(openPreview);
    else openPreview();
  }

  return (
    <View className="gap-2 pt-2">
      <SectionHeader
        title="More plans"
        action={
          level === 'all'
            ? undefined
            : { label: 'All levels', onPress: () => setChosenLevel('all') }
        }
      />
      <SegmentedControl
        aria-label="Plans for"
        options={GENDER_OPTIONS}
        value={gender}
        onChange={setChosenGender}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {LEVELS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={LEVEL_LABELS[option]}
            color={levelColors[option]}
            isSelected={option === level}
            onPress={() => setChosenLevel(option)}
          />
        ))}
      </View>
      {templates.map((template) => (
        <Pressable
          key={template.id}
          aria-label={`${template.title}, ${LEVEL_LABELS[template.level]} plan${isTemplateLocked(template, isPremium) ? ', premium' : ''}`}
          onPress={() => openTemplate(template)}
        >
          <TemplateCard template={template} />
        </Pressable>
      ))}
    </View>
  );
}
