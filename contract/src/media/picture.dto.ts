export class PictureDto {
  id!: string;

  /** Pixels of the stored, upright picture; they give its shape before it loads. */
  width!: number;

  height!: number;

  /** A tiny blurred copy as a `data:` address, shown while the picture loads. */
  placeholder!: string;
}
