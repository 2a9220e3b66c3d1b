import type {
  ChoiceExtra,
  DayPart,
  DestinationDto,
  Facility,
  LegDirection,
  LegSummaryDto,
  MealPlan,
  PlanPrices,
  ProductBasicsDto,
  SearchResultDto,
} from '@travel-booking/contract';
import type { Day } from './days';
import type { Fares } from './fares';
import type { Printed } from './printed';

type OnResult<Field extends keyof SearchResultDto> = Printed<
  Pick<SearchResultDto, Field>
>;

/** What staff have put on sale, as it stood at one edition. It holds nothing that a sale changes, and is never changed itself. */
export interface CatalogCopy {
  /** Null before the first edit. Undefined when edits were not being noted, so that the copy serves only once. */
  edition: number | null | undefined;
  /** Earlier dates are left out. */
  firstDate: string;
  /** In order of name. */
  places: Map<string, Place>;
  inns: Map<string, Inn>;
  plans: Map<string, Plan>;
  /** Those that a published product offers, or did. */
  legs: Map<string, Leg>;
  /** The published ones. */
  products: Map<string, Product>;
}

export interface Place {
  card: DestinationDto;
  printed: OnResult<'destination'>;
  regionKey: string;
  children: Place[];
  /** Those at this very place. */
  products: Product[];
}

export interface Inn {
  printed: OnResult<'accommodation'>;
  facilities: Facility[];
  /** Both names, in plain width and lower case. */
  searchText: string;
}

export interface Plan {
  id: string;
  printed: OnResult<'roomPlan' | 'meals'>;
  meals: MealPlan;
  sleeps: number;
  /** The plan that keeps its allotment; null when nothing limits it. */
  blockId: string | null;
  stoppedNights: Day[];
}

/** A leg's times, by the timetable or on one date. */
export interface Service {
  card: LegSummaryDto;
  printed: Printed<LegSummaryDto>;
  isOnSale: boolean;
  dayPart: DayPart;
  /** Local minutes from the midnight before it leaves. */
  leavesAt: number;
  arrivesAt: number;
}

export interface Leg {
  id: string;
  usual: Service;
  /** Null when it always keeps to the timetable. */
  runs: Map<Day, Service> | null;
  /** The usual one and those of `runs`, each once. */
  services: Service[];
  firstDay: Day;
  lastDay: Day;
  weekdays: number[];
  hasAllotment: boolean;
}

export interface OfferedLeg extends ChoiceExtra {
  leg: Leg;
  /** The day of the trip on which it leaves, from 1. */
  tripDay: number;
  isDefault: boolean;
}

export interface OfferedPlan extends PlanPrices {
  plan: Plan;
  isDefault: boolean;
}

/** Each list of choices starts with the included one. */
export interface Product
  extends
    Omit<ProductBasicsDto, 'title' | 'titleJa' | 'pictureIds'>,
    Record<LegDirection, OfferedLeg[]> {
  printed: Printed<ProductBasicsDto>;
  departureAreaId: string | null;
  infantsPerAdult: number;
  returnWithinDays: number;
  inn: Inn | null;
  plans: OfferedPlan[];
  fares: Fares;
}

/** The products at a place and at every place inside it. */
export function productsWithin(place: Place): Product[] {
  const within = new Set([place]);
  for (const { children } of within)
    for (const child of children) within.add(child);
  return ([] as Product[]).concat(
    ...[...within].map(({ products }) => products),
  );
}
