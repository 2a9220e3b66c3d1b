import type { NextFunction, Request, Response } from 'express';
import { randomUUID } from 'node:crypto';
import { log } from '../common/log';

/** Logs the route's pattern and not its address, which can hold a code or what someone typed. */
export function requestLog(
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  if (log.isLevelEnabled('info')) {
    const startedAt = performance.now();
    response.once('close', () => {
      const route: string | undefined = request.route?.path;
      const ms = Math.round(performance.now() - startedAt);
      log.info(
        {
          requestId,
          method: request.method,
          route,
          status: response.statusCode,
          ms,
        },
        'request',
      );
    });
  }
  next();
}
