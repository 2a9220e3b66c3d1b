import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'saved-articles');

/** In the cache folder, so that a phone short of room clears articles and never a ticket. */
export const articleFiles = {
  async read(name: string): Promise<string | undefined> {
    const file = new File(folder(), name);
    return file.exists ? file.text() : undefined;
  },
  async write(name: string, text: string): Promise<void> {
    folder().create({ idempotent: true });
    new File(folder(), name).write(text);
  },
  async remove(name: string): Promise<void> {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  async clear(): Promise<void> {
    if (folder().exists) folder().delete();
  },
};
