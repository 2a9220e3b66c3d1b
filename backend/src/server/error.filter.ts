import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { OptimisticLockError } from '@mikro-orm/core';
import type { ErrorDto } from '@travel-booking/contract';
import type { Response } from 'express';
import { ApiError, editConflict, unavailable } from '../common/api-error';
import { log } from '../common/log';

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large' };

/** SQLSTATE for a lost connection, a read-only server, a time limit, exhausted resources and shutdown; then their network causes. */
const UNAVAILABLE =
  /^(08...|25006|25P03|55P03|57014|53...|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** The driver gives these no code, and the ORM puts the query in front of them. */
const CONNECTION_LOST =
  /(Connection terminated( unexpectedly)?|is not queryable|timeout expired)$/;

function asApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof OptimisticLockError) return editConflict();
  const {
    code = '',
    name = '',
    message = '',
    status,
  } = error as Partial<Error & { code: string; status: number }>;
  // Express and its body parsers mark the caller's mistakes with a status.
  const httpStatus =
    error instanceof HttpException ? error.getStatus() : status;
  if (httpStatus && httpStatus < 500)
    return new ApiError(
      httpStatus,
      CODES[httpStatus] ?? 'bad_request',
      message,
    );
  // Services check first; these are what is left when two requests race.
  if (code === '23505')
    return new ApiError(
      409,
      'already_exists',
      'A record like this was just saved.',
    );
  if (code === '23503' || code === '23001') {
    return new ApiError(
      409,
      'in_use',
      'The record is in use, or refers to one that is gone.',
    );
  }
  if (code === '40P01')
    return new ApiError(
      409,
      'busy',
      'Another change got in the way. Try again.',
    );
  if (
    UNAVAILABLE.test(code) ||
    name === 'KnexTimeoutError' ||
    CONNECTION_LOST.test(message)
  )
    return unavailable();
  return null;
}

/** Gives every failure the same shape, and keeps the server's own details out of it. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { statusCode, code, message, fields } =
      asApiError(error) ??
      new ApiError(500, 'server_error', 'Something went wrong on our side.');
    if (statusCode >= 500)
      log.error(
        { requestId: response.getHeader('X-Request-Id'), error },
        'request failed',
      );
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const body: ErrorDto = { statusCode, code, message, fields };
    response
      .status(statusCode)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json(body);
  }
}
