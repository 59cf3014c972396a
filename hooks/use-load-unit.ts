import { getLoadUnit, type LoadUnit } from '@/lib/domain/loads/load-units';

import { useStore } from './use-store';
import { useUnits } from './use-units';

export function useLoadUnit(): LoadUnit {
  const ownedDumbbells = useStore((state) => state.settings.ownedDumbbells);
  return getLoadUnit(ownedDumbbells, useUnits());
}
