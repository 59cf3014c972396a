import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { mergeClasses } from './class-names';

const VARIANTS = {
  display: { font: 'font-extrabold text-[40px] tracking-[-1px]', leading: 'leading-[48px]' },
  screenTitle: { font: 'font-extrabold text-[28px] tracking-[-0.5px]', leading: 'leading-[34px]' },
  mainTitle: { font: 'font-extrabold text-[22px] tracking-[-0.3px]', leading: 'leading-[28px]' },
  stat: { font: 'font-bold text-[24px] tracking-[-0.4px]', leading: 'leading-[30px]' },
  cardTitle: { font: 'font-bold text-[18px]', leading: 'leading-[24px]' },
  rowTitle: { font: 'font-bold text-[16px]', leading: 'leading-[22px]' },
  body: { font: 'font-normal text-[16px] text-subdued', leading: 'leading-[23px]' },
  bodySmall: { font: 'font-normal text-[14px] text-subdued', leading: 'leading-[20px]' },
  label: { font: 'font-semibold text-[14px]', leading: 'leading-[20px]' },
  meta: { font: 'font-medium text-[13px] text-secondary', leading: 'leading-[18px]' },
  caption: { font: 'font-medium text-[12px] text-secondary', leading: 'leading-[16px]' },
  overline: {
    font: 'font-bold text-[11px] uppercase tracking-[1px] text-secondary',
    leading: 'leading-[16px]',
  },
} as const;

const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

export function Text({
  variant = 'body',
  isTabular = false,
  'aria-live': liveRegion,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { font, leading } = VARIANTS[variant];
  // A line height does not shrink with the font: when rounding leaves the frame slightly shorter
  // than the line, iOS finds no size that fits and draws the text at 4 pt.
  const hasLineHeight = !props.adjustsFontSizeToFit;

  return (
    <NativeText
      // Unlike View, the native Text does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('text-foreground', font, hasLineHeight && leading, className)}
      style={isTabular ? [styles.tabular, style] : style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
