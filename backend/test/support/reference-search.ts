import {
  addDays,
  DAY_PART_HOURS,
  instantInZone,
  weekdayOf,
  type DatedTripFilterDto,
  type LegDirection,
} from '@travel-booking/contract';
import type { Allotment, Departure, Product } from '../../src/catalog/entities';
import type { RandomCatalog } from './random-catalog';

// Search as the manual describes it, by trying every combination. It shares no rule with the server.

export type Query = DatedTripFilterDto & { adults: number; children: number };

export interface ReferenceTrip {
  product: Product;
  departure: Departure;
  totalYen: number;
  ids: (string | undefined)[];
  includedChoices: number;
}

const left = (row?: Allotment) =>
  (row?.total ?? 0) - (row?.held ?? 0) - (row?.sold ?? 0);

export function referenceSearch(
  catalog: RandomCatalog,
  firstDateOnSale: string,
  query: Query,
) {
  const { adults, children, infants = 0, returnDaysLater = 0 } = query;
  const byId = <Row extends { id: string }>(rows: Row[], id: string | null) =>
    rows.find((row) => row.id === id);
  const isWithin = (id: string | null): boolean =>
    id !== null &&
    (id === query.destinationId ||
      isWithin(byId(catalog.places, id)!.parentId));

  function matches(product: Product) {
    const inn = byId(catalog.inns, product.accommodationId);
    return (
      product.published &&
      product.market === (query.market ?? product.market) &&
      product.type === (query.type ?? product.type) &&
      product.nights === (query.nights ?? product.nights) &&
      (!query.destinationId || isWithin(product.destinationId)) &&
      (!query.departureAreaId ||
        [null, query.departureAreaId].includes(product.departureAreaId)) &&
      (query.facilities ?? []).every((facility) =>
        inn?.facilities.includes(facility),
      ) &&
      (!query.inn || inn?.name.toLowerCase().includes(query.inn)) &&
      infants <= adults * product.infantsPerAdult &&
      returnDaysLater <= product.returnWithinDays
    );
  }

  function rides(departure: Departure, direction: LegDirection) {
    const parts =
      direction === 'outbound' ? query.timeOfDay : query.returnTimeOfDay;
    const links = catalog.legLinks.filter(
      (link) =>
        link.productId === departure.productId && link.direction === direction,
    );
    if (links.length === 0 && !parts) return [undefined];
    return links.flatMap((link) => {
      const leg = byId(catalog.legs, link.legId)!;
      const date = addDays(
        departure.date,
        link.day - 1 + (direction === 'return' ? returnDaysLater : 0),
      );
      const onDate = (row: { legId: string; date: string }) =>
        row.legId === leg.id && row.date === date;
      const run = catalog.runs.find(onDate);
      const leaves = run?.departureTime ?? leg.departureTime;
      const isOpen =
        date >= (leg.firstDate ?? date) &&
        date <= (leg.lastDate ?? date) &&
        leg.weekdays.includes(weekdayOf(date)) &&
        !run?.cancelled &&
        !run?.stopped &&
        (!leg.hasAllotment ||
          left(catalog.seats.find(onDate)) >= adults + children) &&
        (!parts ||
          parts.some(
            (part) =>
              leaves >= DAY_PART_HOURS[part].from &&
              leaves < DAY_PART_HOURS[part].until,
          ));
      if (!isOpen) return [];
      return {
        id: leg.id,
        isDefault: link.isDefault,
        yen: adults * link.extraPerAdult + children * link.extraPerChild,
        start: instantInZone(date, leaves, leg.fromZone),
        end: instantInZone(
          addDays(date, run?.arrivalDayOffset ?? leg.arrivalDayOffset),
          run?.arrivalTime ?? leg.arrivalTime,
          leg.toZone,
        ),
      };
    });
  }

  function stays(product: Product, departure: Departure) {
    const links = catalog.planLinks.filter(
      (link) => link.productId === product.id,
    );
    if (links.length === 0 && !query.meals)
      return [
        {
          id: undefined,
          isDefault: true,
          yen:
            adults * departure.pricePerAdult +
            children * departure.pricePerChild,
        },
      ];
    const nights = Array.from({ length: product.nights }, (_, night) =>
      addDays(departure.date, night),
    );
    return links.flatMap((link) => {
      const plan = byId(catalog.plans, link.roomPlanId)!;
      const rooms = Array.from(
        { length: query.rooms ?? Math.ceil((adults + children) / plan.sleeps) },
        (): boolean[] => [],
      );
      for (let person = 0; person < adults + children; person++)
        rooms[person % rooms.length].push(person < adults);
      const roomsOn = (date: string) =>
        left(
          catalog.rooms.find(
            (row) =>
              row.roomPlanId === (plan.sameRoomAsId ?? plan.id) &&
              row.date === date,
          ),
        );
      const isOpen =
        (!query.meals || query.meals.includes(plan.meals)) &&
        rooms.every((room) => room.length > 0 && room.length <= plan.sleeps) &&
        !catalog.stoppedNights.some(
          (stop) =>
            stop.accommodationId === plan.accommodationId &&
            nights.includes(stop.date),
        ) &&
        (!plan.hasAllotment ||
          nights.every((date) => roomsOn(date) >= rooms.length));
      if (!isOpen) return [];
      const prices = rooms.flatMap((room) => {
        const amount = link.amountsByGuests.find(
          ({ guests }) => guests === room.length,
        );
        return room.map((isAdult) =>
          isAdult
            ? Math.max(0, departure.pricePerAdult + (amount?.perAdult ?? 0)) +
              link.extraPerAdult
            : Math.max(0, departure.pricePerChild + (amount?.perChild ?? 0)) +
              link.extraPerChild,
        );
      });
      return {
        id: plan.id as string | undefined,
        isDefault: link.isDefault,
        yen: prices.reduce((sum, yen) => sum + yen),
      };
    });
  }

  const departures = catalog.departures.filter(
    ({ productId, date }) =>
      matches(byId(catalog.products, productId)!) &&
      date >= firstDateOnSale &&
      date >= (query.dateFrom ?? date) &&
      date <= (query.dateTo ?? date),
  );
  const trips: ReferenceTrip[] = [];
  for (const departure of departures) {
    const product = byId(catalog.products, departure.productId)!;
    if (
      departure.stopped ||
      departure.seatsTotal - departure.seatsHeld - departure.seatsSold <
        adults + children
    )
      continue;
    const [outs, backs] = [
      rides(departure, 'outbound'),
      rides(departure, 'return'),
    ];
    for (const stay of stays(product, departure))
      for (const out of outs)
        for (const back of backs) {
          const choices = [out, back, stay];
          const totalYen = choices.reduce(
            (sum, choice) => sum + (choice?.yen ?? 0),
            0,
          );
          if (
            (out && back && back.start <= out.end) ||
            totalYen > (query.maxTotalYen ?? Infinity)
          )
            continue;
          trips.push({
            product,
            departure,
            totalYen,
            ids: choices.map((choice) => choice?.id),
            includedChoices: choices.filter(
              (choice) => choice?.isDefault ?? true,
            ).length,
          });
        }
  }
  return { departures, trips };
}
