import { onlineManager } from '@tanstack/react-query';
import { watchConnectivity } from './device/connectivity';

// iOS reports no change that happens in the background, and NetInfo's `refresh` only repeats
// the last report. So the device's "offline" stands only until the server answers.
let deviceSaysOffline = false;
const sentSinceOffline = new WeakSet<object>();

export function followConnectivity(): void {
  onlineManager.setEventListener((setOnline) =>
    watchConnectivity((online) => {
      deviceSaysOffline = !online;
      setOnline(online);
    }),
  );
}

export function noteRequest(request: object): void {
  if (deviceSaysOffline) sentSinceOffline.add(request);
}

/** A reply that was already on its way when the signal went says nothing of now. */
export function noteReply(request: object): void {
  if (sentSinceOffline.has(request)) onlineManager.setOnline(true);
}

export function noteSilence(): void {
  if (deviceSaysOffline) onlineManager.setOnline(false);
}
