// Crashlytics has no web client; a browser's console already shows the error.

export function startCrashReports(): void {}

export async function reportError(_error: unknown): Promise<void> {}
