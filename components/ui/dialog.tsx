import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, durationsMs } from '@/constants/theme';

import { FormScrollView } from './form-scroll-view';
import { Text } from './text';

interface DialogProps {
  isOpen: boolean;
  /** Called for Android Back, and for a tap on the backdrop unless the dialog has `children`. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Scrolls when the keyboard leaves too little room. */
  children?: ReactNode;
  /** Buttons, pinned under the content. */
  actions?: ReactNode;
}

/** One of several questions that share a Dialog, because iOS can drop a modal that replaces another. */
export type DialogPrompt = Pick<DialogProps, 'title' | 'message' | 'actions'>;

export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  children,
  actions,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();

  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover the buttons.
  useLayoutEffect(() => {
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;

  return (
    // iOS drops a modal that is presented while another animates out, as when one dialog leads to
    // the next. The modal therefore has no transition of its own, and its content fades in.
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {/* A stray tap must not discard what the user typed into a form. */}
          {!children && <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />}
          <View
            className="w-full max-w-[420px] shrink px-5"
            style={{ marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }}
          >
            <View
              onAccessibilityEscape={onClose}
              className="shrink gap-5 rounded-dialog border border-border bg-card p-5"
            >
              <FormScrollView
                className="grow-0"
                contentContainerClassName="gap-4"
                alwaysBounceVertical={false}
              >
                <View className="gap-2">
                  <Text role="heading" variant="mainTitle" className="text-[20px] leading-[26px]">
                    {title}
                  </Text>
                  {message ? <Text className="text-[15px] leading-[22px]">{message}</Text> : null}
                </View>
                {children}
              </FormScrollView>
              {actions ? <View className="gap-2">{actions}</View> : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: applyOpacity(colors.inverse, 0.8) },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
