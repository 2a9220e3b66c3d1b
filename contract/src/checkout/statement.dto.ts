import { Optional, Text } from '../common/fields';
import { MissedDto } from '../itineraries/missed.dto';

export class StatementSectionDto {
  heading!: string;
  lines!: string[];
}

export class StatementTextDto {
  en!: StatementSectionDto[];
  ja!: StatementSectionDto[];
}

/** The statement of terms (取引条件説明書面) of one booking. */
export class StatementContentDto {
  /** A hash of the text: any other word gives another version. */
  version!: string;
  text!: StatementTextDto;
}

/** GET /bookings/:id/draft-statement: what paying for a hold, or confirming the open change, would agree to. */
export class DraftStatementDto extends StatementContentDto {
  /** On a change, only what the trip doesn't miss already. */
  missed!: MissedDto[];
}

/** A statement as it was handed over. It is never rewritten. */
export class StatementDto extends StatementContentDto {
  /** 1 at the sale, and one more with each change. */
  number!: number;
  issuedAt!: string;
  /** When the member paid or confirmed with this version before them. Null when an agent did, or no version was stated. */
  agreedAt!: string | null;
}

/** GET /bookings/:id/statements, the oldest first. */
export class StatementListDto {
  items!: StatementDto[];
}

export class ConsentDto {
  /** The `version` of the draft statement that was shown. Any but the current one gets 409 `terms_changed`. */
  @Optional()
  @Text({ max: 64 })
  statementVersion?: string;
}
