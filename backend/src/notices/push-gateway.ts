import { Injectable } from '@nestjs/common';
import type { NoticeText } from '@travel-booking/contract';
import { Database } from '../database/database';

export interface Push extends NoticeText {
  noticeId: string;
  /** What the app's own `PushGateway.register()` returned. */
  pushToken: string | null;
}

/** Called in the notice's transaction, so a version that uses the network waits for `db.afterCommit`. */
export abstract class PushGateway {
  abstract push(pushes: Push[]): Promise<void>;
}

/** Needs no vendor: it flags the notice, and the app raises flagged notices from its list. */
@Injectable()
export class LocalPushGateway implements PushGateway {
  constructor(private readonly db: Database) {}

  async push(pushes: Push[]): Promise<void> {
    await this.db.write('notice', [
      'update notice set pushed = true where id = any ((select $1::uuid[])::uuid[])',
      [pushes.map(({ noticeId }) => noticeId)],
    ]);
  }
}
