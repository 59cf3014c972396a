import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './class-names';
import { type LabeledAction, SectionHeader } from './section-header';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** A link beside `title`. */
  action?: LabeledAction;
  className?: string;
}

export function Card({ children, title, action, className }: CardProps): ReactElement {
  return (
    <View
      className={mergeClasses('gap-3 rounded-card border border-border bg-card p-4', className)}
    >
      {title ? <SectionHeader title={title} action={action} /> : null}
      {children}
    </View>
  );
}
