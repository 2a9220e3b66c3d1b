import { Migration } from '@mikro-orm/migrations';

/** How many of `people` the room at `place` gets when they are dealt out in turn. */
function dealt(people: string): string {
  return `ceil((${people} - place)::numeric / room_count)::int`;
}

function withDate(leg: string): string {
  return `${leg} || jsonb_build_object('date', departure_date + (${leg} ->> 'day')::int - 1)`;
}

export class BookingParts extends Migration {
  override up(): void {
    this.addSql('set constraints all immediate');
    this.addSql(
      `alter table "booking" add column "infants" int, add column "rooms" jsonb, add column "hold_id" uuid, add column "hold_slot" int null, add column "return_days_later" int, add column "arrival_time" text null, add column "change_fees_yen" int not null default 0, add column "open_change" jsonb null, add column "change_expires_at" timestamptz null, add column "history" jsonb, add column "request_fingerprint" text null, add column "first_try_id" uuid null`,
    );
    this.addSql(
      `alter table "traveller" add column "kind" text, add column "room" int, add column "price_differences" jsonb`,
    );
    this.addSql(
      `alter table "itinerary_item" add column "leg_id" uuid null, add column "run_date" date null`,
    );
    this.addSql(
      `create index itinerary_item_run on itinerary_item (leg_id, run_date) where leg_id is not null`,
    );
    this.fillBookings();
    this.fillTravellers();
    this.tieItemsToRuns();
    this.claimIncludedChoices();
    this.recount('leg_allotment', 'leg_id', 'leg');
    this.recount('room_allotment', 'room_plan_id', 'room');
    this.tidyTables();
  }

  /** A party had the fewest rooms, all at the booking's two prices. */
  private fillBookings(): void {
    this
      .addSql(`update booking set infants = 0, return_days_later = 0, history = '[]', hold_id = id,
      hold_slot = (select slot from seat_hold where seat_hold.id = booking.id),
      first_try_id = substring(request_key from '^again:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$')::uuid,
      outbound_leg = ${withDate('outbound_leg')}, return_leg = ${withDate('return_leg')},
      room_plan = room_plan || '{"amountsByGuests": []}',
      product = product || (
        select jsonb_build_object('accommodationName', min(name), 'accommodationNameJa', min(name_ja), 'paidOnSpot', null, 'paidOnSpotJa', null,
          'infantAgeLimit', 0, 'infantsPerAdult', 0, 'ticketDelivery', 'app', 'ticketDaysBefore', null)
        from accommodation where accommodation.id = (booking.product ->> 'accommodationId')::uuid),
      rooms = (
        select jsonb_agg(jsonb_build_object('adults', grown, 'children', guests - grown, 'infants', 0,
          'pricePerAdult', price_per_adult, 'pricePerChild', price_per_child, 'adjustmentYen', 0,
          'totalYen', grown * price_per_adult + (guests - grown) * price_per_child) order by place)
        from (select coalesce(ceil((adults + children) / (room_plan ->> 'sleeps')::numeric)::int, 1) as room_count) counted,
          generate_series(0, room_count - 1) place,
          lateral (select ${dealt('adults')} as grown, ${dealt('adults + children')} as guests) room)`);
  }

  /** Adults and children could be listed in any order, so the children are the last of those under 12. */
  private fillTravellers(): void {
    this.addSql(`with judged as (
        select traveller.id, booking_id, position, jsonb_array_length(rooms) as room_count,
          children >= row_number() over (partition by booking_id
            order by age(departure_date, birth_date) < interval '12 years' desc, position desc) as is_child
        from traveller join booking on booking.id = booking_id
      ), placed as (
        select id, is_child, (row_number() over (partition by booking_id order by is_child, position) - 1) % room_count as room from judged
      )
      update traveller set kind = case when is_child then 'child' else 'adult' end, room = placed.room, price_differences = '{}'
      from placed where placed.id = traveller.id`);
  }

  /** An agent may have edited the item, so the one most like the leg stands for it. */
  private tieItemsToRuns(): void {
    this
      .addSql(`update itinerary_item set leg_id = (leg ->> 'id')::uuid, run_date = (leg ->> 'date')::date
      from (
        select distinct on (booking.id, leg ->> 'direction') item.id, leg
        from booking cross join unnest(array[outbound_leg, return_leg]) leg
          join itinerary_item item on item.booking_id = booking.id and item.kind = leg ->> 'mode'
        where item.service_number = leg ->> 'serviceNumber' or (item.from_name, item.to_name) = (leg ->> 'fromName', leg ->> 'toName')
        order by booking.id, leg ->> 'direction', item.service_number is distinct from leg ->> 'serviceNumber', item.position) tied
      where tied.id = itinerary_item.id`);
  }

