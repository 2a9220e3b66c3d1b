import type { NamedFile } from './file-picker';

export const canDropFiles: boolean = matchMedia('(pointer: fine)').matches;

export function watchFileDrops(
  onDrop: (files: NamedFile[]) => void,
): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  window.addEventListener('dragover', (event) => event.preventDefault(), {
    signal,
  });
  window.addEventListener(
    'drop',
    (event) => {
      event.preventDefault();
      onDrop(
        Array.from(event.dataTransfer?.files ?? [], (file) => ({
          file,
          bytes: file.size,
          name: file.name,
        })),
      );
    },
    { signal },
  );
  return () => watching.abort();
}
