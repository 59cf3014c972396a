import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { mergeClasses } from './class-names';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import type { LabeledAction } from './section-header';
import { Text } from './text';

interface EmptyStateProps {
  icon?: IconName;
  /** Replaces the icon, such as a coach render. */
  picture?: ReactNode;
  title: string;
  message: string;
  action?: LabeledAction;
  className?: string;
}

export function EmptyState({
  icon = 'dumbbell',
  picture = <IconBadge icon={icon} size={56} />,
  title,
  message,
  action,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={mergeClasses('items-center justify-center gap-3 px-4 py-6', className)}>
      {picture}
      <View className="max-w-[300px] gap-1">
        <Text variant="rowTitle" className="text-center">
          {title}
        </Text>
        <Text variant="bodySmall" className="text-center text-secondary">
          {message}
        </Text>
      </View>
      {action && <Button size="small" variant="tinted" className="mt-1 px-5" {...action} />}
    </View>
  );
}
