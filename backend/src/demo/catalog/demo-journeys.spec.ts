import {
  AGENCY_ZONE,
  fitOutline,
  FORMATS,
  journeyInstant,
  journeySteps,
  MINUTE_MS,
  missedOn,
  type Journey,
  type JourneyStep,
} from '@travel-booking/contract';
import { OFFERS, type Offer } from './facts/offers';
import { DESTINATIONS } from './facts/places';
import { ROOM_PLANS } from './facts/room-plans';
import { offeredLegs, outlineOf } from './outlines';
import { titleOf } from './product-copy';

const INN = { checkInTime: '15:00', checkOutTime: '10:00' };

/** Every pair of legs, with the usual return and one three days later. */
function journeysOf(offer: Offer): Journey<any>[] {
  const place: any = DESTINATIONS[offer.destination];
  const legs = offeredLegs(offer).map(({ input, direction, isDefault }) => ({
    ...input,
    direction,
    isDefault,
    day: direction === 'outbound' ? 1 : offer.nights + 1,
  }));
  const [outs, backs] = ['outbound', 'return'].map((way) =>
    legs.filter(({ direction }) => direction === way),
  );
  const base = {
    departureDate: '2027-03-05',
    timeZone: place.timeZone ?? outs[0]?.toZone ?? AGENCY_ZONE,
    product: { nights: offer.nights, checkInDay: 1 },
    outline: outlineOf(offer),
    includedLegs: legs.filter(({ isDefault }) => isDefault),
    returnDaysLater: 0,
  };
  if (legs.length === 0)
    return [{ ...base, outboundLeg: null, returnLeg: null }];
  const pairs = outs.flatMap((outboundLeg) =>
    backs.map((returnLeg) => ({ ...base, outboundLeg, returnLeg })),
  );
  const later = backs.map((leg) => ({
    ...pairs[0],
    returnLeg: { ...leg, day: leg.day + 3 },
    returnDaysLater: 3,
  }));
  return [...pairs, ...later];
}

const nameOf = (step: JourneyStep<any>): string =>
  step.kind === 'item' ? step.item.title : step.kind;

/** Judged from the steps alone, as someone who had to follow them would. */
function faultsOf(offer: Offer, journey: Journey<any>): string[] {
  const steps = journeySteps(journey, offer.house ? INN : null);
  const names = steps.map(nameOf);
  const startOf = (name: string) => steps[names.indexOf(name)]?.start;
  const faults: string[] = [];
  const need = (holds: boolean, fault: string) => holds || faults.push(fault);

  if (journey.outboundLeg)
    need(names[0] === 'leg' && names.at(-1) === 'leg', 'outside the legs');
  for (const [index, step] of steps.slice(1).entries()) {
    const { start, end, kind } = steps[index];
    const gap = step.start - (end ?? start);
    need(gap >= 0, `${nameOf(step)} overlaps ${names[index]}`);
    const leg: any = [step, steps[index]].find((one) => one.kind === 'leg');
    if (leg) need(gap >= 30 * MINUTE_MS, `no time beside ${kind}`);
    if (step.kind === 'leg' && step.leg.mode === 'flight')
      need(gap >= 120 * MINUTE_MS, 'no time to reach the airport');
  }
  for (const [first, second] of [
    ['Coach to your hotel', 'checkIn'],
    ['Pick up your car', 'checkIn'],
    ['checkIn', 'Kaiseki dinner at the inn'],
    ['checkIn', 'checkOut'],
    ['checkOut', 'Coach to the airport'],
    ['checkOut', 'Return your car'],
  ])
    need(!(startOf(first) > startOf(second)), `${second} before ${first}`);
  need(!(startOf('checkIn') < journeyInstant(journey, 1, '15:00')), 'early');
  const lastDay = offer.nights + 1;
  need(
    !(startOf('checkOut') > journeyInstant(journey, lastDay, '10:00')),
    'late',
  );

  const said = missedOn(journey).map(({ title }) => title);
  for (const { title } of journey.outline)
    need(names.includes(title) !== said.includes(title), `${title} is untold`);
  const plans = offer.house ? ROOM_PLANS[offer.house.kind] : [];
  if (plans.some(({ meals }) => meals === 'half_board')) {
    const lost = missedOn(journey, 'half_board').map(({ kind }) => kind);
    const isLate = startOf('checkIn') > journeyInstant(journey, 1, '19:00');
    const isEarly =
      startOf('checkOut') < journeyInstant(journey, lastDay, '07:30');
    need(lost.includes('dinner') === isLate, 'dinner is untold');
    need(lost.includes('breakfast') === isEarly, 'breakfast is untold');
  }
  return faults;
}

test('every demo product can be followed with every choice, and says what it misses', () => {
  let [tried, missing] = [0, 0];
  const faults = OFFERS.flatMap((offer) =>
    journeysOf(offer).flatMap((journey) => {
      tried++;
      if (fitOutline(journey).missed.length > 0) missing++;
      const legs = `${journey.outboundLeg?.departureTime}/${journey.returnLeg?.departureTime}`;
      return faultsOf(offer, journey).map(
        (fault) => `${titleOf(offer)[0]} ${legs}: ${fault}`,
      );
    }),
  );
  expect(faults.slice(0, 20)).toEqual([]);
  expect(tried).toBeGreaterThan(10_000);
  expect(missing).toBeGreaterThan(1000);
});

test('the included legs miss nothing', () => {
  for (const offer of OFFERS) {
    const included = journeysOf(offer).find(
      ({ outboundLeg, returnLeg }) =>
        !outboundLeg || (outboundLeg.isDefault && returnLeg.isDefault),
    )!;
    const meals = offer.house && ROOM_PLANS[offer.house.kind][0].meals;
    expect([titleOf(offer)[0], missedOn(included, meals)]).toEqual([
      titleOf(offer)[0],
      [],
    ]);
  }
});

test('Paris checks in after its coach, and reaching Kanazawa at 18:56 costs the dinner', () => {
  const paris = OFFERS.find(
    ({ destination, type }) =>
      destination === 'paris' && type === 'escorted_tour',
  )!;
  const [journey] = journeysOf(paris);
  expect(
    journeySteps(journey, INN)
      .slice(1, 3)
      .map(
        (step) =>
          `${FORMATS.en.time(step.start, 'Europe/Paris')} ${nameOf(step)}`,
      ),
  ).toEqual(['18:20 Coach to your hotel', '19:05 checkIn']);

  const kanazawa = OFFERS.find(
    ({ destination, type, house }) =>
      destination === 'kanazawa' &&
      type === 'stay_rail' &&
      house?.kind === 'ryokan',
  )!;
  const late = journeysOf(kanazawa).find(
    ({ outboundLeg, returnLeg }) =>
      outboundLeg.arrivalTime === '18:56' && returnLeg.isDefault,
  )!;
  expect(missedOn(late, 'half_board')).toEqual([
    { kind: 'dinner', date: '2027-03-05', title: 'Dinner', titleJa: '夕食' },
  ]);
});

test('a flight to Osaka can come home from either of its airports', () => {
  const osaka = OFFERS.find(
    ({ destination, route }) =>
      destination === 'osaka' && route?.to.airport === 'ITM',
  )!;
  const waysHome = offeredLegs(osaka)
    .filter(({ direction }) => direction === 'return')
    .map(({ input }) => `${input.fromAirport}-${input.toAirport}`);
  expect(new Set(waysHome)).toEqual(new Set(['ITM-HND', 'KIX-HND']));
});
