import type { Session } from '@/lib/domain/session';

export type HealthAccess = 'granted' | 'refused' | 'notInstalled' | 'unsupported';

/** `unreachable` may succeed on a retry; `invalidSession` never will for that Session. */
export type HealthSyncErrorCode = 'refused' | 'unreachable' | 'invalidSession';

export class HealthSyncError extends Error {
  readonly code: HealthSyncErrorCode;

  constructor(code: HealthSyncErrorCode, message: string) {
    super(message);
    this.name = 'HealthSyncError';
    this.code = code;
  }
}

export interface HealthSync {
  /** "Apple Health" or "Health Connect". */
  platformName: string;
  /** Asks for write access. Rejects when the platform is unreachable. */
  requestAccess(): Promise<HealthAccess>;
  /** Idempotent per `session.id`. Never prompts. Rejects with a `HealthSyncError`. */
  pushSession(session: Session): Promise<void>;
  /** Opens the page where the user grants access or, if it is missing, installs the platform. */
  openSettings(): Promise<void>;
  /**
   * `listener` runs when the platform opens the app to have its use of health data explained.
   * Returns the unsubscribe function.
   */
  subscribeToRationaleRequests(listener: () => void): () => void;
}
