import type * as CrashlyticsSdk from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../crashReporter';

/** react-native.config.js links Firebase only when its configuration file exists. */
function isConfigured(): boolean {
  return TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') !== null;
}

async function callSdk(
  operation: (sdk: typeof CrashlyticsSdk) => void | Promise<void>,
): Promise<void> {
  // The SDK throws while loading when it is not linked, and Metro reports an
  // error in a late require as fatal even inside try/catch.
  if (!isConfigured()) {
    return;
  }
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    await operation(require('@react-native-firebase/crashlytics'));
  } catch {
    // A reporting failure must not affect the app, and cannot be reported.
  }
}

export const crashReporter: CrashReporter = {
  isConfigured,

  setCollectionEnabled: isEnabled =>
    callSdk(async sdk => {
      const crashlytics = sdk.getCrashlytics();
      const wasEnabled = crashlytics.isCrashlyticsCollectionEnabled;
      // The SDK stores crashes while disabled, and uploads them once enabled.
      if (isEnabled && !wasEnabled) {
        await sdk.deleteUnsentReports(crashlytics);
      }
      await sdk.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
      if (!isEnabled) {
        await sdk.deleteUnsentReports(crashlytics);
      }
    }),

  recordError(error) {
    void callSdk(sdk => sdk.recordError(sdk.getCrashlytics(), error));
  },

  logMessage(message) {
    void callSdk(sdk => sdk.log(sdk.getCrashlytics(), message));
  },
};
