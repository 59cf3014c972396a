import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { TemplateCard } from '@/components/plan/template-card';
import { Chip } from '@/components/ui/chip';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { LEVEL_LABELS } from '@/constants/labels';
import { levelColors } from '@/constants/theme';
import { useActivePlan } from '@/hooks/use-active-plan';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useStore } from '@/hooks/use-store';
import { findPlanTemplate, PLAN_TEMPLATES } from '@/lib/catalog/plan-templates';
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
  const activeTemplateId = useActivePlan()?.templateId;
  const { isPremium, requirePremium } = usePremiumAccess();
  // Each filter follows the profile until the user changes it.
  const [chosenGender, setChosenGender] = useState<Gender>();
  const [chosenLevel, setChosenLevel] = useState<Level | 'all'>();
  const gender = chosenGender ?? profile.gender;
  // The profile's level alone would offer nothing but the plan that the user already follows.
  const isProfileTemplateActive = activeTemplateId === findPlanTemplate(gender, profile.level).id;
  const level = chosenLevel ?? (isProfileTemplateActive ? 'all' : profile.level);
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
      <SectionHeader title="More plans" />
      <SegmentedControl
        aria-label="Plans for"
        options={GENDER_OPTIONS}
        value={gender}
        onChange={setChosenGender}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          role="radio"
          label="All"
          aria-label="All levels"
          isSelected={level === 'all'}
          onPress={() => setChosenLevel('all')}
        />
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
      </ScrollView>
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
