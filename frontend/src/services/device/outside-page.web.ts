import type { InitialState } from '@react-navigation/native';

const KEY = 'screens-before-leaving';
let currentScreens: InitialState | undefined;

/** Leaves in the same tab, which no popup blocker stops. Resolves only if Back revives this page. */
export function visitOutsidePage(
  url: string,
  _returnUrl: string,
): Promise<void> {
  sessionStorage.setItem(
    KEY,
    JSON.stringify({ path: location.pathname, state: currentScreens }),
  );
  location.assign(url);
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve(), { once: true });
  });
}

export function noteScreens(state: InitialState | undefined): void {
  currentScreens = state;
}

/** The screens that were open before an outside page, if it led back to the same address. */
export function restoreScreens(): InitialState | undefined {
  const saved = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as {
    path: string;
    state?: InitialState;
  } | null;
  sessionStorage.removeItem(KEY);
  return saved?.path === location.pathname ? saved.state : undefined;
}
