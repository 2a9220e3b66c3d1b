import type { FieldProblems } from '@travel-booking/contract';
import type { Database } from '../../database/database';
import { Picture } from '../../media/picture.entity';

export async function galleryProblems(
  db: Database,
  pictureIds: string[],
): Promise<FieldProblems> {
  if (pictureIds.length === 0) return {};
  const found = await db.em.count(Picture, { id: { $in: pictureIds } });
  return found < new Set(pictureIds).size ? { pictureIds: 'gone' } : {};
}
