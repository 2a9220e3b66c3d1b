import type { PictureDto } from '@travel-booking/contract';
import type { Database } from '../../database/database';
import { picturesJson } from '../../media/picture-sql';

/** Those of the pictures that exist, in the order asked for. */
export async function findPictures(
  db: Database,
  ids: string[],
): Promise<PictureDto[]> {
  const [{ pictures }] = await db.query<{ pictures: PictureDto[] }>(
    `select ${picturesJson('$1')} as pictures`,
    [ids],
  );
  return pictures;
}

export async function withPictures<
  Pictured extends { pictureId: string | null },
>(
  db: Database,
  records: Pictured[],
): Promise<(Pictured & { picture: PictureDto | null })[]> {
  const pictures = await findPictures(
    db,
    records.flatMap(({ pictureId }) => pictureId ?? []),
  );
  return records.map((record) => ({
    ...record,
    picture: pictures.find(({ id }) => id === record.pictureId) ?? null,
  }));
}
