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

/** The public page that shows the agency's particulars; `?lang=` is `ja` or `en`. */
export const LEGAL_PAGE_PATH = '/legal';

/** Each is null until the operator sets it. */
export class AgencyLegalDto {
  /** As a travel agency (旅行業登録番号). */
  registrationNumber!: string | null;
  address!: string | null;
  phone!: string | null;
  /** The name of the certified travel services manager (旅行業務取扱管理者). */
  travelManager!: string | null;
  /** Of the agency's general terms (旅行業約款). */
  termsUrl!: string | null;
  privacyUrl!: string | null;
}

export class AgencyDto {
  name!: string;
  /** When staff answer messages, in Japan time. */
  staffHours!: StaffHoursDto;
  legal!: AgencyLegalDto;
  companion!: CompanionDto | null;
  demo!: boolean;
}
