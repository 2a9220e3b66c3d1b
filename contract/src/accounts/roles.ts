export const ROLES = ['member', 'agent', 'editor'] as const;
export type Role = (typeof ROLES)[number];

/** The codes of a 401. Only `session_revoked` wipes what the phone has saved. */
export type SignedOutCode =
  | 'sign_in_required'
  | 'token_expired'
  | 'session_revoked'
  | 'wrong_credentials';

/** Why a session was revoked: `fields.session` of the 401. */
export type SessionEndReason = 'signed_out' | 'password_changed' | 'erased';
