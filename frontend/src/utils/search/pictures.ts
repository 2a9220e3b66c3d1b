import type {
  AccommodationCardDto,
  ProductDto,
  SearchResultDto,
} from '@travel-booking/contract';

/** The inn that a trip is known by. A tour is known by its own title. */
export function leadingInn({
  type,
  accommodation,
}: SearchResultDto | ProductDto): AccommodationCardDto | null {
  return type === 'tour' || type === 'escorted_tour' ? null : accommodation;
}

/** The inn's own picture where it has one, since that is what tells two trips to one place apart. */
export function coverOf(
  trip: SearchResultDto | ProductDto,
): string | undefined {
  return leadingInn(trip)?.pictureId ?? trip.pictureIds[0];
}

/** Opens on the picture that the result card showed. */
export function galleryOf(trip: SearchResultDto | ProductDto): string[] {
  const inn =
    trip.accommodation && 'pictureIds' in trip.accommodation
      ? trip.accommodation.pictureIds
      : [];
  return [...new Set([coverOf(trip) ?? [], inn, trip.pictureIds].flat())];
}
