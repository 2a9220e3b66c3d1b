import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/error-boundary';
import { ConfirmHost, LoadingState, ToastHost } from './components/ui';
import { useLocale } from './hooks/use-format';
import { RootNavigator } from './navigation/root-navigator';
import { AREAS } from './navigation/routes';
import { followConnectivity } from './services/connection';
import { startCrashReports } from './services/device/crash-reports';
import { setPageLanguage } from './services/device/page';
import { takeGrantFromLaunch } from './services/device/sign-in-page';
import { persistOptions, queryClient } from './services/query-client';
import { openSavedTrips } from './stores/trips/saved-trips.store';
import { registerUnsentWork, registerWipe } from './stores/session.store';
import { redeemGrant } from './stores/sign-in';

startCrashReports();
followConnectivity();
AppState.addEventListener('change', (state) =>
  focusManager.setFocused(state === 'active'),
);
for (const { wipe, unsent } of AREAS) {
  if (wipe) registerWipe(wipe);
  if (unsent) registerUnsentWork(unsent);
}
// Storage is read while the first screen is drawn, so that the next ticket is there at once.
void openSavedTrips();

const launchGrant = takeGrantFromLaunch();
const launchSignIn = launchGrant && redeemGrant(launchGrant);

function Content(): ReactElement {
  const locale = useLocale();
  const [signingIn, setSigningIn] = useState(Boolean(launchSignIn));
  useEffect(() => void launchSignIn?.then(() => setSigningIn(false)), []);
  useEffect(() => setPageLanguage(locale), [locale]);
  return signingIn ? <LoadingState /> : <RootNavigator />;
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
      >
        <StatusBar style="dark" />
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
        <ConfirmHost />
        <ToastHost />
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
