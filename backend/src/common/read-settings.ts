import type { CompanionDto } from '@travel-booking/contract';
import {
  cleanEnv,
  EnvMissingError,
  makeValidator,
  port,
  str,
  url,
  type BaseValidator,
  type ReporterOptions,
} from 'envalid';
import { createHmac, randomBytes } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import type { Mode, Settings } from './settings';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

function matching(pattern: RegExp, expected: string): BaseValidator<string> {
  return makeValidator((text) => {
    if (!pattern.test(text)) throw new Error(`must be ${expected}`);
    return text;
  });
}

function wholeNumber(min: number): BaseValidator<number> {
  return makeValidator((text) => {
    if (!/^\d{1,9}$/.test(text) || Number(text) < min)
      throw new Error(`must be a whole number, ${min} or more`);
    return Number(text);
  });
}

const origin = matching(
  /^https?:\/\/[^/\s?#]+\/?$/,
  'an origin such as https://trips.example.jp',
);
const webAddress = matching(
  /^https?:\/\/[^/\s]+\S*$/,
  'an address that starts with https://',
);
const postgresUrl = matching(
  /^postgres(ql)?:\/\/.*\/[^/?]+/,
  'postgres://user:password@host/database',
);
const smtpUrl = matching(/^smtps?:\/\//, 'smtp://host or smtps://host');
const secret = matching(/^.{32,}$/, 'at least 32 characters');
const webhookSecret = matching(
  /^whsec_[A-Za-z0-9+/]{32,}={0,2}$/,
  'whsec_ and at least 24 bytes in base64',
);
const hours = matching(
  /^([01]\d|2[0-3]):[0-5]\d-([01]\d|2[0-4]):[0-5]\d$/,
  'like 10:00-18:00',
);
const companionLink = matching(
  /^[a-z][\w+.-]*:.*\{booking\}/,
  'a deep link that holds {booking}',
);

function reportProblems({ errors }: ReporterOptions<object>): void {
  const problems = Object.entries<Error>(errors as Record<string, Error>).map(
    ([name, error]) =>
      error instanceof EnvMissingError
        ? `${name} is not set.`
        : `${name}: ${error.message}.`,
  );
  if (problems.length > 0) throw new StartupError(problems.join('\n'));
}

function withoutBlanks(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
}

/** Made once per data folder, so that no secret lives in the source. */
function demoSecret(dataDir: string): string {
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(`${file}.new`, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8');
}

/** What the demo assumes and a service must state. */
function demoEnvironment(given: Environment, dataDir: string): Environment {
  const jwtSecret = given.JWT_SECRET ?? demoSecret(dataDir);
  const derived = (purpose: string): string =>
    createHmac('sha256', jwtSecret).update(purpose).digest('base64');
  return {
    PUBLIC_URL: `http://localhost:${given.PORT ?? 3000}`,
    LOG_LEVEL: 'warn',
    JWT_SECRET: jwtSecret,
    PAYMENT_GATEWAY_URL: `http://${ownHost(given.HOST)}:${given.PORT ?? 3000}/sandbox`,
    PAYMENT_GATEWAY_KEY: derived('gateway key'),
    PAYMENT_WEBHOOK_SECRET: `whsec_${derived('webhook secret')}`,
    MAIL_FROM: 'Tabiji Travel <trips@example.com>',
    AGENCY_NAME: 'Tabiji Travel',
    AGENCY_ADDRESS: '東京都千代田区丸の内0-0-0',
    AGENCY_REGISTRATION_NUMBER: '観光庁長官登録旅行業第0000号',
    AGENCY_PHONE: '03-0000-0000',
    AGENCY_TRAVEL_MANAGER: '旅路 太郎',
    AGENCY_INVOICE_NUMBER: 'T0000000000000',
    COMPANION_LINK: 'resortcompanion://booking/{booking}',
    COMPANION_IOS_STORE_URL: 'https://store.example.com/ios/resort-companion',
    COMPANION_ANDROID_STORE_URL:
      'https://store.example.com/android/resort-companion',
  };
}

function ownHost(host: string = '127.0.0.1'): string {
  if (host === '0.0.0.0' || host === '::') return '127.0.0.1';
  return host.includes(':') ? `[${host}]` : host;
}

function readCompanion(environment: Environment): CompanionDto | null {
  if (!environment.COMPANION_LINK) return null;
  const env = cleanEnv(
    environment,
    {
      COMPANION_LINK: companionLink(),
      COMPANION_IOS_STORE_URL: url(),
      COMPANION_ANDROID_STORE_URL: url(),
    },
    { reporter: reportProblems },
  );
  return {
    link: env.COMPANION_LINK,
    iosStoreUrl: env.COMPANION_IOS_STORE_URL,
    androidStoreUrl: env.COMPANION_ANDROID_STORE_URL,
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return cleanEnv(
    withoutBlanks(environment),
    { DATABASE_URL: postgresUrl() },
    { reporter: reportProblems },
  ).DATABASE_URL;
}

/** Names every setting that is missing or wrong, and stops. */
export function readSettings(mode: Mode, environment: Environment): Settings {
  const given = withoutBlanks(environment);
  const dataDir = resolve(given.DATA_DIR ?? '.data');
  const filled =
    mode === 'demo' ? { ...demoEnvironment(given, dataDir), ...given } : given;
  const optionalInDemo = mode === 'demo' ? { default: '' } : {};
  const env = cleanEnv(
    filled,
    {
      PORT: port({ default: 3000 }),
      HOST: str({ default: '127.0.0.1' }),
      PUBLIC_URL: origin(),
      TRUSTED_PROXIES: wholeNumber(0)({ default: 0 }),
      LOG_LEVEL: str({
        default: 'info',
        choices: ['debug', 'info', 'warn', 'error', 'silent'],
      }),
      DATABASE_URL: postgresUrl(optionalInDemo),
      DATABASE_POOL_SIZE: wholeNumber(3)({ default: 10 }),
      JWT_SECRET: secret(),
      SESSION_DAYS: wholeNumber(1)({ default: 30 }),
      HOLD_SECONDS: wholeNumber(1)({ default: 900 }),
      PAYMENT_GATEWAY_URL: url(),
      PAYMENT_GATEWAY_KEY: str(),
      PAYMENT_WEBHOOK_SECRET: webhookSecret(),
      SMTP_URL: smtpUrl(optionalInDemo),
      MAIL_FROM: str(),
      AGENCY_NAME: str(),
      AGENCY_ADDRESS: str({ default: '' }),
      AGENCY_REGISTRATION_NUMBER: str({ default: '' }),
      AGENCY_PHONE: str({ default: '' }),
      AGENCY_TRAVEL_MANAGER: str({ default: '' }),
      AGENCY_TERMS_URL: webAddress({ default: '' }),
      AGENCY_PRIVACY_URL: webAddress({ default: '' }),
      AGENCY_INVOICE_NUMBER: str({ default: '' }),
      STAFF_HOURS: hours({ default: '10:00-18:00' }),
    },
    { reporter: reportProblems },
  );
  const [opens, closes] = env.STAFF_HOURS.split('-');
  return {
    mode,
    host: env.HOST,
    port: env.PORT,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    dataDir,
    databaseUrl: env.DATABASE_URL || undefined,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    jwtSecret: env.JWT_SECRET,
    sessionDays: env.SESSION_DAYS,
    holdSeconds: env.HOLD_SECONDS,
    gateway: {
      url: env.PAYMENT_GATEWAY_URL.replace(/\/$/, ''),
      apiKey: env.PAYMENT_GATEWAY_KEY,
      webhookSecret: env.PAYMENT_WEBHOOK_SECRET,
    },
    smtpUrl: env.SMTP_URL || undefined,
    mailFrom: env.MAIL_FROM,
    agency: {
      name: env.AGENCY_NAME,
      address: env.AGENCY_ADDRESS,
      registrationNumber: env.AGENCY_REGISTRATION_NUMBER,
      phone: env.AGENCY_PHONE,
      travelManager: env.AGENCY_TRAVEL_MANAGER,
      termsUrl: env.AGENCY_TERMS_URL,
      privacyUrl: env.AGENCY_PRIVACY_URL,
      invoiceNumber: env.AGENCY_INVOICE_NUMBER,
      staffHours: { opens, closes },
    },
    companion: readCompanion(filled),
  };
}
