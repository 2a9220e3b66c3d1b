import {
  daysBetween,
  dateInZone,
  FORMATS,
  type Journey,
  journeySteps,
  lastTripDay,
  type OfferedLegDto,
  type OutlineItem,
  type ProductDto,
} from '@travel-booking/contract';

export type OutlineEvent =
  | { kind: 'leg' | 'arrival'; leg: OfferedLegDto }
  | { kind: 'checkIn' | 'checkOut'; time: string }
  | { kind: 'item'; item: OutlineItem; time: string };

type ProductJourney = Journey<OfferedLegDto>;
export type ChosenLegs = Pick<ProductJourney, 'outboundLeg' | 'returnLeg'>;

export function includedLeg(
  product: ProductDto,
  direction: OfferedLegDto['direction'],
): OfferedLegDto | undefined {
  return product.legs.find(
    (leg) => leg.isDefault && leg.direction === direction,
  );
}

/** With the chosen legs, or else the included ones. */
export function journeyOf(
  product: ProductDto,
  departureDate: string,
  { outboundLeg, returnLeg }: ChosenLegs = {
    outboundLeg: includedLeg(product, 'outbound') ?? null,
    returnLeg: includedLeg(product, 'return') ?? null,
  },
): ProductJourney {
  const usual = product.legs.find(
    ({ id, direction }) => direction === 'return' && id === returnLeg?.id,
  );
  return {
    departureDate,
    timeZone: product.destination.timeZone,
    product,
    outline: product.outline,
    includedLegs: product.legs.filter(({ isDefault }) => isDefault),
    outboundLeg,
    returnLeg,
    returnDaysLater: returnLeg && usual ? returnLeg.day - usual.day : 0,
  };
}

/** The journey's steps by day, with an overnight leg's arrival on a day of its own. */
export function outlineDays(
  product: ProductDto,
  journey: ProductJourney,
): OutlineEvent[][] {
  const { departureDate, timeZone, returnLeg } = journey;
  const days = Array.from(
    { length: lastTripDay(product, returnLeg) },
    (): OutlineEvent[] => [],
  );
  const add = (day: number, event: OutlineEvent): void => {
    while (days.length < day) days.push([]);
    days[Math.max(day, 1) - 1].push(event);
  };
  for (const step of journeySteps(journey, product.accommodation)) {
    if (step.kind === 'leg') {
      const { leg } = step;
      add(leg.day, { kind: 'leg', leg });
      if (leg.arrivalDayOffset > 0)
        add(leg.day + leg.arrivalDayOffset, { kind: 'arrival', leg });
      continue;
    }
    const date = dateInZone(new Date(step.start), timeZone);
    const time = FORMATS.en.time(step.start, timeZone);
    add(daysBetween(departureDate, date) + 1, { ...step, time });
  }
  return days;
}
