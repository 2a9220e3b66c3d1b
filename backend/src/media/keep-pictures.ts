import type { Database } from '../database/database';

export interface PictureUse {
  ids: (string | null)[];
  /** True for what the catalog shows. It is never taken back, since bookings copy those pictures. */
  isPublic: boolean;
}

/**
 * Call in the transaction that saves a reference to pictures, before checking
 * that they exist: from here on the sweeper can't delete them.
 */
export async function keepPictures(
  db: Database,
  now: Date,
  { ids, isPublic }: PictureUse,
): Promise<void> {
  if (!ids.some(Boolean)) return;
  await db.query(
    `update picture set last_used_at = $2, is_public = is_public or $3
     where id in (select id from picture where id = any($1::uuid[]) order by id for no key update)`,
    [ids, now, isPublic],
  );
}
