import type { SessionDto, UserDto } from '@travel-booking/contract';
import { create } from 'zustand';
import { connectSession } from '../services/api-client';
import {
  onReinstall,
  reloadOnChangeElsewhere,
  secrets,
} from '../services/device/secrets';
import { connectStaffToken } from '../services/picture-url';
import { queryClient, wipeQueries } from '../services/query-client';
import { endSignedOutSessions } from '../services/session-service';
import {
  lapsedToken,
  queueSignOut,
  type SignOutNote,
  storedNote,
  storedUser,
  TOKEN_KEY,
  USER_KEY,
} from '../services/session-storage';

interface SessionState {
  /** `expired` has no token but keeps `user`, whose saved trips and unsent messages stay. */
  status: 'guest' | 'signed-in' | 'expired';
  token: string | null;
  user: UserDto | null;
  /** Set for a guest whom the server signed out. */
  note: SignOutNote | null;
}

const GUEST: SessionState = {
  status: 'guest',
  token: null,
  user: null,
  note: null,
};

function readSession(): SessionState {
  const user = storedUser.read();
  if (!user) return { ...GUEST, note: storedNote.read() };
  const token = secrets.read(TOKEN_KEY) || null;
  return { status: token ? 'signed-in' : 'expired', token, user, note: null };
}

onReinstall(() => {
  queueSignOut(readSession().token);
  secrets.write(TOKEN_KEY, '');
  for (const secret of [storedUser, storedNote, lapsedToken])
    secret.write(null);
});

export const useSession = create<SessionState>(readSession);

export type Wipe = () => Promise<unknown> | void;

/** What a person wrote that the server doesn't have yet. It outlives a password reset. */
export interface UnsentWork {
  /** A sentence for the sign-out question, or null if there is none. */
  warning: () => Promise<string | null> | string | null;
  wipe: Wipe;
}

const wipes = new Set<Wipe>([wipeQueries]);
const unsentWork = new Set<UnsentWork>();

export function registerWipe(wipe: Wipe): void {
  wipes.add(wipe);
}

export function registerUnsentWork(work: UnsentWork): void {
  unsentWork.add(work);
}

export async function unsentWarnings(): Promise<string[]> {
  const warnings = await Promise.all(
    [...unsentWork].map(async (work) => work.warning()),
  );
  return warnings.flatMap((warning) => warning ?? []);
}

let lastWipe: Promise<void> = Promise.resolve();

async function wipeAccount(note: SignOutNote | null): Promise<void> {
  useSession.setState({ ...GUEST, note });
  if (note) storedNote.write(note);
  await secrets.remove(TOKEN_KEY);
  const keepsUnsent = note?.reason === 'password_changed';
  const unsent = keepsUnsent ? [] : [...unsentWork].map(({ wipe }) => wipe);
  const results = await Promise.allSettled(
    [...wipes, ...unsent].map(async (wipe) => wipe()),
  );
  // While the user's record stays, the next person to sign in triggers the wipe again.
  if (results.some(({ status }) => status === 'rejected')) return;
  await storedUser.remove();
  if (!note) await storedNote.remove();
  if (!keepsUnsent) await lapsedToken.remove();
}

/** Ends the session on this device and removes what is saved for its account. */
export function forgetAccount(note: SignOutNote | null = null): Promise<void> {
  lastWipe = wipeAccount(note);
  return lastWipe;
}

export function setUser(user: UserDto): void {
  storedUser.write(user);
  useSession.setState({ user });
}

/** Whose data is on this device, signed in or not. */
export function deviceOwner(): Pick<UserDto, 'id' | 'email'> | null {
  const { user, note } = readSession();
  return note?.reason === 'password_changed'
    ? { id: note.userId, email: note.email }
    : user;
}

export async function startSession({ token, user }: SessionDto): Promise<void> {
  await lastWipe;
  const previous = deviceOwner();
  if (previous && previous.id !== user.id) await forgetAccount();
  await Promise.all([storedNote.remove(), lapsedToken.remove()]);
  storedUser.write(user);
  secrets.write(TOKEN_KEY, token);
  useSession.setState({ status: 'signed-in', token, user, note: null });
  void queryClient.invalidateQueries();
}

/** Works offline too: the server is told once it can be reached. */
export async function signOut(): Promise<void> {
  queueSignOut(useSession.getState().token);
  const forgotten = forgetAccount();
  void endSignedOutSessions();
  await forgotten;
}

export function handleRevoked(reason?: string): Promise<void> {
  const owner = deviceOwner();
  if (reason === 'password_changed' && owner)
    return forgetAccount({ reason, userId: owner.id, email: owner.email });
  return forgetAccount(reason === 'erased' ? { reason } : null);
}

/** For a 401, or a socket closed with the same code. Only a revoked session loses what is saved. */
export function handleUnauthorized(code: string, reason?: string): void {
  const { status, token } = useSession.getState();
  if (status !== 'signed-in') return;
  lapsedToken.write(token);
  if (code === 'session_revoked') return void handleRevoked(reason);
  useSession.setState({ status: 'expired', token: null });
  void secrets.remove(TOKEN_KEY);
}

connectSession({
  getToken: () => useSession.getState().token,
  onUnauthorized: handleUnauthorized,
});

connectStaffToken(() => {
  const { user, token } = useSession.getState();
  return user?.role === 'member' ? null : token;
});

// The window that changed the account has wiped the storage; this one only has to forget.
reloadOnChangeElsewhere(USER_KEY, () => {
  const { user } = useSession.getState();
  return user !== null && readSession().user?.id !== user.id;
});
