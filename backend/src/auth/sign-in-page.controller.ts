import { Controller, Get, Post, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { checkDto, explainProblems } from '@travel-booking/contract';
import type { Request, Response } from 'express';
import { Access } from '../common/access';
import { ApiError } from '../common/api-error';
import { isAppAddress } from '../common/app-address';
import { parseDto } from '../common/input';
import { Settings } from '../common/settings';
import type { User } from '../users/user.entity';
import { AuthorizationCodesService } from './authorization-codes.service';
import { CredentialsService } from './credentials.service';
import {
  AuthorizeQuery,
  EmailForm,
  NewPasswordForm,
  PasswordForm,
} from './sign-in-forms';
import {
  localeOf,
  queryString,
  returnAddress,
  SignInPage,
  type SignInStep,
} from './sign-in-page';

/** The browser's half of signing in. These routes answer with pages, refusals included. */
@Controller('auth')
@Access('public')
@ApiExcludeController()
export class SignInPageController {
  constructor(
    private readonly settings: Settings,
    private readonly page: SignInPage,
    private readonly credentials: CredentialsService,
    private readonly authorizationCodes: AuthorizationCodesService,
  ) {}

  @Get('authorize')
  open(@Req() request: Request, @Res() response: Response): Promise<void> {
    return this.answer(request, response, 'password', async (query) =>
      this.page.draw(
        query,
        (query.view ?? 'sign-in') === 'sign-in' ? 'password' : 'email',
        { email: query.login_hint },
      ),
    );
  }

  /** Moves between signing in, signing up and resetting, with the address that was typed. */
  @Post('authorize')
  switchView(
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    return this.answer(request, response, 'password', async (query) => {
      const { value } = checkDto(EmailForm, { email: request.body?.email });
      const next = queryString({ ...query, login_hint: value?.email });
      return { redirect: `/auth/authorize?${next}` };
    });
  }

  @Post('sign-in')
  signIn(@Req() request: Request, @Res() response: Response): Promise<void> {
    return this.answer(request, response, 'password', () => {
      const { email, password } = parseDto(PasswordForm, request.body);
      return this.credentials.checkPassword(email, password, request.ip ?? '');
    });
  }

  @Post('code')
  mailCode(@Req() request: Request, @Res() response: Response): Promise<void> {
    return this.answer(request, response, 'email', async (query) => {
      const { email } = parseDto(EmailForm, request.body);
      await this.credentials.mailCode(
        email,
        localeOf(query.ui_locales),
        request.ip ?? '',
      );
      return this.page.draw(query, 'code', { email });
    });
  }

  @Post('password')
  setPassword(
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    return this.answer(request, response, 'code', (query) =>
      this.credentials.setPassword({
        ...parseDto(NewPasswordForm, request.body),
        locale: localeOf(query.ui_locales),
        visit: query.code_challenge,
      }),
    );
  }

  /** `act` gives the next page, its address, or the person to send back to the app. A refusal redraws `step`. */
  private async answer(
    request: Request,
    response: Response,
    step: SignInStep,
    act: (
      query: AuthorizeQuery,
    ) => Promise<string | { redirect: string } | User>,
  ): Promise<void> {
    const { value: query, fields } = checkDto(AuthorizeQuery, {
      ...request.query,
    });
    if (!query || !isAppAddress(this.settings, query.redirect_uri)) {
      const detail = explainProblems(
        fields ?? { redirect_uri: 'not_on_the_allow_list' },
      );
      // A link that was cut short has usually lost its language too.
      const language =
        request.query.ui_locales ?? request.acceptsLanguages('en', 'ja');
      response
        .status(400)
        .send(this.page.drawBadRequest(localeOf(language), detail));
      return;
    }
    try {
      const outcome = await act(query);
      if (typeof outcome === 'string') {
        response.status(200).send(outcome);
        return;
      }
      if ('redirect' in outcome)
        return response.redirect(303, outcome.redirect);
      const code = await this.credentials.grantOn(outcome, () =>
        this.authorizationCodes.issue(
          outcome.id,
          query.code_challenge,
          query.redirect_uri,
        ),
      );
      response.redirect(303, returnAddress(query, { code }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // When no more codes can be sent, the last one still works.
      const shown =
        step === 'email' && error.statusCode === 429 ? 'code' : step;
      response
        .status(error.statusCode)
        .send(this.page.draw(query, shown, request.body, error));
    }
  }
}
