import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { applyOpacity, colors } from '@/constants/theme';

import { Icon } from './icon';
import { STATUS_TONES, type StatusTone } from './status-tones';
import { Text } from './text';

const VISIBLE_MS = 3000;
/** Clears the tab bar and a pinned footer button. */
const BOTTOM_OFFSET = 92;

interface ToastOptions {
  tone?: StatusTone;
}

interface ToastContentProps extends ToastOptions {
  message: string;
}

/** A toast has no buttons: the library wraps it in one touchable, which screen readers cannot enter. */
export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'default',
    visibilityTime: VISIBLE_MS,
    props: { message, ...options },
  });
}

function ToastContent({ message, tone = 'success' }: ToastContentProps): ReactElement {
  return (
    <View
      className="min-h-[52px] w-[92%] max-w-[420px] flex-row items-center gap-3 rounded-row border border-outline bg-raised px-4"
      style={{ boxShadow: `0 6px 20px ${applyOpacity(colors.inverse, 0.7)}` }}
    >
      <Icon name={STATUS_TONES[tone].icon} color={STATUS_TONES[tone].color} />
      <Text variant="label" className="flex-1 py-3">
        {message}
      </Text>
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
