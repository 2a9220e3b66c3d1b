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
import { AirportDelay } from './airport-delay.entity';
import { findAirport } from './airports';

function toDto(delay: AirportDelay): AirportDelayDto {
  const { airportIata, status, delayMinutes } = delay;
  return { ...delay.staffFields(), airportIata, status, delayMinutes };
}

@Injectable()
export class AirportDelaysService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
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
      return delay;
    });
    return toDto(saved);
  }

  async remove(id: string): Promise<void> {
    if (!(await this.db.em.nativeDelete(AirportDelay, id)))
      throw notFound('airport status');
  }
}
