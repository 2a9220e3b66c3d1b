/** A phone has the app's code installed already. */
export function keepAppForOffline(): void {}
