import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/constants/theme';

import { Button } from './button';
import { mergeClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import type { LabeledAction } from './section-header';
import { STATUS_TONES, type StatusTone } from './status-tones';
import { Text } from './text';

interface BannerProps {
  tone?: StatusTone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: LabeledAction;
  /** Fills the button of `action`, when it outranks the screen's own main action. */
  isActionPrimary?: boolean;
  secondaryAction?: LabeledAction;
  onDismiss?: () => void;
  className?: string;
}

export function Banner({
  tone = 'info',
  icon = STATUS_TONES[tone].icon,
  title,
  message,
  action,
  isActionPrimary = false,
  secondaryAction,
  onDismiss,
  className,
}: BannerProps): ReactElement {
  const { color } = STATUS_TONES[tone];

  return (
    <View
      aria-live="polite"
      className={mergeClasses('gap-3 rounded-row border p-3.5', className)}
      style={{ borderColor: applyOpacity(color, 0.5), backgroundColor: applyOpacity(color, 0.08) }}
    >
      <View className="flex-row gap-3">
        <Icon name={icon} color={color} />
        <View className="flex-1 justify-center gap-0.5">
          {title ? <Text variant="rowTitle">{title}</Text> : null}
          <Text variant="bodySmall">{message}</Text>
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            variant="plain"
            aria-label="Dismiss"
            onPress={onDismiss}
            className="-m-2.5"
          />
        )}
      </View>
      {action && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="small"
            variant={isActionPrimary ? 'primary' : 'tinted'}
            className="grow"
            {...action}
          />
          {secondaryAction && (
            <Button size="small" variant="outlined" className="grow" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}
