import type { AdSlot } from './ad-slot';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CuePlayer } from './cue-player';
import type { FileTransfer } from './file-transfer';
import type { HealthSync } from './health-sync';
import type { KeyValueStorage } from './key-value-storage';
import type { Notifier } from './notifier';
import type { TimePicker } from './time-picker';

/** Values that the publisher supplies at build time. A feature whose URL is absent is hidden. */
export interface AppConfig {
  version: string;
  videoBaseUrl?: string;
  privacyPolicyUrl?: string;
  termsUrl?: string;
}

/** Everything that the app needs from the platform. Each entry point builds its own. */
export interface Services {
  config: AppConfig;
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  cuePlayer: CuePlayer;
  fileTransfer: FileTransfer;
  billing: Billing;
  notifier: Notifier;
  healthSync: HealthSync;
  adSlot: AdSlot;
  TimePicker: TimePicker;
}
