import { Email, Optional, Text } from '../common/fields';
import { UserDto } from './accounts.dto';

export const APP_CLIENT_ID = 'app';
export const APP_SCHEME = 'tabiji';
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

/** Either `code`, `codeVerifier` and `redirectUri`, or `email` and `password`. */
export class CreateSessionDto {
  @Optional()
  @Text({ max: 200 })
  code?: string;

  @Optional()
  @Text({ min: 43, max: 128 })
  codeVerifier?: string;

  @Optional()
  @Text({ max: 2000 })
  redirectUri?: string;

  @Optional()
  @Email()
  email?: string;

  @Optional()
  @Text({ max: MAX_PASSWORD_LENGTH, exact: true })
  password?: string;
}

export class SessionDto {
  token!: string;
  user!: UserDto;
}
