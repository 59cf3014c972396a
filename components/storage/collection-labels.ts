import type { CollectionName } from '@/lib/domain/user-data';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  sessions: 'workout history',
  plans: 'plan',
  routines: 'routines',
  weightEntries: 'weight log',
  settings: 'settings',
  entitlement: 'Premium status',
  checkpoint: 'unfinished workout',
  profile: 'profile',
};

/** For example, `workout history, plan and settings`. A repeated name is listed once. */
export function formatCollectionNames(names: readonly CollectionName[]): string {
  const labels = [...new Set(names)].map((name) => COLLECTION_LABELS[name]);
  return labels.length > 1 ? `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}` : labels[0];
}
