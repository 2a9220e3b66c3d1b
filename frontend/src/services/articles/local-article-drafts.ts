import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StaffArticleDto } from '@travel-booking/contract';

export type DraftContent = Pick<
  StaffArticleDto,
  'title' | 'summary' | 'body' | 'hero' | 'heroAlt' | 'destinationIds'
>;

/** An article as this device has it. It is stored only while the server lacks some of it. */
export interface Draft extends Pick<
  StaffArticleDto,
  'id' | 'state' | 'publishedAt'
> {
  content: DraftContent;
  /** The server's version that the content grew from; 0 before the first save. */
  version: number;
  /** The save that made that version, and every one sent since whose reply never came. */
  ownSaveIds: string[];
}

const PREFIX = 'article-draft:';

async function draftKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
}

export const localDrafts = {
  async read(id: string): Promise<Draft | null> {
    return JSON.parse((await AsyncStorage.getItem(PREFIX + id)) ?? 'null');
  },
  async list(): Promise<Draft[]> {
    const stored = await AsyncStorage.multiGet(await draftKeys());
    return stored.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
  },
  write: (draft: Draft): Promise<void> =>
    AsyncStorage.setItem(PREFIX + draft.id, JSON.stringify(draft)),
  remove: (id: string): Promise<void> => AsyncStorage.removeItem(PREFIX + id),
  clear: async (): Promise<void> => AsyncStorage.multiRemove(await draftKeys()),
};
