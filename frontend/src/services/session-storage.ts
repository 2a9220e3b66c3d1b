import type { SessionEndReason, UserDto } from '@travel-booking/contract';
import { secrets } from './device/secrets';

export const TOKEN_KEY = 'session-token';
export const USER_KEY = 'session-user';

/** Why the server signed this device out. After a reset it names whose unsent work is kept. */
export type SignOutNote =
  | { reason: Extract<SessionEndReason, 'erased'> }
  | {
      reason: Extract<SessionEndReason, 'password_changed'>;
      userId: string;
      email: string;
    };

interface Secret<Value> {
  read: () => Value | null;
  /** Unlike `remove`, it has happened when it returns. */
  write: (value: Value | null) => void;
  remove: () => Promise<void>;
}

export function jsonSecret<Value>(key: string): Secret<Value> {
  return {
    read: () => JSON.parse(secrets.read(key) ?? 'null') as Value | null,
    write: (value) => secrets.write(key, JSON.stringify(value)),
    remove: () => secrets.remove(key),
  };
}

export const storedUser = jsonSecret<UserDto>(USER_KEY);
export const storedNote = jsonSecret<SignOutNote>('session-note');
/** It opens nothing, but the server's refusal of it tells of a reset or an erasure. */
export const lapsedToken = jsonSecret<string>('session-lapsed-token');
/** Of sessions that were signed out here, until the server has been told. */
export const tokensToEnd = jsonSecret<string[]>('session-tokens-to-end');

export function queueSignOut(token: string | null): void {
  if (token) tokensToEnd.write([...(tokensToEnd.read() ?? []), token]);
}
