import {
  CalendarDate,
  Flag,
  LatinName,
  Nested,
  Nullable,
  OneOf,
  Optional,
  Phone,
  Text,
} from '../common/fields';
import { LOCALES, type Locale } from '../common/locale';
import type { Role } from './roles';

/** Which notices raise a push and are mailed. All of them are listed in the app regardless. */
export class NotificationSettingsDto {
  bookings!: boolean;
  messages!: boolean;
  itinerary!: boolean;
  reminders!: boolean;
}

/** A switch that is left out stays as it is. */
export class NotificationChangesDto implements Partial<NotificationSettingsDto> {
  @Optional()
  @Flag()
  bookings?: boolean;

  @Optional()
  @Flag()
  messages?: boolean;

  @Optional()
  @Flag()
  itinerary?: boolean;

  @Optional()
  @Flag()
  reminders?: boolean;
}

export class UserDto {
  id!: string;
  authId!: string;
  role!: Role;
  email!: string;
  /** Family name first. */
  nameLatin!: string | null;
  /** The start of `nameLatin` that is the family name. */
  familyNameLatin!: string | null;
  nameLocal!: string | null;
  birthDate!: string | null;
  phone!: string | null;
  locale!: Locale;
  pushToken!: string | null;
  notifications!: NotificationSettingsDto;
  deletionRequestedAt!: string | null;
  createdAt!: string;
}

export class UpdateProfileDto {
  @Nullable()
  @LatinName()
  nameLatin?: string | null;

  @Nullable()
  @LatinName()
  familyNameLatin?: string | null;

  /** With `familyNameLatin`, in place of `nameLatin`. */
  @Nullable()
  @LatinName()
  givenNameLatin?: string | null;

  @Nullable()
  @Text({ max: 60 })
  nameLocal?: string | null;

  @Nullable()
  @CalendarDate()
  birthDate?: string | null;

  @Nullable()
  @Phone()
  phone?: string | null;

  @Optional()
  @OneOf(LOCALES)
  locale?: Locale;

  @Nullable()
  @Text({ max: 500 })
  pushToken?: string | null;

  @Optional()
  @Nested(() => NotificationChangesDto)
  notifications?: NotificationChangesDto;
}
