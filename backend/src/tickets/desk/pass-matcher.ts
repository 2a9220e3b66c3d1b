import { Injectable } from '@nestjs/common';
import {
  addDays,
  passDate,
  passSeat,
  todayInJapan,
  type BoardingPassLegDto,
  type OtherHolderDto,
  type PassCandidateDto,
  type PassFlight,
  type PassMatchListDto,
  type PassTraveller,
} from '@travel-booking/contract';
import { isoInstant } from '../../bookings/booking-sql';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../../database/json-sql';
import { invalidInput } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { Barcode } from '../barcodes/barcode.entity';
import { parseBoardingPass } from '../barcodes/boarding-pass';
import { findOtherHolders } from '../other-holders';
import {
  readStandingTickets,
  toStaffTicket,
  type StandingTicket,
} from '../standing-tickets';
import { DESK_LEG, PAID_LEGS } from './desk-sql';
import {
  rankCandidates,
  type BookedFlight,
  type Candidate,
} from './rank-candidates';

/** A pass names no year. It is taken for the one that puts it from a week ago to nearly a year ahead. */
const MIDDLE_OF_SEARCH_DAYS = 175;

const FLIGHT: SqlFields<PassFlight> = {
  ...columns(
    'item',
    'id',
    'kind',
    'startZone',
    'carrierCode',
    'serviceNumber',
    'airportIata',
    'arrivalIata',
  ),
  start: isoInstant('item.starts_at'),
};
const TRAVELLER: SqlFields<PassTraveller> = columns(
  'traveller',
  'id',
  'nameLatin',
);

// Two days each way cover every time zone, and a pass that is a day off.
const FLIGHTS_NEAR = `
  select sought.key, ${jsonObject(DESK_LEG)} as leg, ${jsonObject(FLIGHT)} as flight,
    (select ${jsonArray(jsonObject(TRAVELLER), 'traveller.position')} from traveller where booking_id = booking.id) as party
  from json_to_recordset($1) as sought (key text, origin text, destination text, day timestamptz), ${PAID_LEGS}
  where item.kind = 'flight' and item.starts_at between sought.day - interval '2 days' and sought.day + interval '3 days'
    and coalesce(item.airport_iata, sought.origin) = sought.origin
    and coalesce(item.arrival_iata, sought.destination) = sought.destination
  order by item.starts_at, booking.number`;

const keyOf = ({ from, to, dayOfYear }: BoardingPassLegDto): string =>
  `${from}${to}${dayOfYear}`;

function toDto(
  { leg, traveller, differences }: Candidate,
  payload: Buffer,
  standing: StandingTicket[],
  otherHolders: OtherHolderDto[],
): PassCandidateDto {
  const ticket = standing.find(
    ({ itineraryItemId, travellerId }) =>
      itineraryItemId === leg.itineraryItemId && travellerId === traveller.id,
  );
  return {
    ...leg,
    travellerId: traveller.id,
    travellerName: traveller.nameLatin,
    differences,
    otherHolders,
    ticket: ticket ? toStaffTicket(ticket) : null,
    isIssued: Boolean(
      ticket?.payload?.equals(payload) && ticket.barcodeWithheld.length === 0,
    ),
  };
}

/** Finds the bookings that boarding passes belong to, by name, flight and date. It changes nothing. */
@Injectable()
export class PassMatcher {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async match(barcodeIds: string[]): Promise<PassMatchListDto> {
    const barcodes = await this.db.em.find(Barcode, { id: barcodeIds });
    const passLegs = barcodeIds.flatMap((barcodeId, index) => {
      const payload = barcodes.find(({ id }) => id === barcodeId)?.payload;
      if (!payload)
        throw invalidInput({ [`barcodes.${index}.id`]: 'barcode_gone' });
      const pass = parseBoardingPass(payload);
      return (
        pass?.legs.map((leg) => ({
          barcodeId,
          payload,
          name: pass.name,
          leg,
        })) ?? []
      );
    });
    const flights = await this.flightsNear(passLegs.map(({ leg }) => leg));
    const ranked = passLegs.map(({ name, leg }) =>
      rankCandidates(
        name,
        leg,
        flights.filter(({ key }) => key === keyOf(leg)),
      ),
    );
    const standing = (
      await readStandingTickets(
        this.db,
        ranked.flat().map(({ leg }) => leg.bookingId),
      )
    ).flat();
    const candidates = ranked.flat();
    const holders = await findOtherHolders(
      this.db,
      passLegs.flatMap(({ leg: passLeg }, index) =>
        ranked[index].map(({ leg, traveller }) => ({
          itineraryItemId: leg.itineraryItemId,
          travellerId: traveller.id,
          seat: passSeat(passLeg),
          ticketNumber: passLeg.ticketNumber,
        })),
      ),
    );
    return {
      items: passLegs.map(({ payload, ...match }, index) => ({
        ...match,
        candidates: ranked[index].map((candidate) =>
          toDto(
            candidate,
            payload,
            standing,
            holders[candidates.indexOf(candidate)],
          ),
        ),
      })),
    };
  }

  private flightsNear(
    legs: BoardingPassLegDto[],
  ): Promise<(BookedFlight & { key: string })[]> {
    const middle = addDays(
      todayInJapan(this.clock.now()),
      MIDDLE_OF_SEARCH_DAYS,
    );
    const sought = [...new Map(legs.map((leg) => [keyOf(leg), leg]))].map(
      ([key, leg]) => ({
        key,
        origin: leg.from,
        destination: leg.to,
        day: `${passDate(leg, middle)}T00:00Z`,
      }),
    );
    return this.db.query(FLIGHTS_NEAR, [JSON.stringify(sought)]);
  }
}
