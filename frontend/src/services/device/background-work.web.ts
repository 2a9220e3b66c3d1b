export const canWorkInBackground: boolean = false;

export function runInBackground(_work: () => Promise<boolean>): void {}
