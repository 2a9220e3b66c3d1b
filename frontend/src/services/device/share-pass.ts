import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'shared-passes');

export interface SharedPass {
  /** Says whose pass it is, since a share sheet carries a file and no text. */
  fileName: string;
  png: Uint8Array<ArrayBuffer>;
}

/** The file outlives the sheet, because on Android the receiving app reads it later. */
export async function sharePass({ fileName, png }: SharedPass): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), fileName);
  file.write(png);
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export function removeSharedPasses(): void {
  if (folder().exists) folder().delete();
}
