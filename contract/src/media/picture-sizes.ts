export const MAX_PICTURE_BYTES = 15 * 1024 * 1024;

export const MAX_PICTURE_WIDTH = 1920;

/** The only widths served, so that every cache holds a few copies of a picture at most. */
export const PICTURE_WIDTHS: readonly number[] = [
  320,
  640,
  960,
  1280,
  MAX_PICTURE_WIDTH,
];

/** The path of the smallest served copy that fills `pixelWidth` device pixels. */
export function picturePath(pictureId: string, pixelWidth: number): string {
  const width =
    PICTURE_WIDTHS.find((served) => served >= pixelWidth) ?? MAX_PICTURE_WIDTH;
  return `/pictures/${pictureId}/${width}`;
}
