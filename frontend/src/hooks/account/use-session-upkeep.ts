import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { checkConnection } from '../../services/api-client';
import { watchGrants } from '../../services/device/sign-in-page';
import { endSignedOutSessions } from '../../services/session-service';
import { checkLapsedSession, redeemGrant } from '../../stores/sign-in';
import { useOnline } from '../use-online';

const OFFLINE_CHECK_MS = 30_000;

function settleEndedSessions(): void {
  void endSignedOutSessions();
  void checkLapsedSession();
}

/** Runs for the life of the app: finds the way back online, and then settles what waited for the server. */
export function useSessionUpkeep(): void {
  const online = useOnline();
  useEffect(() => watchGrants((grant) => void redeemGrant(grant)), []);
  useEffect(() => {
    const attend = (): void => {
      if (!focusManager.isFocused()) return;
      if (online) settleEndedSessions();
      else void checkConnection();
    };
    const unsubscribe = focusManager.subscribe(attend);
    const timer = online ? undefined : setInterval(attend, OFFLINE_CHECK_MS);
    if (online) settleEndedSessions();
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [online]);
}
