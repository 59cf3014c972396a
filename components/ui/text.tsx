import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { mergeClasses } from './class-names';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-[40px] leading-[48px] tracking-[-1px]',
  screenTitle: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.5px]',
  mainTitle: 'font-extrabold text-[22px] leading-[28px] tracking-[-0.3px]',
  stat: 'font-bold text-[24px] leading-[30px] tracking-[-0.4px]',
  cardTitle: 'font-bold text-[18px] leading-[24px]',
  rowTitle: 'font-bold text-[16px] leading-[22px]',
  body: 'font-normal text-[16px] leading-[23px] text-subdued',
  bodySmall: 'font-normal text-[14px] leading-[20px] text-subdued',
  label: 'font-semibold text-[14px] leading-[20px]',
  meta: 'font-medium text-[13px] leading-[18px] text-secondary',
  caption: 'font-medium text-[12px] leading-[16px] text-secondary',
  overline: 'font-bold text-[11px] leading-[16px] uppercase tracking-[1px] text-secondary',
} as const;

const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  isTabular = false,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('text-foreground', VARIANT_CLASSES[variant], className)}
      style={isTabular ? [styles.tabular, style] : style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
