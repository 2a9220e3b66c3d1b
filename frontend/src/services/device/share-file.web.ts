import type { SharedFile } from './share-file';

/** A desktop browser has no share sheet for files, so there the file is downloaded. */
export async function shareFile({
  fileName,
  content,
  mimeType,
  preferDownload,
}: SharedFile): Promise<void> {
  const file = new File([content], fileName, { type: mimeType });
  if (!preferDownload && navigator.canShare?.({ files: [file] })) {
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

export function removeSharedFiles(): void {}
