export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** Local notifications. An `id` is stable and encodes the subject to open. */
export interface Notifier {
  /** Replaces a pending notification with this `id`. A past `fireAt` shows now. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<void>;
  /** Cancels a pending notification; one already displayed stays. */
  cancel(id: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
  /**
   * Reports each press, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (id: string) => void): () => void;
}
