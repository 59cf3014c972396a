import { useMemo } from 'react';

import { getSelectableLoadsKg } from '@/lib/domain/loads/owned-loads';

import { useLoadUnit } from './use-load-unit';
import { useStore } from './use-store';

/** The loads that the user can log, in kilograms and ascending order. */
export function useSelectableLoadsKg(): number[] {
  const ownedDumbbells = useStore((state) => state.settings.ownedDumbbells);
  const unit = useLoadUnit();
  return useMemo(() => getSelectableLoadsKg(ownedDumbbells, unit), [ownedDumbbells, unit]);
}
