import {
  type Grant,
  grantIn,
  type PendingSignIn,
  prepareSignIn,
} from '../authorization';
import { RequestError } from '../request-error';
import { hasUnsavedWork } from './close-warning.web';
import { visitOutsidePage } from './outside-page';

const KEY = 'pending-sign-in';

interface Started extends PendingSignIn {
  startedAt: string;
  inOwnWindow: boolean;
}

let ownWindow: Window | null = null;

/** Signs in in this tab, or in a window of its own where leaving would lose what has been typed. */
export async function requestGrant(email?: string): Promise<Grant | null> {
  const { url, pending } = await prepareSignIn(email);
  // A window starts with a copy of this storage.
  const remember = (inOwnWindow: boolean): void =>
    sessionStorage.setItem(
      KEY,
      JSON.stringify({ ...pending, startedAt: location.href, inOwnWindow }),
    );
  if (hasUnsavedWork()) {
    remember(true);
    ownWindow?.close();
    ownWindow = window.open(url, '_blank', 'popup,width=480,height=720');
    if (!ownWindow) throw new RequestError('window_blocked');
    return null;
  }
  remember(false);
  await visitOutsidePage(url, pending.redirectUri);
  return null;
}

function takeGrant(url: string): { grant: Grant; started: Started } | null {
  const started = JSON.parse(
    sessionStorage.getItem(KEY) ?? 'null',
  ) as Started | null;
  const grant = started && grantIn(url, [started]);
  if (!grant) return null;
  sessionStorage.removeItem(KEY);
  return { grant, started };
}

/** Hears the sign-in window's return link. */
export function watchGrants(onGrant: (grant: Grant) => void): () => void {
  const hear = ({ origin, data }: MessageEvent<{ link?: unknown }>): void => {
    const taken =
      origin === location.origin &&
      typeof data?.link === 'string' &&
      takeGrant(data.link);
    if (taken) onGrant(taken.grant);
  };
  window.addEventListener('message', hear);
  return () => window.removeEventListener('message', hear);
}

/** Reads the code that the sign-in page sent back, and returns to the address or window where sign-in began. */
export function takeGrantFromLaunch(): Grant | null {
  const taken = takeGrant(location.href);
  if (!taken) return null;
  const opener = window.opener as Window | null;
  if (taken.started.inOwnWindow && opener) {
    opener.postMessage({ link: location.href }, location.origin);
    window.close();
    return null;
  }
  history.replaceState(null, '', taken.started.startedAt);
  return taken.grant;
}
