import { onlineManager } from '@tanstack/react-query';
import { watchConnectivity } from './device/connectivity';

// iOS reports no change that happens in the background, and NetInfo's `refresh` only repeats
// the last report. So the device's "offline" stands only until the server answers.
let deviceSaysOffline = false;

export function followConnectivity(): void {
  onlineManager.setEventListener((setOnline) =>
    watchConnectivity((online) => {
      deviceSaysOffline = !online;
      setOnline(online);
    }),
  );
}

export function noteReply(): void {
  onlineManager.setOnline(true);
}

export function noteSilence(): void {
  if (deviceSaysOffline) onlineManager.setOnline(false);
}
