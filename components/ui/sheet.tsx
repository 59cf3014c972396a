import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii } from '@/constants/theme';

import { mergeClasses } from './class-names';
import { IconButton } from './icon-button';
import { SheetContainer } from './sheet-provider';
import { Text } from './text';

interface SheetProps {
  isOpen: boolean;
  /** Called for the Close button, the backdrop, a downward swipe and Android Back. */
  onClose: () => void;
  /** Without a title the sheet has no header, and the content supplies its own Close button. */
  title?: string;
  subtitle?: string;
  children: ReactNode;
  /** Pinned below the content, so that it stays in view when the content scrolls. */
  footer?: ReactNode;
  contentClassName?: string;
}

/** Fits its content and scrolls beyond the screen height. Text entry belongs in a Dialog. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  children,
  footer,
  contentClassName,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => (
      <BottomSheetFooter {...props}>
        <View
          className="border-t border-divider bg-card px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {footer}
        </View>
      </BottomSheetFooter>
    ),
    [footer, insets.bottom],
  );

  function handleDismiss(): void {
    // An unmounted modal animates out and then reports a dismissal that the owner already knows of.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library would announce the whole sheet as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 8}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      footerComponent={footer ? renderFooter : undefined}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        enableFooterMarginAdjustment={Boolean(footer)}
        showsVerticalScrollIndicator={false}
      >
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className={mergeClasses('gap-3 px-4', contentClassName)}
          style={{ paddingBottom: footer ? 12 : insets.bottom + 16 }}
        >
          {title ? (
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Text role="heading" variant="mainTitle">
                  {title}
                </Text>
                {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" aria-label="Close" onPress={onClose} />
            </View>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.8}
      style={[props.style, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.inverse },
  background: { backgroundColor: colors.card, borderRadius: radii.sheet },
  handle: { width: 40, backgroundColor: colors.outline },
});
