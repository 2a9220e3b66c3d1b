import {
  CalendarDate,
  idRule,
  ListOf,
  OneOf,
  Optional,
  Text,
  TimeOfDay,
  WholeNumber,
} from '../common/fields';

export class RunTwinsDto {
  /** Any of the run's `twins` to do the same to. */
  @Optional()
  @ListOf(idRule, { max: 50 })
  alsoLegIds?: string[];
}

/** Either both times or a status. */
export class SaveRunDto extends RunTwinsDto {
  @Optional()
  @TimeOfDay()
  departureTime?: string;

  @Optional()
  @TimeOfDay()
  arrivalTime?: string;

  /** Left out, it is the day that keeps the journey closest to its usual length. */
  @Optional()
  @WholeNumber({ min: -1, max: 2 })
  arrivalDayOffset?: number;

  /** `running` takes a cancellation back. */
  @Optional()
  @OneOf(['cancelled', 'running'])
  status?: 'cancelled' | 'running';

  /** The version that was shown. A stale one gets 409. */
  @Optional()
  @WholeNumber({ min: 0, max: 2 ** 31 - 1 })
  version?: number;
}

export class RunMessageDto extends RunTwinsDto {
  @Text({ max: 120 })
  title!: string;

  @Text({ max: 1000 })
  body!: string;
}

export class FollowTimetableDto {
  /** The first date whose trips move. */
  @CalendarDate()
  from!: string;
}
