import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ARTICLE_FIELDS,
  type ArticleCopyDto,
  type ArticleField,
  type StaffArticleDto,
} from '@travel-booking/contract';
import { i18n } from '../i18n';

/** An article as this device has it. It is stored only while the server lacks some of it. */
export interface Draft extends Pick<StaffArticleDto, 'id' | 'state'> {
  content: ArticleCopyDto;
  /** The fields that the server's working copy lacks. */
  unsent: ArticleField[];
  /** The server's version that they grew from; 0 before the first save. */
  version: number;
  writerId: string;
  /** How many requests the writer has made. */
  turn: number;
}

/** The first release stored the whole content as unsent, with the ids of its saves. */
interface FirstReleaseDraft extends Pick<Draft, 'id' | 'state' | 'version'> {
  content: Omit<ArticleCopyDto, 'productIds'>;
  ownSaveIds: string[];
}

function parseDraft(json: string): Draft {
  const stored: Draft | FirstReleaseDraft = JSON.parse(json);
  if ('unsent' in stored) return stored;
  const { id, state, version, content, ownSaveIds } = stored;
  return {
    id,
    state,
    version,
    content: { ...content, productIds: [] },
    unsent: ARTICLE_FIELDS.filter((field) => field !== 'productIds'),
    writerId: ownSaveIds.at(-1) ?? id,
    turn: 1,
  };
}

const PREFIX = 'article-draft:';

async function draftKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
}

export const localDrafts = {
  async read(id: string): Promise<Draft | null> {
    const json = await AsyncStorage.getItem(PREFIX + id);
    return json ? parseDraft(json) : null;
  },
  async list(): Promise<Draft[]> {
    const stored = await AsyncStorage.multiGet(await draftKeys());
    return stored.flatMap(([, json]) => (json ? [parseDraft(json)] : []));
  },
  write: (draft: Draft): Promise<void> =>
    AsyncStorage.setItem(PREFIX + draft.id, JSON.stringify(draft)),
  remove: (id: string): Promise<void> => AsyncStorage.removeItem(PREFIX + id),
  clear: async (): Promise<void> => AsyncStorage.multiRemove(await draftKeys()),
};

export async function unsentDraftsWarning(): Promise<string | null> {
  const count = (await draftKeys()).length;
  return count > 0 ? i18n.t('articles.unsent', { count }) : null;
}
