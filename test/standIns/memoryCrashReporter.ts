/** Records what it receives. A test may set `hasConfiguration`. */
export function createMemoryCrashReporter() {
  const reporter = {
    hasConfiguration: true,
    isCollectionEnabled: false,
    errors: [] as Error[],
    messages: [] as string[],
    isConfigured: () => reporter.hasConfiguration,
    async setCollectionEnabled(isEnabled: boolean) {
      reporter.isCollectionEnabled = isEnabled;
    },
    recordError: (error: Error) => void reporter.errors.push(error),
    logMessage: (message: string) => void reporter.messages.push(message),
  };
  return reporter;
}
