import type { TripDto } from '@travel-booking/contract';

/** What each part of Trip detail is given. */
export interface TripPanelProps {
  trip: TripDto;
  now: Date;
}

/** Paid for and not cancelled, so that its itinerary means something. */
export function goesAhead({ status }: TripDto): boolean {
  return status !== 'held' && status !== 'cancelled';
}
