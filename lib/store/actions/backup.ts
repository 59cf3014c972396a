import { findExercise } from '@/lib/catalog/exercises';
import { PLAN_TEMPLATES } from '@/lib/catalog/plan-templates';
import {
  type BackupData,
  type BackupParseResult,
  type CatalogIndex,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
} from '@/lib/domain/backup';

import type { StoreContext } from '../store-context';
import { refreshToday } from './lifecycle';
import type { Settings } from '@/lib/domain/settings';
import { requestHealthAccess } from './health-sync';

const CATALOG_INDEX: CatalogIndex = {
  hasExercise: (exerciseId) => findExercise(exerciseId) !== undefined,
  hasTemplate: (templateId) => PLAN_TEMPLATES.some(({ id }) => id === templateId),
};

export async function exportBackup(context: StoreContext): Promise<void> {
  const { clock, fileTransfer } = context.services;
  if (!context.getState().isHistoryLoaded) await context.repository.loadArchives();
  const text = serializeBackup(context.getState(), clock.getNow());
  await fileTransfer.shareJsonFile(`pairlift-backup-${clock.getLocalDate()}.json`, text);
}

/** Validates a file of the user's choice and changes nothing. Resolves to null when cancelled. */
export async function pickBackup(context: StoreContext): Promise<BackupParseResult | null> {
  const file = await context.services.fileTransfer.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * 1024 * 1024) return { fault: { kind: 'tooLarge' } };
  return parseBackup(await file.readText(), CATALOG_INDEX);
}

/** Permissions belong to a phone, so those that `settings` rely on are requested on this one. */
async function requestPermissions(context: StoreContext, settings: Settings): Promise<Settings> {
  // `syncReminders` reads the answer, and turns reminders off with an explanation after a refusal.
  if (settings.remindersEnabled) {
    await context.services.notifier.requestPermission().catch(() => undefined);
  }
  const access = settings.healthSync ? await requestHealthAccess(context) : 'granted';
  return access === 'granted'
    ? settings
    : { ...settings, healthSync: false, healthSyncIssue: access };
}

/** After a rejection or an interruption the previous data is intact. */
export async function restoreBackup(context: StoreContext, data: BackupData): Promise<void> {
  const settings = await requestPermissions(context, data.settings);
  const { entitlement } = context.getState();
  await context.repository.replaceAll({ ...data, settings, entitlement, checkpoint: null });
  refreshToday(context);
}
