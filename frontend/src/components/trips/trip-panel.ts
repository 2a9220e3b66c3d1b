import type { TripDto } from '@travel-booking/contract';

/** What each part of Trip detail is given. */
export interface TripPanelProps {
  trip: TripDto;
  now: Date;
}
