import { Injectable } from '@nestjs/common';
import {
  dateRule,
  idRule,
  type CreateCouponDto,
  type SearchPageQueryDto,
  type StaffCouponDto,
  type StaffCouponPageDto,
  type UpdateCouponDto,
} from '@travel-booking/contract';
import { Destination } from '../catalog/entities';
import type { Actor } from '../common/access';
import { invalidInput, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import {
  containsPattern,
  pageSize,
  readCursor,
  toPage,
} from '../common/paging';
import { Database } from '../database/database';
import { Coupon } from './coupon.entity';
import { COUPON_COLUMNS } from './coupons.service';

type CouponRow = Omit<StaffCouponDto, 'updatedAt'> & { updatedAt: Date };

const SELECT_COUPONS = `select ${COUPON_COLUMNS}, d.name as "destinationName", d.name_ja as "destinationNameJa",
    c.version, c.updated_by as "updatedBy", c.updated_at as "updatedAt"
  from coupon c join destination d on d.id = c.destination_id`;

function toStaffCouponDto(row: CouponRow): StaffCouponDto {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

@Injectable()
export class StaffCouponsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Last to end first, which leaves the expired ones at the bottom. */
  async list(query: SearchPageQueryDto): Promise<StaffCouponPageDto> {
    const [validTo, id] = readCursor<[string, string]>(query, [
      dateRule,
      idRule,
    ]) ?? ['infinity', null];
    const rows = await this.db.query<CouponRow>(
      `${SELECT_COUPONS}
       where (c.valid_to, c.id) < ($1, $2)
         and ($3::text is null or concat_ws(' ', c.title, c.title_ja, c.code, d.name, d.name_ja) ilike $3)
       order by c.valid_to desc, c.id desc limit $4`,
      [validTo, id, query.q && containsPattern(query.q), pageSize(query) + 1],
    );
    return toPage(rows.map(toStaffCouponDto), query, (last) => [
      last.validTo,
      last.id,
    ]);
  }

  async get(id: string): Promise<StaffCouponDto> {
    const row = await this.db.queryOne<CouponRow>(
      `${SELECT_COUPONS} where c.id = $1`,
      [id],
    );
    if (!row) throw notFound('coupon');
    return toStaffCouponDto(row);
  }

  create(actor: Actor, fields: CreateCouponDto): Promise<StaffCouponDto> {
    return this.db.transaction(async (em) => {
      await this.check(fields);
      const coupon = em.create(Coupon, { ...fields });
      coupon.stamp(actor, this.clock.now());
      return this.get(coupon.id);
    });
  }

  update(
    actor: Actor,
    id: string,
    { version, ...fields }: UpdateCouponDto,
  ): Promise<StaffCouponDto> {
    return this.db.transaction(async (em) => {
      const coupon = await em.findOne(Coupon, id);
      if (!coupon) throw notFound('coupon');
      await this.check(fields);
      coupon.stamp(actor, this.clock.now(), version);
      em.assign(coupon, fields, { ignoreUndefined: true });
      return this.get(id);
    });
  }

  async remove(id: string): Promise<void> {
    if (!(await this.db.em.nativeDelete(Coupon, id))) throw notFound('coupon');
  }

  private async check({
    destinationId,
    validFrom,
    validTo,
  }: CreateCouponDto): Promise<void> {
    if (validTo < validFrom) throw invalidInput({ validTo: 'coupon_period' });
    if (!(await this.db.em.count(Destination, destinationId)))
      throw invalidInput({ destinationId: 'choice' });
  }
}
