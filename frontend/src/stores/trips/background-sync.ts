import {
  keepReminders,
  raiseNotice,
} from '../../services/messages/device-notices';
import { pushGateway } from '../../services/messages/push-gateway';
import { useSession } from '../session.store';
import { useSavedTrips } from './saved-trips.store';
import { syncTrips } from './trip-sync';

/** What the system runs while the app is closed. Tickets are saved before the notice that tells of them. */
export async function syncInBackground(): Promise<boolean> {
  await syncTrips();
  const { status, user } = useSession.getState();
  if (status !== 'signed-in' || !user) return true;
  const { trips, syncError } = useSavedTrips.getState();
  await keepReminders(trips, user.notifications.reminders);
  await pushGateway.checkUnattended(raiseNotice);
  return !syncError;
}
