import { Injectable } from '@nestjs/common';
import {
  dateRule,
  idRule,
  type CreateCouponDto,
  type FieldProblems,
  type SearchPageQueryDto,
  type StaffCouponDto,
  type StaffCouponPageDto,
} from '@travel-booking/contract';
import { Destination } from '../catalog/entities';
import { SqlValues } from '../database/sql-values';
import { StaffRecords } from '../catalog/staff/staff-records';
import { holdsEveryWord, textOf } from '../database/word-search';
import { pageSize, readCursor, toPage } from '../common/paging';
import { Coupon } from './coupon.entity';
import { COUPON_COLUMNS } from './coupons.service';

type CouponRow = Omit<StaffCouponDto, 'updatedAt'> & { updatedAt: Date };

const SELECT_COUPONS = `select ${COUPON_COLUMNS}, d.name as "destinationName", d.name_ja as "destinationNameJa",
    c.version, c.updated_by as "updatedBy", c.updated_at as "updatedAt"
  from coupon c join destination d on d.id = c.destination_id`;

const SEARCHED = textOf(
  'c.title',
  'c.title_ja',
  'c.code',
  'c.conditions',
  'c.conditions_ja',
  'd.name',
  'd.name_ja',
);

function toStaffCouponDto(row: CouponRow): StaffCouponDto {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

@Injectable()
export class StaffCouponsService extends StaffRecords<
  Coupon,
  CreateCouponDto,
  StaffCouponDto
> {
  protected readonly entity = Coupon;
  protected readonly what = 'coupon';

  /** Last to end first, which leaves the expired ones at the bottom. */
  async list(query: SearchPageQueryDto): Promise<StaffCouponPageDto> {
    const [validTo, id] = readCursor<[string, string]>(query, [
      dateRule,
      idRule,
    ]) ?? ['infinity', null];
    const values = new SqlValues();
    const conditions = [
      `(c.valid_to, c.id) < (${values.add(validTo, 'date')}, ${values.add(id, 'uuid')})`,
      ...holdsEveryWord(SEARCHED, query.q ?? '', values),
    ];
    const rows = await this.db.query<CouponRow>(
      ...values.statement(`${SELECT_COUPONS} where ${conditions.join(' and ')}
        order by c.valid_to desc, c.id desc limit ${values.add(pageSize(query) + 1, 'int')}`),
    );
    return toPage(rows.map(toStaffCouponDto), query, (last) => [
      last.validTo,
      last.id,
    ]);
  }

  protected async present(coupons: Coupon[]): Promise<StaffCouponDto[]> {
    const rows = await this.db.query<CouponRow>(
      `${SELECT_COUPONS} where c.id = any($1::uuid[])`,
      [coupons.map(({ id }) => id)],
    );
    return rows.map(toStaffCouponDto);
  }

  protected override async problemsOf({
    destinationId,
    validFrom,
    validTo,
  }: CreateCouponDto): Promise<FieldProblems> {
    if (validTo < validFrom) return { validTo: 'coupon_period' };
    return (await this.db.em.count(Destination, { id: destinationId }))
      ? {}
      : { destinationId: 'choice' };
  }

  /** A Japanese text that is left out stays as it is. */
  protected override columnsOf(input: CreateCouponDto): object {
    return Object.fromEntries(
      Object.entries(input).filter(([, value]) => value !== undefined),
    );
  }
}
