import { Migration } from '@mikro-orm/migrations';

const dateOfItem = (which: string): string =>
  `(select (item.starts_at at time zone item.start_zone)::date from itinerary_item item
    where item.booking_id = booking.id and ${which} order by position limit 1)`;

const followed = (leg: string, date: string): string =>
  `${leg} || jsonb_build_object('date', ${date}, 'day', ${date} - first_date + 1)`;

/** A live trip whose itinerary an agent has moved takes its dates from it. Its stock stays where it was sold. */
export class OneDate extends Migration {
  override up(): void {
    const [outbound, back] = ['outbound_leg', 'return_leg'].map(
      (leg) =>
        `coalesce(${dateOfItem(`leg_id = (${leg} ->> 'id')::uuid`)}, (${leg} ->> 'date')::date)`,
    );
    this.addSql(`update booking set departure_date = first_date,
        outbound_leg = ${followed('outbound_leg', 'outbound_date')},
        return_leg = ${followed('return_leg', 'return_date')},
        product = case when first_date = departure_date or stay_date is null then product
          else product || jsonb_build_object('checkInDay', greatest(1, stay_date - first_date + 1)) end
      from (
        select booking.id, ${dateOfItem('true')} as first_date, ${dateOfItem(`kind = 'stay'`)} as stay_date,
          ${outbound} as outbound_date, ${back} as return_date
        from booking join itinerary on itinerary.booking_id = booking.id
        where status in ('confirmed', 'in_travel') and itinerary.updated_by <> '') edited
      where edited.id = booking.id and first_date is not null`);
    this.addSql(`update itinerary_item set run_date = (leg ->> 'date')::date
      from booking, unnest(array[outbound_leg, return_leg]) leg
      where booking.id = booking_id and leg_id = (leg ->> 'id')::uuid and run_date <> (leg ->> 'date')::date`);
  }
}
