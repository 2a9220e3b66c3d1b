export class StaffHoursDto {
  /** `HH:mm` */
  opens!: string;
  closes!: string;
}

export class CompanionDto {
  /** The companion app's deep link, with `{booking}` standing for the booking number. */
  link!: string;
  iosStoreUrl!: string;
  androidStoreUrl!: string;
}

export class AgencyDto {
  name!: string;
  /** When staff answer messages, in Japan time. */
  staffHours!: StaffHoursDto;
  companion!: CompanionDto | null;
  demo!: boolean;
}
