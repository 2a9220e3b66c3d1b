import { Injectable } from '@nestjs/common';
import { localized, type AccommodationDto } from '@travel-booking/contract';
import { Booking } from '../bookings/booking.entity';
import { StaffAccommodationsService } from '../catalog/staff/staff-accommodations.service';
import type { Actor } from '../common/access';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { PlanFollower } from './follow-plans';
import { ItineraryRows } from './itinerary-rows';
import { TripAnnouncer, type TripNews } from './trip-announcer';

/** A title that an agent has already given the longer new name is left alone. */
function renamed(title: string, from: string, to: string): string {
  return `case when strpos(${to}, ${from}) > 0 and strpos(${title}, ${to}) > 0 then ${title}
    else replace(${title}, ${from}, ${to}) end`;
}

const RENAME = `with renamed as (
    update itinerary_item set title = ${renamed('title', '$2', '$3')}, title_ja = ${renamed('title_ja', '$4', '$5')}
    where accommodation_id = $1 returning booking_id
  )
  update itinerary set version = version + 1 where booking_id in (select booking_id from renamed)`;

const STAYING = `where status in ('confirmed', 'in_travel')
  and id in (select booking_id from itinerary_item where accommodation_id = $1) order by id for no key update`;

const NEW_HOURS: TripNews = {
  kind: 'itinerary_changed',
  text: {
    en: (trip) => ({
      title: 'Your check-in or check-out time has changed',
      body: `The inn or hotel of ${trip} has new hours. Open the trip to see them.`,
    }),
    ja: (trip) => ({
      title: 'チェックイン・チェックアウト時刻が変わりました',
      body: `${trip}のご宿泊先の時刻が変更されました。アプリで旅程をご確認ください。`,
    }),
  },
};

/** A trip's card shows the inn as it is now, so its itinerary follows an edit in the same transaction. */
@Injectable()
export class InnEdits {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly rows: ItineraryRows,
    private readonly announcer: TripAnnouncer,
    accommodations: StaffAccommodationsService,
  ) {
    accommodations.onEdit((before, after, actor) =>
      this.follow(before, after, actor),
    );
  }

  private async follow(
    before: AccommodationDto,
    after: AccommodationDto,
    actor: Actor,
  ): Promise<void> {
    const [was, is] = [before, after].map((inn) =>
      localized(inn, 'name', 'ja'),
    );
    const { checkInTime, checkOutTime } = before;
    const isRenamed = before.name !== after.name || was !== is;
    const isRetimed =
      checkInTime !== after.checkInTime || checkOutTime !== after.checkOutTime;
    if (!isRenamed && !isRetimed) return;
    const bookings = await readRows(this.db, Booking, STAYING, [after.id]);
    if (isRenamed)
      await this.db.query(RENAME, [after.id, before.name, after.name, was, is]);
    if (isRetimed)
      await this.retime(
        bookings.filter(({ product }) => product.accommodationId === after.id),
        { ...after, checkInTime, checkOutTime },
        after,
        actor,
      );
  }

  private async retime(
    bookings: Booking[],
    before: AccommodationDto,
    after: AccommodationDto,
    actor: Actor,
  ): Promise<void> {
    const items = await this.rows.readItems(bookings.map(({ id }) => id));
    const follower = new PlanFollower();
    const rewrites = bookings.map((booking) => {
      const existing = items.get(booking.id)!;
      const drafts = follower.follow(
        existing,
        [booking, before],
        [booking, after],
      );
      return { bookingId: booking.id, existing, drafts };
    });
    const changed = new Set(await this.rows.writeItems(rewrites));
    await this.rows.stamp([...changed], actor, this.clock.now());
    await this.announcer.announceAll(
      bookings
        .filter(({ id }) => changed.has(id))
        .map((booking) => ({ booking, news: NEW_HOURS })),
    );
  }
}
