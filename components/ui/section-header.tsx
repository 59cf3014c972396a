import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './class-names';
import { Pressable } from './pressable';
import { Text } from './text';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
  className?: string;
}

export function SectionHeader({ title, action, className }: SectionHeaderProps): ReactElement {
  return (
    <View className={mergeClasses('flex-row items-center gap-3', className)}>
      <Text role="heading" variant="cardTitle" className="flex-1">
        {title}
      </Text>
      {action && (
        // The negative margin keeps a 44 pt target without making the heading row taller.
        <Pressable
          aria-label={action.label}
          onPress={action.onPress}
          className="-my-2.5 min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="label" className="text-accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
