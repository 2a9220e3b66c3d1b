import { parseBoardingPass } from '../boarding-pass';
import { edit, type GreyImage, toGrey, WHITE } from './grey-image';
import { scan, type Sighting } from './scan';

/** Degrees to turn a page by: the PDF417 reader follows rows only when they are nearly level. */
export const PHOTO_TILTS = [3, 6, 9, 12, 16, 20, 25, 30, 35, 40, 45];
export const SCAN_TILTS = [2, 5];

/** Bounds the side and not the area, since turning a long picture makes it a square. */
const MAX_TILTED_SIDE = 2200;
const SMALL_PICTURE_PIXELS = 1_000_000;

export function isBoardingPass({ result }: Sighting): boolean {
  return parseBoardingPass(result.bytes) !== null;
}

/** The codes on a page in reading order. Beside a boarding pass, other codes are adverts and are left out. */
export async function searchPage(
  page: GreyImage,
  tilts: number[],
): Promise<Sighting[]> {
  const sightings = inReadingOrder(await scan(page));
  if (!sightings.some(isBoardingPass)) {
    sightings.push(...(await searchForPdf417(page, tilts)));
  }
  if (!sightings.length && page.pixels.length < SMALL_PICTURE_PIXELS) {
    const enlarged = await toGrey(edit(page).resize(page.width * 2));
    sightings.push(...(await scan(enlarged)));
  }
  const passes = sightings.filter(isBoardingPass);
  return passes.length ? passes : sightings;
}

/** The reader turns and inverts the other three symbologies by itself. */
async function searchForPdf417(
  page: GreyImage,
  tilts: number[],
): Promise<Sighting[]> {
  const negative = await scan(await toGrey(edit(page).negate()), ['PDF417']);
  if (negative.length) return inReadingOrder(negative);

  const small = await toGrey(
    edit(page).resize(MAX_TILTED_SIDE, MAX_TILTED_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    }),
  );
  const isDark = (await edit(small).stats()).channels[0].mean < 96;
  const views = isDark ? [small, await toGrey(edit(small).negate())] : [small];

  for (const angle of tilts.flatMap((tilt) => [tilt, -tilt])) {
    for (const view of views) {
      const turned = edit(view).rotate(angle, { background: WHITE });
      const found = await scan(await toGrey(turned), ['PDF417']);
      if (found.length) return inReadingOrder(found);
    }
  }
  return [];
}

function inReadingOrder(sightings: Sighting[]): Sighting[] {
  return sightings.sort((a, b) => {
    const first = a.result.position.topLeft;
    const second = b.result.position.topLeft;
    return first.y - second.y || first.x - second.x;
  });
}
