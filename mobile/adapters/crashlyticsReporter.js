import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

// Creating the instance installs Crashlytics' handler for uncaught JavaScript errors.
const crashlytics = getCrashlytics();

export const crashlyticsReporter = {
  reportCrash: async (error) => recordError(crashlytics, error),
};
