import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'shared-files');

export interface SharedFile {
  /** Says what it is, since a share sheet carries a file and no text. */
  fileName: string;
  content: string | Uint8Array<ArrayBuffer>;
  mimeType: string;
  /** A browser downloads it even if it has a share sheet. */
  preferDownload?: boolean;
}

/** The file outlives the sheet, because on Android the receiving app reads it later. */
export async function shareFile({
  fileName,
  content,
  mimeType,
}: SharedFile): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}
