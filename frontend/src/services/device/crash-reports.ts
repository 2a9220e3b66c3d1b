import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { anonymousError } from '../../utils/anonymous-error';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

let starting: Promise<Crashlytics | null> = Promise.resolve(null);

async function connect(): Promise<Crashlytics> {
  // Loaded only now: a build with no Firebase files has no native half for it.
  const crashlytics = await import('@react-native-firebase/crashlytics');
  crashlytics.getCrashlytics();
  // That installed a handler which would send each uncaught error's message.
  const sendAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    sendAndCrash(anonymousError(error), isFatal),
  );
  return crashlytics;
}

/** Does nothing unless the app was built with the agency's Firebase files. */
export function startCrashReports(): void {
  // Expo Go has no Firebase even then, and Metro treats a module that throws as fatal.
  if (Constants.expoConfig?.extra?.crashReports && !isRunningInExpoGo())
    starting = connect().catch(() => null);
}

/** Reports a fault that the app survived. A report that can't be made is dropped. */
export async function reportError(error: unknown): Promise<void> {
  await starting
    .then((crashlytics) =>
      crashlytics?.recordError(
        crashlytics.getCrashlytics(),
        anonymousError(error),
      ),
    )
    .catch(() => {});
}
