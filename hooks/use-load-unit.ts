import { getLoadUnit, type LoadUnit } from '@/lib/domain/loads/load-units';

import { useStore } from './use-store';

export function useLoadUnit(): LoadUnit {
  return useStore(({ settings, profile }) =>
    getLoadUnit(settings.ownedDumbbells, profile?.units ?? 'metric'),
  );
}
