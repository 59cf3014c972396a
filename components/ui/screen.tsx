import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { FormScrollView } from './form-scroll-view';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is its own list or fills the screen. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  contentClassName?: string;
  footerClassName?: string;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  contentClassName,
  footerClassName,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    // The negative offset lets the keyboard overlap the bottom inset instead of adding to it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.root}
    >
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {header}
        {isScrollable ? (
          <FormScrollView
            className="flex-1"
            contentContainerClassName={mergeClasses('grow gap-3 px-4 pb-6 pt-1', contentClassName)}
            showsVerticalScrollIndicator={false}
          >
            {children}
          </FormScrollView>
        ) : (
          <View className={mergeClasses('flex-1', contentClassName)}>{children}</View>
        )}
        {footer ? (
          <View
            className={mergeClasses('gap-2 border-t border-divider px-4 py-3', footerClassName)}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screen } });
