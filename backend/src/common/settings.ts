import type { CompanionDto, StaffHoursDto } from '@travel-booking/contract';

export type Mode = 'demo' | 'service';

/** Everything that an operator can set; docs/configuration.md describes each. */
export abstract class Settings {
  abstract mode: Mode;
  abstract host: string;
  abstract port: number;
  /** Where phones and browsers reach the server, with no trailing slash. */
  abstract publicUrl: string;
  abstract trustedProxies: number;
  abstract logLevel: string;
  abstract dataDir: string;
  abstract databaseUrl?: string;
  abstract databasePoolSize: number;
  abstract jwtSecret: string;
  abstract sessionDays: number;
  abstract holdSeconds: number;
  abstract gateway: {
    url: string;
    apiKey: string;
    /** In the Standard Webhooks form, `whsec_` and base64. */
    webhookSecret: string;
  };
  abstract smtpUrl?: string;
  abstract mailFrom: string;
  abstract agency: {
    name: string;
    /** This and all that follow but the hours are empty when not set. */
    address: string;
    registrationNumber: string;
    phone: string;
    travelManager: string;
    termsUrl: string;
    privacyUrl: string;
    /** The qualified invoice issuer's number that receipts show. */
    invoiceNumber: string;
    staffHours: StaffHoursDto;
  };
  abstract companion: CompanionDto | null;
}
