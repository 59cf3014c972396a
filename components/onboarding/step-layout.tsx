import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FormScrollView } from '@/components/ui/form-scroll-view';
import { Text } from '@/components/ui/text';
import { durationsMs } from '@/constants/theme';
import type { ProfileDraft } from '@/lib/domain/profile-draft';

export interface StepProps {
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
}

interface StepLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function StepLayout({ title, subtitle, children }: StepLayoutProps): ReactElement {
  // Screen reader focus stays on Continue, so nothing else says that the question has changed.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Animated.View entering={FadeIn.duration(durationsMs.normal)} style={styles.root}>
      <FormScrollView
        contentContainerClassName="grow gap-3 px-5 pb-3 pt-1"
        alwaysBounceVertical={false}
      >
        <View className="gap-1 pb-2">
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Text variant="bodySmall" className="text-secondary">
            {subtitle}
          </Text>
        </View>
        {children}
      </FormScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
