import { Injectable } from '@nestjs/common';
import {
  addDays,
  couponState,
  todayInJapan,
  type CouponDto,
} from '@travel-booking/contract';
import { Clock } from '../common/clock';
import { Database } from '../database/database';

/** A `CouponDto`, from `coupon c` and its `destination d`. */
export const COUPON_COLUMNS = `c.id, c.destination_id as "destinationId", c.title, c.title_ja as "titleJa", c.code,
  c.conditions, c.conditions_ja as "conditionsJa", c.valid_from as "validFrom", c.valid_to as "validTo",
  d.time_zone as "timeZone"`;

@Injectable()
export class CouponsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * The unexpired coupons of each destination and of the regions around it, soonest to end first.
   * Those yet to start are included, for a phone that will be offline when they do.
   */
  async forDestinations(
    destinationIds: string[],
  ): Promise<Map<string, CouponDto[]>> {
    const now = this.clock.now();
    const rows = await this.db.query<CouponDto & { askedId: string }>(
      `with recursive around (asked_id, id) as (
         select id, id from unnest($1::uuid[]) asked (id)
         union
         select around.asked_id, d.parent_id from around join destination d using (id) where d.parent_id is not null
       )
       select around.asked_id as "askedId", ${COUPON_COLUMNS}
       from around join destination d using (id) join coupon c on c.destination_id = d.id
       where c.valid_to >= $2 order by c.valid_to, c.id`,
      // No place on earth is more than a day behind Japan.
      [destinationIds, addDays(todayInJapan(now), -1)],
    );
    const coupons = new Map(
      destinationIds.map((id): [string, CouponDto[]] => [id, []]),
    );
    for (const { askedId, ...coupon } of rows) {
      if (couponState(coupon, now) !== 'expired')
        coupons.get(askedId)?.push(coupon);
    }
    return coupons;
  }
}
