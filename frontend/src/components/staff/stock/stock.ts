import type {
  DateRangeDto,
  DtoClass,
  StaffRecordDto,
} from '@travel-booking/contract';
import type { ReactNode } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import type { StaffResource } from '../../../services/staff/staff-service';
import type { Link } from '../links';
import type { StockCounts } from './stock-left';

export type StockDay = StaffRecordDto & { date: string };

/** What has a record a day: a product's departures, or an allotment. `Amounts` are the numbers set for a day. */
export interface Stock<Day extends StockDay, Amounts extends FieldValues> {
  resource: StaffResource<Day, Amounts & { date: string }>;
  dayDto: DtoClass<Amounts & { date: string }>;
  rangeDto: DtoClass<Partial<Amounts> & DateRangeDto>;
  /** The field that names whose days these are, with its id. */
  ownerField: Record<string, string>;
  /** Undefined until it has loaded. */
  ownerName: string | undefined;
  words: Record<'list' | 'day' | 'none' | 'noneHint', string>;
  blank: DefaultValues<Amounts>;
  renderAmounts: (control: Control<Amounts>, takenHint?: string) => ReactNode;
  countsOf: (day: Day) => StockCounts;
  subtitleOf?: (day: Day) => string | undefined;
  /** What else can be done to many days. */
  rangeLinks?: Link[];
  linksOf?: (day: Day) => Link[];
  /** Given `NEW_RECORD` for a new one. */
  openDay: (id: string) => void;
  openRange: () => void;
}

export interface StockProps<Day extends StockDay, Amounts extends FieldValues> {
  stock: Stock<Day, Amounts>;
}
