/**
 * The demo's fares, full days and trips follow the calendar, so every run starts on
 * the same day: the demo is seeded early on it, and the journeys follow.
 */
export const SEEDED_AT = '2027-01-07T09:00:00+09:00';
export const JOURNEYS_START_AT = '2027-01-07T10:00:00+09:00';
