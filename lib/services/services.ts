import type { Clock } from './clock';
import type { CuePlayer } from './cue-player';
import type { FileTransfer } from './file-transfer';
import type { KeyValueStorage } from './key-value-storage';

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
}
