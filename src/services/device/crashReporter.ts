/** Methods never throw, and do nothing when the build has no vendor configuration. */
export interface CrashReporter {
  isConfigured(): boolean;
  /** Disabling also deletes the reports that are waiting to be sent. */
  setCollectionEnabled(isEnabled: boolean): Promise<void>;
  /** The caller removes user text from `error` first. */
  recordError(error: Error): void;
  logMessage(message: string): void;
}
