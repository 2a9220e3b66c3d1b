import {
  Code,
  Id,
  ListOf,
  Nullable,
  Text,
  TimeZone,
  WholeNumber,
  textRule,
} from '../common/fields';
import { Twin, Version } from './staff-fields';

const NAME = { max: 80 };

export class DestinationInputDto {
  @Text(NAME)
  name!: string;

  @Twin(NAME)
  nameJa: string | null = null;

  /** Other names that people search by, such as the kana reading. */
  @ListOf(textRule(NAME), { max: 30 })
  aliases: string[] = [];

  /** ISO 3166-1 alpha-2. */
  @Code(/^[A-Z]{2}$/, 'country')
  country!: string;

  @Text(NAME)
  region!: string;

  /** The wider place that holds this one: Kansai for Kyoto. */
  @Nullable()
  @Id()
  parentId: string | null = null;

  @TimeZone()
  timeZone!: string;

  @Nullable()
  @Id()
  pictureId: string | null = null;
}

export class DestinationEditDto extends DestinationInputDto {
  @Version()
  version!: number;
}

export class StaffDestinationDto extends DestinationEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
}

export class StaffDestinationPageDto {
  items!: StaffDestinationDto[];
  nextCursor!: string | null;
}

export class DepartureAreaInputDto {
  @Text(NAME)
  name!: string;

  @Twin(NAME)
  nameJa: string | null = null;

  /** The lowest is listed first. */
  @WholeNumber({ min: 0, max: 999 })
  position: number = 0;
}

export class DepartureAreaEditDto extends DepartureAreaInputDto {
  @Version()
  version!: number;
}

export class StaffDepartureAreaDto extends DepartureAreaEditDto {
  id!: string;
  updatedBy!: string;
  updatedAt!: string;
}

export class StaffDepartureAreaPageDto {
  items!: StaffDepartureAreaDto[];
  nextCursor!: string | null;
}
