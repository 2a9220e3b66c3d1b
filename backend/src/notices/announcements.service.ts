import { Injectable } from '@nestjs/common';
import {
  idRule,
  type AnnouncementDto,
  type AnnouncementPageDto,
  type SearchPageQueryDto,
  type SendAnnouncementDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../common/access';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import {
  containsPattern,
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../common/paging';
import { Database } from '../database/database';
import { Announcement } from './announcement.entity';
import { Audiences } from './audiences';
import { NoticesService } from './notices.service';

function toAnnouncementDto(announcement: Announcement): AnnouncementDto {
  const { title, body, count } = announcement;
  return { ...announcement.staffFields(), title, body, count };
}

@Injectable()
export class AnnouncementsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly audiences: Audiences,
    private readonly notices: NoticesService,
  ) {}

  send(actor: Actor, request: SendAnnouncementDto): Promise<AnnouncementDto> {
    const { id = randomUUID(), title, body, count } = request;
    return this.db.transaction(async (em) => {
      await this.db.query('select pg_advisory_xact_lock(hashtext($1))', [id]);
      const repeated = await em.findOne(Announcement, id);
      if (repeated?.title === title && repeated.body === body)
        return toAnnouncementDto(repeated);
      if (repeated)
        throw new ApiError(
          409,
          'already_exists',
          'Another notice was already sent with this id.',
        );

      const recipients = await this.audiences.recipients(request);
      if (count !== undefined && count !== recipients.length) {
        throw new ApiError(
          409,
          'audience_changed',
          `It would now reach ${recipients.length} members, not ${count}.`,
        );
      }
      const text = { en: { title, body }, ja: { title, body } };
      for (const recipient of recipients)
        await this.notices.send({ ...recipient, kind: 'announcement', text });

      const onlyUserId = request.departureId ? null : recipients[0].userId;
      const announcement = em.create(Announcement, {
        id,
        title,
        body,
        count: recipients.length,
        onlyUserId,
      });
      announcement.stamp(actor, this.clock.now());
      await em.flush();
      return toAnnouncementDto(announcement);
    });
  }

  async list(query: SearchPageQueryDto): Promise<AnnouncementPageDto> {
    const cursor = readCursor<[string, string]>(query, [cursorInstant, idRule]);
    const found = this.db.em
      .createQueryBuilder(Announcement)
      .orderBy({ updatedAt: 'desc', id: 'desc' })
      .limit(pageSize(query) + 1);
    if (cursor) found.andWhere('(updated_at, id) < (?, ?)', cursor);
    if (query.q)
      found.andWhere(`concat_ws(' ', title, body) ilike ?`, [
        containsPattern(query.q),
      ]);
    return toPage(
      (await found.getResult()).map(toAnnouncementDto),
      query,
      (last) => [last.updatedAt, last.id],
    );
  }
}
