import { reconcilePlan } from '@/lib/domain/plan-progress';

import type { StoreContext } from '../store-context';
import { updateActivePlan } from './plans';

/** Loads what Home needs and repairs what an interrupted write left behind. */
export async function loadUserData(context: StoreContext): Promise<void> {
  context.update({ loadStatus: 'loading' });
  try {
    await context.repository.load();
  } catch {
    context.update({ loadStatus: 'failed' });
    return;
  }
  refreshToday(context);
  const { checkpoint, sessions } = context.getState();
  const isCheckpointSaved = sessions.some((session) => session.id === checkpoint?.sessionId);
  context.update({ checkpoint: isCheckpointSaved ? null : checkpoint, loadStatus: 'ready' });
}

export function loadArchivedSessions(context: StoreContext): Promise<void> {
  return context.repository.loadArchives();
}

/** Reads the date again and moves the active plan past a rest day that has ended. */
export function refreshToday(context: StoreContext): void {
  const today = context.services.clock.getLocalDate();
  context.update({ today });
  const { sessions } = context.getState();
  updateActivePlan(context, (plan) => reconcilePlan(plan, sessions, today));
}

export function retryFailedWrites(context: StoreContext): Promise<void> {
  return context.repository.save();
}

export function dismissStorageIssues(context: StoreContext): void {
  context.update({ storageIssues: [] });
}

/** Rejects when storage refuses the deletion, in which case nothing has been deleted. */
export async function deleteAllData(context: StoreContext): Promise<void> {
  await context.repository.deleteAll();
  // The data is gone by now, so a failure here must not report the deletion as refused.
  await context.services.fileTransfer.deleteCachedFiles().catch(() => undefined);
}
