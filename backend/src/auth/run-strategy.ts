import type { Request } from 'express';
import passport, { type Strategy } from 'passport';
import { signedOut } from './sessions.service';

/** Gives the strategy itself to passport, whose registry of names is shared by the whole process. */
export function runStrategy<Person>(
  strategy: Strategy,
  request: Request,
): Promise<Person> {
  return new Promise((resolve, reject) => {
    const settle = (error: unknown, person: Person | false): void =>
      person ? resolve(person) : reject(error ?? signedOut('sign_in_required'));
    // passport writes this request's callbacks onto the strategy, so each request needs its own.
    passport.authenticate(
      Object.create(strategy) as Strategy,
      { session: false },
      settle,
    )(request, request.res, reject);
  });
}
