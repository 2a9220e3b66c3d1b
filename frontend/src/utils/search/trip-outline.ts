import {
  lastTripDay,
  type OfferedLegDto,
  type OutlineItem,
  type ProductDto,
} from '@travel-booking/contract';

export type OutlineEvent =
  | { kind: 'leg' | 'arrival'; leg: OfferedLegDto }
  | { kind: 'checkIn' | 'checkOut'; time: string }
  | { kind: 'item'; item: OutlineItem };

export type ChosenLegs = Record<
  'outboundLeg' | 'returnLeg',
  OfferedLegDto | null | undefined
>;

interface PlacedEvent {
  day: number;
  /** Sorts as text within the day. */
  order: string;
  event: OutlineEvent;
}

export function includedLeg(
  product: ProductDto,
  direction: OfferedLegDto['direction'],
): OfferedLegDto | undefined {
  return product.legs.find(
    (leg) => leg.isDefault && leg.direction === direction,
  );
}

function legEvents(leg: OfferedLegDto): PlacedEvent[] {
  // A flight east can land at an earlier clock time than it left, so it is placed by its arrival.
  const order =
    leg.arrivalDayOffset <= 0 &&
    leg.arrivalTime < leg.departureTime &&
    leg.direction === 'outbound'
      ? ''
      : leg.departureTime;
  const leaving: PlacedEvent = {
    day: leg.day,
    order,
    event: { kind: 'leg', leg },
  };
  if (leg.arrivalDayOffset <= 0) return [leaving];
  return [
    leaving,
    {
      day: leg.day + leg.arrivalDayOffset,
      order: leg.arrivalTime,
      event: { kind: 'arrival', leg },
    },
  ];
}

function hotelEvents(
  product: ProductDto,
  outbound: OfferedLegDto | undefined,
): PlacedEvent[] {
  const { accommodation, checkInDay, nights } = product;
  if (!accommodation || nights === 0) return [];
  const { checkInTime, checkOutTime } = accommodation;
  const arrivesThatDay =
    outbound && outbound.day + outbound.arrivalDayOffset === checkInDay;
  const order =
    arrivesThatDay && outbound.arrivalTime > checkInTime
      ? outbound.arrivalTime
      : checkInTime;
  return [
    { day: checkInDay, order, event: { kind: 'checkIn', time: checkInTime } },
    {
      day: checkInDay + nights,
      order: '',
      event: { kind: 'checkOut', time: checkOutTime },
    },
  ];
}

/** Each day's events in order: the chosen or included legs, the hotel and the product's own outline. */
export function outlineDays(
  product: ProductDto,
  { outboundLeg, returnLeg }: ChosenLegs = {
    outboundLeg: includedLeg(product, 'outbound'),
    returnLeg: includedLeg(product, 'return'),
  },
): OutlineEvent[][] {
  const placed: PlacedEvent[] = [
    ...[outboundLeg, returnLeg].flatMap((leg) => (leg ? legEvents(leg) : [])),
    ...product.outline.map((item): PlacedEvent => ({
      day: item.day,
      order: item.time,
      event: { kind: 'item', item },
    })),
    ...hotelEvents(product, outboundLeg ?? undefined),
  ];
  const length = Math.max(
    lastTripDay(product, returnLeg),
    ...placed.map(({ day }) => day),
  );
  return Array.from({ length }, (_, index) =>
    placed
      .filter(({ day }) => day === index + 1)
      .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
      .map(({ event }) => event),
  );
}
