import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { raiseBrightness } from './brightness';

const AWAKE_TAG = 'scan-mode';

type Undo = () => Promise<void>;

let holders = 0;
let undos: Undo[] | null = null;
// One change at a time, or a quick return would take our own level for the user's.
let changes: Promise<unknown> = Promise.resolve();

async function keepAwake(): Promise<Undo> {
  await activateKeepAwakeAsync(AWAKE_TAG);
  return () => deactivateKeepAwake(AWAKE_TAG);
}

async function apply(): Promise<void> {
  // iOS ignores a level set in the background, so `inactive` already counts as gone.
  const wanted = holders > 0 && AppState.currentState === 'active';
  if (wanted && !undos) {
    const results = await Promise.allSettled([raiseBrightness(), keepAwake()]);
    undos = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
  } else if (!wanted && undos) {
    await Promise.allSettled(undos.map((undo) => undo()));
    undos = null;
  }
}

function update(): void {
  changes = changes.then(apply);
}

/** Keeps the screen bright and awake while the app is in front, until the returned function is called. */
export function enterScanMode(): () => void {
  holders += 1;
  const appState = AppState.addEventListener('change', update);
  update();
  return () => {
    holders -= 1;
    appState.remove();
    update();
  };
}
