import type { NamedFile } from './file-picker';

export const canDropFiles: boolean = false;

/** Only a browser takes files that are dropped on it. Returns the way to stop. */
export function watchFileDrops(
  _onDrop: (files: NamedFile[]) => void,
): () => void {
  return () => {};
}
