import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from '@/constants/theme';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } },
});

/** Joins conditional classes; of two that set the same property, the later wins. */
export function mergeClasses(...classValues: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classValues));
}