  private claimIncludedChoices(): void {
    this.addSql(`delete from seat_hold where state = 'released'`);
    this.addSql(`update seat_hold set claims = (
        select coalesce(jsonb_agg(claim), '[]') from (
          select 'leg' as kind, leg ->> 'id' as id, (leg ->> 'date')::date as date, seats as quantity
          from unnest(array[outbound_leg, return_leg]) leg where leg is not null
          union all
          select 'room', room_plan ->> 'id', departure_date + (product ->> 'checkInDay')::int + night - 2, jsonb_array_length(rooms)
          from generate_series(1, (product ->> 'nights')::int) night where room_plan is not null) claim)
      from booking where booking.id = seat_hold.id`);
  }

  /** A block grows by what it had not counted, so that what is left of it stays the same. */
  private recount(table: string, owner: string, kind: string): void {
    this.addSql(`insert into ${table} as counter (${owner}, date, held, sold)
      select claim.id, claim.date, sum(quantity * (state = 'held')::int), sum(quantity * (state = 'sold')::int)
      from seat_hold, jsonb_to_recordset(claims) as claim (kind text, id uuid, date date, quantity int)
      where kind = '${kind}' group by claim.id, claim.date
      on conflict (${owner}, date) do update set held = excluded.held, sold = excluded.sold,
        total = counter.total + excluded.held + excluded.sold - counter.held - counter.sold`);
  }

  private tidyTables(): void {
    const required = {
      booking: ['infants', 'rooms', 'hold_id', 'return_days_later', 'history'],
      traveller: ['kind', 'room', 'price_differences'],
    };
    for (const [table, columns] of Object.entries(required))
      this.addSql(
        `alter table "${table}" ${columns.map((column) => `alter column "${column}" set not null`).join(', ')}`,
      );
    this.addSql(
      `alter table "booking" drop constraint "booking_departure_id_foreign"`,
    );
    this.addSql(
      `alter table "booking" drop constraint "booking_product_id_foreign"`,
    );
    this.addSql(`drop index "seat_hold_expiry"`);
    this.addSql(`drop index "seat_hold_slot"`);
    this.addSql(`alter table "seat_hold" drop constraint seat_hold_slot_range`);
    this.addSql(
      `alter table "seat_hold" drop column "holder_id", drop column "slot", drop column "expires_at"`,
    );
    this.addSql(`alter table "booking" drop constraint booking_total`);
    this.addSql(
      `alter table "booking" drop column "price_per_adult", drop column "price_per_child"`,
    );
    this.addSql(
      `create index booking_return_run on booking ((return_leg ->> 'id'), (return_leg ->> 'date')) where status <> 'cancelled'`,
    );
    this.addSql(
      `create index booking_outbound_run on booking ((outbound_leg ->> 'id'), (outbound_leg ->> 'date')) where status <> 'cancelled'`,
    );
    this.addSql(
      `create index booking_unpaid on booking (user_id, created_at) where confirmed_at is null`,
    );
    this.addSql(
      `create index booking_change_expiry on booking (change_expires_at) where change_expires_at is not null`,
    );
    this.addSql(
      `create index booking_hold_expiry on booking (hold_expires_at) where status = 'held'`,
    );
    this.addSql(
      `create unique index booking_held_again on booking (first_try_id) where first_try_id is not null and status <> 'cancelled'`,
    );
    this.addSql(
      `create unique index booking_hold_slot on booking (user_id, hold_slot) where status = 'held'`,
    );
    this.addSql(`alter table "traveller" drop constraint "traveller_position"`);
    this.addSql(
      `create index "traveller_booking_id_index" on "traveller" ("booking_id")`,
    );
    this.addSql(`drop index "payment_one_accepted"`);
    this.addSql(`alter table "payment" add column "change_id" uuid null`);
    this.addSql(
      `alter table "refund" drop constraint "refund_payment_id_unique"`,
    );
    this.addSql(
      `create index "refund_payment_id_index" on "refund" ("payment_id")`,
    );
  }
}
