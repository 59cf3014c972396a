import { DEFAULT_PROFILE_ANSWERS, type Units } from '@/lib/domain/profile';

import { useStore } from './use-store';

export function useUnits(): Units {
  return useStore((state) => state.profile?.units ?? DEFAULT_PROFILE_ANSWERS.units);
}
