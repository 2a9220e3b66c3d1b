import type { ProductDto, SearchResultDto } from '@travel-booking/contract';

/** The inn's own picture where it has one, since that is what tells two trips to one place apart. */
export function coverOf({
  accommodation,
  pictureIds,
}: SearchResultDto | ProductDto): string | undefined {
  return accommodation?.pictureId ?? pictureIds[0];
}

/** Opens on the picture that the result card showed. */
export function galleryOf(trip: SearchResultDto | ProductDto): string[] {
  const inn =
    trip.accommodation && 'pictureIds' in trip.accommodation
      ? trip.accommodation.pictureIds
      : [];
  return [...new Set([coverOf(trip) ?? [], inn, trip.pictureIds].flat())];
}
