import { Directory, File, Paths } from 'expo-file-system';

// Resolved at each use, since an iOS update may move the documents folder.
const folder = (): Directory => new Directory(Paths.document, 'saved-trips');

/** One flat folder in document storage, which the system never clears. Files go by name, never by path. */
export const tripFiles = {
  async list(): Promise<string[]> {
    return folder().exists
      ? folder()
          .list()
          .map((entry) => entry.name)
      : [];
  },
  async read(name: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : undefined;
  },
  async write(name: string, bytes: Uint8Array): Promise<void> {
    folder().create({ idempotent: true });
    new File(folder(), name).write(bytes);
  },
  async remove(name: string): Promise<void> {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  async clear(): Promise<void> {
    if (folder().exists) folder().delete();
  },
};
