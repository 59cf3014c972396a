export type NotificationPermission = 'granted' | 'denied';

export interface Notifier {
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Replaces the weekly schedule. `days` are 0-6 with Sunday = 0, and `time` is local `HH:mm`. */
  schedule(days: readonly number[], time: string): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * `listener` runs for each tap on a reminder, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}
