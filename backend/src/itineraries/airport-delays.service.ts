import { Injectable } from '@nestjs/common';
import {
  textRule,
  type AirportDelayDto,
  type AirportDelayListDto,
  type SaveAirportDelayDto,
  type SearchPageQueryDto,
  plainWidth,
} from '@travel-booking/contract';
import type { Actor } from '../common/access';
import { editConflict, invalidInput, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import {
  containsPattern,
  pageSize,
  readCursor,
  toPage,
} from '../common/paging';
import { Database } from '../database/database';
import { RealtimeService } from '../realtime/realtime.service';
import { AirportDelay } from './airport-delay.entity';
import { findAirport } from './airports';
import { IS_TOUCHED_BY_DELAY } from './itinerary-sql';

const TOUCHED_TRIPS = `select distinct booking.id as "bookingId", booking.user_id as "userId"
  from airport_delay delay
  join itinerary_item item on ${IS_TOUCHED_BY_DELAY}
  join booking on booking.id = item.booking_id and booking.status <> 'cancelled'
  where delay.id = $1`;

function toDto(delay: AirportDelay): AirportDelayDto {
  const { airportIata, status, delayMinutes } = delay;
  return { ...delay.staffFields(), airportIata, status, delayMinutes };
}

@Injectable()
export class AirportDelaysService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
  ) {}

  async list(query: SearchPageQueryDto): Promise<AirportDelayListDto> {
    const [after] = readCursor<[string]>(query, [textRule({ max: 3 })]) ?? [''];
    const delays = await this.db.em.find(
      AirportDelay,
      {
        airportIata: {
          $gt: after,
          $ilike: containsPattern(plainWidth(query.q ?? '')),
        },
      },
      { orderBy: { airportIata: 'asc' }, limit: pageSize(query) + 1 },
    );
    return toPage(delays.map(toDto), query, (last) => [last.airportIata]);
  }

  /** Saving an unchanged status renews it for another six hours. */
  async save(
    { airportIata, status, delayMinutes, version }: SaveAirportDelayDto,
    actor: Actor,
  ): Promise<AirportDelayDto> {
    if (!findAirport(airportIata)?.isInUs)
      throw invalidInput({ airportIata: 'not_us_airport' });
    const saved = await this.db.transaction(async (em) => {
      const existing = await em.findOne(AirportDelay, { airportIata });
      if (version !== undefined && version !== (existing?.version ?? 0))
        throw editConflict();
      const delay =
        existing ?? em.create(AirportDelay, { airportIata, status });
      delay.status = status;
      delay.delayMinutes = status === 'delayed' ? (delayMinutes ?? null) : null;
      delay.stamp(actor, this.clock.now());
      await this.tellOpenTrips(delay.id);
      return delay;
    });
    return toDto(saved);
  }

  remove(id: string): Promise<void> {
    return this.db.transaction(async (em) => {
      await this.tellOpenTrips(id);
      if (!(await em.nativeDelete(AirportDelay, id)))
        throw notFound('airport status');
    });
  }

  /** The events leave on commit. */
  private async tellOpenTrips(delayId: string): Promise<void> {
    const trips = await this.db.query<{ bookingId: string; userId: string }>(
      TOUCHED_TRIPS,
      [delayId],
    );
    for (const { userId, bookingId } of trips)
      await this.realtime.toUser(userId, 'itinerary.changed', { bookingId });
  }
}
