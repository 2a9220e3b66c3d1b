import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync-trips';
/** The least that the system is asked to wait. It picks the time, and iOS often waits for the night. */
const MINIMUM_MINUTES = 30;

export const canWorkInBackground: boolean = true;

/** Call as the bundle loads: the system starts the app for this with no screen. `work` says whether it succeeded. */
export function runInBackground(work: () => Promise<boolean>): void {
  defineTask(TASK, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  // Where the system refuses, the app still syncs whenever it is open.
  registerTaskAsync(TASK, { minimumInterval: MINIMUM_MINUTES }).catch(() => {});
}
