import { Injectable } from '@nestjs/common';
import {
  LEGAL_PAGE_PATH,
  type Locale,
  type Role,
} from '@travel-booking/contract';
import { join } from 'node:path';
import type { ApiError } from '../common/api-error';
import { renderPage, template } from '../common/pages/render-page';
import { Settings } from '../common/settings';
import type { AuthorizeQuery, SignInView } from './sign-in-forms';
import { SIGN_IN_TEXTS, type SignInTexts } from './sign-in-texts';

const page = template(join(__dirname, 'sign-in.hbs'));

export type SignInStep = 'password' | 'email' | 'code';

export interface OneTapAccount {
  email: string;
  password: string;
  role: Role;
}

export interface Typed {
  email?: unknown;
  code?: unknown;
}

export function localeOf(uiLocales: unknown): Locale {
  return typeof uiLocales === 'string' && uiLocales.startsWith('ja')
    ? 'ja'
    : 'en';
}

export function queryString(query: AuthorizeQuery): string {
  return new URLSearchParams(
    Object.entries(query).filter(([, value]) => value),
  ).toString();
}

/** The app's own address, with the outcome and its `state` added. */
export function returnAddress(
  query: AuthorizeQuery,
  outcome: Record<string, string>,
): string {
  const address = new URL(query.redirect_uri);
  for (const [name, value] of Object.entries({
    ...outcome,
    state: query.state,
  })) {
    if (value) address.searchParams.set(name, value);
  }
  return address.href;
}

function describeProblems(
  { problems }: SignInTexts,
  step: SignInStep,
  { code, fields = {} }: ApiError,
): object {
  return {
    form: {
      wrong_credentials: problems.wrongCredentials,
      too_many_requests:
        step === 'code' ? problems.tooManyCodes : problems.tooMany,
    }[code],
    email: fields.email && problems.email,
    password:
      fields.password &&
      (step === 'code' ? problems.newPassword : problems.password),
    code:
      fields.code &&
      (fields.code === 'expired' ? problems.expiredCode : problems.wrongCode),
  };
}

/** Draws the page on which people sign in, sign up and reset a password. */
@Injectable()
export class SignInPage {
  private oneTapAccounts: OneTapAccount[] = [];

  constructor(private readonly settings: Settings) {}

  /** The demo's way in; a service offers none. */
  offer(accounts: OneTapAccount[]): void {
    this.oneTapAccounts = accounts;
  }

  draw(
    query: AuthorizeQuery,
    step: SignInStep,
    typed: Typed = {},
    refusal?: ApiError,
  ): string {
    const locale = localeOf(query.ui_locales);
    const texts = SIGN_IN_TEXTS[locale];
    const view =
      step === 'password'
        ? 'sign-in'
        : query.view === 'reset'
          ? 'reset'
          : 'sign-up';
    const queryFor = (target: SignInView): string =>
      queryString({ ...query, view: target, login_hint: undefined });
    const title = step === 'code' ? texts.checkMail : texts.titles[view];
    const content = page({
      texts,
      title,
      lead: texts.leads[view],
      agency: this.settings.agency.name,
      step: { [step]: true },
      typed,
      problems: refusal && describeProblems(texts, step, refusal),
      query: {
        same: queryFor(view),
        signIn: queryFor('sign-in'),
        signUp: queryFor('sign-up'),
        reset: queryFor('reset'),
      },
      legalAddress: `${LEGAL_PAGE_PATH}?lang=${locale}`,
      cancelAddress: returnAddress(query, { error: 'access_denied' }),
      oneTapAccounts: this.oneTapAccounts.map((account) => ({
        ...account,
        label: texts.demoRoles[account.role],
      })),
    });
    return renderPage({ title, locale, content });
  }

  drawBadRequest(locale: Locale, detail: string): string {
    const { badRequestTitle: title, badRequest: lead } = SIGN_IN_TEXTS[locale];
    return renderPage({
      title,
      locale,
      content: page({ title, lead, detail, agency: this.settings.agency.name }),
    });
  }
}
