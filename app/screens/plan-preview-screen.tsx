import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlanSwitchButton } from '@/components/plan/plan-switch-button';
import { PreviewDayRow } from '@/components/plan/preview-day-row';
import { TemplateCard } from '@/components/plan/template-card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTemplateDays } from '@/hooks/use-template-days';
import { getPlanTemplate } from '@/lib/catalog/plan-templates';

import type { ScreenProps } from '../navigation/routes';

export function PlanPreviewScreen({ navigation, route }: ScreenProps<'PlanPreview'>): ReactElement {
  const { templateId } = route.params;
  const template = getPlanTemplate(templateId);
  const days = useTemplateDays(templateId);

  return (
    <Screen
      header={<ScreenHeader title="Plan preview" onBack={() => navigation.goBack()} />}
      footer={<PlanSwitchButton template={template} />}
    >
      <TemplateCard template={template} />
      <View className="gap-2">
        {days.map((day) => (
          <PreviewDayRow
            key={day.dayIndex}
            day={day}
            onPress={() => navigation.navigate('DayDetail', { dayIndex: day.dayIndex, templateId })}
          />
        ))}
      </View>
    </Screen>
  );
}
