import {
  APP_CLIENT_ID,
  Code,
  Email,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  OneOf,
  Optional,
  Text,
} from '@travel-booking/contract';

export const SIGN_IN_VIEWS = ['sign-in', 'sign-up', 'reset'] as const;
export type SignInView = (typeof SIGN_IN_VIEWS)[number];

/** OAuth's own parameter names. They stay in the address through every step. */
export class AuthorizeQuery {
  @OneOf(['code'])
  response_type!: string;

  @OneOf([APP_CLIENT_ID])
  client_id!: string;

  @Text({ max: 2000 })
  redirect_uri!: string;

  @Text({ min: 43, max: 43 })
  code_challenge!: string;

  @OneOf(['S256'])
  code_challenge_method!: string;

  @Optional()
  @Text({ max: 500, exact: true })
  state?: string;

  @Optional()
  @Text({ max: 200 })
  scope?: string;

  @Optional()
  @Text({ max: 100 })
  ui_locales?: string;

  /** Fills in the address. */
  @Optional()
  @Email()
  login_hint?: string;

  @Optional()
  @OneOf(SIGN_IN_VIEWS)
  view?: SignInView;
}

export class EmailForm {
  @Email()
  email!: string;
}

export class PasswordForm extends EmailForm {
  @Text({ max: MAX_PASSWORD_LENGTH, exact: true })
  password!: string;
}

export class NewPasswordForm extends EmailForm {
  @Code(/^\d{6}$/, 'wrong')
  code!: string;

  @Text({ min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH, exact: true })
  password!: string;
}
