import { createSecretKey } from 'node:crypto';
import type { Settings } from '../common/settings';

/** The session row decides expiry, on the server's own clock. */
export const TOKEN_CHECKS = {
  algorithms: ['HS256' as const],
  ignoreExpiration: true,
};

/** jsonwebtoken takes a key object, which its wrappers' types omit; text would be parsed on every request. */
export function tokenKey(settings: Pick<Settings, 'jwtSecret'>): Buffer {
  return createSecretKey(Buffer.from(settings.jwtSecret)) as unknown as Buffer;
}
