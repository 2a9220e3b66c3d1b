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
    passport.authenticate(strategy, { session: false }, settle)(
      request,
      request.res,
      reject,
    );
  });
}
