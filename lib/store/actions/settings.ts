import type { Settings } from '@/lib/domain/settings';

import type { StoreContext } from '../store-context';

export function updateSettings(context: StoreContext, changes: Partial<Settings>): void {
  context.update({ settings: { ...context.getState().settings, ...changes } });
}
