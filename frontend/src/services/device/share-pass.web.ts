import type { SharedPass } from './share-pass';

/** A desktop browser has no share sheet for files, so there the pass is downloaded. */
export async function sharePass({ fileName, png }: SharedPass): Promise<void> {
  const file = new File([png], fileName, { type: 'image/png' });
  if (navigator.canShare?.({ files: [file] })) {
    return navigator.share({ files: [file] }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function removeSharedPasses(): void {}
