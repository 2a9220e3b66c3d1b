import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEvent } from '../../utils/booking/calendar-events';

const FIRST_IOS_WITH_FREE_DIALOG = 17;

/**
 * Opens the system's dialog for a new event, in which the person saves it or not. Gives false if
 * an older iPhone was refused access. The library's newer interface would need access on every phone.
 */
export async function offerEvent(event: CalendarEvent): Promise<boolean> {
  const needsAccess =
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) < FIRST_IOS_WITH_FREE_DIALOG;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted)
    return false;
  await createEventInCalendarAsync(event);
  return true;
}
