import type { ComponentType } from 'react';
import type { UnsentWork, Wipe } from '../stores/session.store';

/** Who may open a screen. The server enforces the same, whatever the app shows. */
export type Access = 'public' | 'signed-in' | 'agent' | 'editor' | 'staff';

export interface Route {
  /** The address below `/app/` and `tabiji://`. Params that it doesn't name go in the query. */
  path: string;
  /** `signed-in` also admits a member whose token has expired, for what is saved on the device. */
  access: Access;
  screen: ComponentType;
  /** Turns params that are not strings back from an address, e.g. `{ adults: Number }`. */
  parse?: Record<string, (value: string) => unknown>;
  /** An expired session doesn't bring up sign-in over this screen. */
  uninterrupted?: boolean;
}

/** A tab is open to guests, and shows its own invitation to sign in. */
export interface Tab {
  screen: ComponentType;
  useBadge?: () => number;
}

/** All that one area of the app plugs into the frame. */
export interface Area<Params> {
  routes: Record<keyof Params, Route>;
  /** A hook that runs for the life of the app, for syncing and listening. It may navigate. */
  useBackground?: () => void;
  /** Removes what the area saved for the account: on sign-out, revocation or a change of account, not on expiry. */
  wipe?: Wipe;
  unsent?: UnsentWork;
}
