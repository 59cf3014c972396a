import { type BackupFault, MAX_BACKUP_MEGABYTES } from '@/lib/domain/backup';
import { formatCollectionNames } from '@/components/storage/collection-labels';

const FAULT_MESSAGES = {
  tooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
  empty: 'This file is empty.',
  truncated: 'This backup is cut off or damaged. Try copying it to this phone again.',
  notBackup: 'This file isn’t a Pairlift backup.',
  newerVersion:
    'This backup was made by a newer version of Pairlift. Update the app, then try again.',
  unknownContent:
    'This backup has exercises or plans that this version doesn’t know. Update the app, then try again.',
} as const;

export function describeBackupFault(fault: BackupFault): string {
  if (fault.kind !== 'invalidData') return FAULT_MESSAGES[fault.kind];
  const part = fault.collection ? formatCollectionNames([fault.collection]) : 'contents';
  const position = fault.recordIndex === undefined ? '' : ` (entry ${fault.recordIndex + 1})`;
  return `This backup has missing or invalid data in its ${part}${position}.`;
}
