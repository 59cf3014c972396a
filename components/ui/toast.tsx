import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { applyOpacity, colors } from '@/constants/theme';

import { Button } from './button';
import { Icon } from './icon';
import type { LabeledAction } from './section-header';
import { STATUS_TONES, type StatusTone } from './status-tones';
import { Text } from './text';

const VISIBLE_MS = 3000;
const VISIBLE_WITH_ACTION_MS = 6000;
/** Clears the tab bar and a pinned footer button. */
const BOTTOM_OFFSET = 92;

interface ToastOptions {
  tone?: StatusTone;
  action?: LabeledAction;
}

interface ToastContentProps extends ToastOptions {
  message: string;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'default',
    visibilityTime: options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    props: { message, ...options },
  });
}

function ToastContent({ message, tone = 'success', action }: ToastContentProps): ReactElement {
  return (
    <View
      className="min-h-[52px] w-[92%] max-w-[420px] flex-row items-center gap-3 rounded-row border border-outline bg-raised pl-4 pr-1"
      style={{ boxShadow: `0 6px 20px ${applyOpacity(colors.inverse, 0.7)}` }}
    >
      <Icon name={STATUS_TONES[tone].icon} color={STATUS_TONES[tone].color} />
      <Text variant="label" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="text"
          size="small"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  default: ({ props }: { props: ToastContentProps }) => <ToastContent {...props} />,
};

/** Mount once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ToastManager
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      showProgressBar={false}
      // A modal toast would block every tap while it shows.
      useModal={false}
    />
  );
}
