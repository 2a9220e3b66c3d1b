import { Injectable } from '@nestjs/common';
import {
  addDays,
  firstDateOnSale,
  type DatedTripFilterDto,
  type NearbyDateDto,
  type NearbyPlaceDto,
  type SearchSuggestionsDto,
} from '@travel-booking/contract';
import { Clock } from '../../common/clock';
import { saleWindow, type DateWindow } from '../sale-window';
import type { Place, Product } from './copy/catalog-copy';
import { dateOf, dayOf, type Day } from './copy/days';
import { explainEmptySearch } from './empty-search';
import { forEach, type Steps } from './steps';
import { travellersOf } from './trip-filter';
import { TripFinder, type Shelf } from './trip-finder';
import type { Trip } from './trip-pricing';
import { TripSearch } from './trip-search';

const NEARBY_DAYS = 30;
const MAX_DATES = 6;
const MAX_PLACES = 4;

/** The closest dates outside those asked for, with every other filter kept. */
function* nearbyDates(
  shelf: Shelf,
  filter: DatedTripFilterDto,
  asked: DateWindow,
  now: Date,
): Steps<NearbyDateDto[]> {
  const lastAsked = asked.to < asked.from ? asked.from : asked.to;
  const around = saleWindow(
    {
      dateFrom: addDays(asked.from, -NEARBY_DAYS),
      // With no last date, every later one was asked for already.
      dateTo: filter.dateTo
        ? addDays(lastAsked, NEARBY_DAYS)
        : addDays(asked.from, -1),
    },
    now,
  );
  if (around.to < around.from) return [];
  const [from, to] = [dayOf(asked.from), dayOf(asked.to)];
  const daysOutside = (day: Day): number => Math.max(from - day, day - to);
  const lowest = yield* new TripSearch(shelf, filter, around).lowestPerDay(
    (day) => daysOutside(day) > 0,
  );
  return [...lowest.keys()]
    .filter((day) => lowest.get(day) !== null)
    .sort((a, b) => daysOutside(a) - daysOutside(b) || a - b)
    .slice(0, MAX_DATES)
    .sort((a, b) => a - b)
    .map((day) => ({ date: dateOf(day), lowestTotalYen: lowest.get(day)! }));
}

function sharesRegion(a: Place, b: Place): boolean {
  return (
    (a.card.parent !== null && a.card.parent.id === b.card.parent?.id) ||
    (a.card.country === b.card.country && a.regionKey === b.regionKey)
  );
}

/** Other ways to the same place, and then other places of the region, from the first date asked for. */
function* nearbyPlaces(
  shelf: Shelf,
  filter: DatedTripFilterDto,
  asked: DateWindow,
  now: Date,
): Steps<NearbyPlaceDto[]> {
  const { places } = shelf.catalog;
  const { destinationId, type } = filter;
  const origin = destinationId && places.get(destinationId);
  if (!origin) return [];
  const onward = saleWindow({ dateFrom: asked.from }, now);
  const lastAsked = dayOf(asked.to);
  const isOtherType = (product: Product): boolean =>
    type !== undefined && product.type !== type;
  const preference = (a: Trip, b: Trip): number =>
    Math.max(a.day, lastAsked) - Math.max(b.day, lastAsked) ||
    Number(isOtherType(a.product)) - Number(isOtherType(b.product)) ||
    a.totalYen - b.totalYen ||
    a.day - b.day;
  const isElsewhere = ({ product }: Trip): number =>
    Number(product.destinationId !== destinationId);
  const earliest = yield* forEach(
    [...places.values()].filter((place) => sharesRegion(origin, place)),
    (place) =>
      new TripSearch(
        shelf,
        { ...travellersOf(filter), destinationId: place.card.id },
        onward,
        (product) =>
          product.destinationId === place.card.id &&
          (place !== origin || isOtherType(product)),
      ).bestOfEachType('departure'),
  );
  return earliest
    .flatMap((trips) => trips.sort(preference).slice(0, 1))
    .sort((a, b) => isElsewhere(a) - isElsewhere(b) || preference(a, b))
    .slice(0, MAX_PLACES)
    .map(({ product, day, totalYen }) => ({
      destination: places.get(product.destinationId)!.card,
      type: product.type,
      date: dateOf(day),
      totalYen,
    }));
}

/** Where to turn when a search finds nothing. Every suggestion can be booked by the party. */
@Injectable()
export class SuggestionsService {
  constructor(
    private readonly finder: TripFinder,
    private readonly clock: Clock,
  ) {}

  suggest(filter: DatedTripFilterDto): Promise<SearchSuggestionsDto> {
    const now = this.clock.now();
    const asked = saleWindow(filter, now);
    const firstDate = firstDateOnSale(now);
    return this.finder.find(function* (shelf) {
      return {
        ...(yield* explainEmptySearch(shelf, filter, asked, firstDate)),
        dates: yield* nearbyDates(shelf, filter, asked, now),
        places: yield* nearbyPlaces(shelf, filter, asked, now),
      };
    });
  }
}
