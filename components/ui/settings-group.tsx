import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SettingsGroupProps {
  title?: string;
  /** An explanation under the group. */
  footnote?: string;
  /** Each direct child is one row; dividers are drawn between them. */
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="overline" className="px-1 pt-3">
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-card border border-border bg-card">
        {/* The negative margin moves the first row's divider out of view. */}
        <View className="-mt-px">
          {Children.map(children, (row) =>
            row ? <View className="border-t border-divider">{row}</View> : null,
          )}
        </View>
      </View>
      {footnote ? (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
