import { useQuery } from '@tanstack/react-query';
import type { DestinationDto } from '@travel-booking/contract';
import { fetchDestinationPage } from '../../services/articles/articles-service';

const NONE: DestinationDto[] = [];

async function fetchEveryDestination(): Promise<DestinationDto[]> {
  const places: DestinationDto[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchDestinationPage({ cursor });
    places.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return places;
}

/** Every destination, for finding their names in an article. Empty until they have loaded. */
export function useAllPlaces(): DestinationDto[] {
  const { data } = useQuery({
    queryKey: ['articles', 'all-places'],
    queryFn: fetchEveryDestination,
  });
  return data ?? NONE;
}
