export const secrets = {
  read: (key: string): string | null => localStorage.getItem(key),
  write: (key: string, value: string): void => localStorage.setItem(key, value),
  remove: async (key: string): Promise<void> => localStorage.removeItem(key),
};

/** A browser clears a site's storage all at once. */
export function onReinstall(_forget: () => void): void {}

export function reloadOnChangeElsewhere(
  key: string,
  matters: () => boolean,
): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key && matters()) location.reload();
  });
}
