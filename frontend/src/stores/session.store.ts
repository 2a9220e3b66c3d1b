import type { SessionDto, UserDto } from '@travel-booking/contract';
import { create } from 'zustand';
import { connectSession } from '../services/api-client';
import { secrets, reloadOnChangeElsewhere } from '../services/device/secrets';
import { connectStaffToken } from '../services/picture-url';
import { queryClient, wipeQueries } from '../services/query-client';
import { deleteSession } from '../services/session-service';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';

interface SessionState {
  /** `expired` has no token but keeps `user`, whose saved trips and unsent messages stay. */
  status: 'guest' | 'signed-in' | 'expired';
  token: string | null;
  user: UserDto | null;
}

const GUEST: SessionState = { status: 'guest', token: null, user: null };

function readSession(): SessionState {
  const user = JSON.parse(secrets.read(USER_KEY) ?? 'null') as UserDto | null;
  if (!user) return GUEST;
  const token = secrets.read(TOKEN_KEY);
  return { status: token ? 'signed-in' : 'expired', token, user };
}

export const useSession = create<SessionState>(readSession);

export type Wipe = () => Promise<unknown> | void;
const wipes = new Set<Wipe>([wipeQueries]);

export function registerWipe(wipe: Wipe): void {
  wipes.add(wipe);
}

let lastWipe: Promise<void> = Promise.resolve();

async function wipeAccount(): Promise<void> {
  useSession.setState(GUEST);
  await secrets.remove(TOKEN_KEY);
  const results = await Promise.allSettled(
    [...wipes].map(async (wipe) => wipe()),
  );
  // While the user's record stays, the next person to sign in triggers the wipe again.
  if (results.every(({ status }) => status === 'fulfilled'))
    await secrets.remove(USER_KEY);
}

/** Ends the session on this device and removes everything saved for its account. */
export function forgetAccount(): Promise<void> {
  lastWipe = wipeAccount();
  return lastWipe;
}

export function setUser(user: UserDto): void {
  secrets.write(USER_KEY, JSON.stringify(user));
  useSession.setState({ user });
}

export async function startSession({ token, user }: SessionDto): Promise<void> {
  await lastWipe;
  const previous = readSession().user;
  if (previous && previous.id !== user.id) await forgetAccount();
  secrets.write(USER_KEY, JSON.stringify(user));
  secrets.write(TOKEN_KEY, token);
  useSession.setState({ status: 'signed-in', token, user });
  void queryClient.invalidateQueries();
}

/** Works offline too: the server is told if it can be reached. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  if (token) deleteSession(token).catch(() => {});
  await forgetAccount();
}

/** For a 401, or a socket closed with the same code. Only a revoked session loses what is saved. */
export function handleUnauthorized(code: string): void {
  if (code === 'session_revoked') return void forgetAccount();
  if (useSession.getState().status !== 'signed-in') return;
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
