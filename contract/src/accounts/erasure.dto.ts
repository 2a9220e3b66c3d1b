import type { Page } from '../common/common.dto';

export class DeletionRequestDto {
  /** The member's id. */
  id!: string;
  email!: string;
  nameLatin!: string | null;
  requestedAt!: string;
  /** Trips still ahead and refunds still owed; either blocks the erasure. */
  tripsAhead!: number;
  refundsOwed!: number;
}

export class DeletionRequestPageDto implements Page<DeletionRequestDto> {
  items!: DeletionRequestDto[];
  nextCursor!: string | null;
}

const ERASED_DOMAIN = '@erased.invalid';

/** Stands in for an erased member's address. Nothing can be mailed to it. */
export const erasedAddress = (userId: string): string =>
  `erased-${userId}${ERASED_DOMAIN}`;

export const isErasedAddress = (email: string): boolean =>
  email.endsWith(ERASED_DOMAIN);
