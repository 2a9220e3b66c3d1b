import type {
  ArticleCardDto,
  ArticleDto,
  Locale,
} from '@travel-booking/contract';
import { articleFiles } from '../device/article-files';

export const MAX_SAVED_ARTICLES = 30;
/** Pictures make up nearly all of it, at one byte a character. */
export const MAX_SAVED_CHARACTERS = 16 * 1024 * 1024;

const INDEX = 'index-1';

interface Entry {
  /** The first release saved no `translation`. */
  card: ArticleCardDto & Partial<Pick<ArticleDto, 'translation'>>;
  /** The length of each file that belongs to the article, by name. */
  files: Record<string, number>;
}

const pictureFile = (articleId: string, pictureId: string): string =>
  `${articleId}.${pictureId}`;

let lastTask: Promise<unknown> = Promise.resolve();

/** One task at a time. This is only a cache, so a full or cleared disk means "not saved" and no more. */
function inTurn<Result>(
  task: () => Promise<Result>,
): Promise<Result | undefined> {
  const result = lastTask.then(task).catch(() => undefined);
  lastTask = result;
  return result;
}

async function readJson<Value>(name: string): Promise<Value | undefined> {
  try {
    return JSON.parse((await articleFiles.read(name)) ?? '');
  } catch {
    return undefined;
  }
}

/** Last opened first. */
async function readIndex(): Promise<Entry[]> {
  return (await readJson<Entry[]>(INDEX)) ?? [];
}

function withinLimits(entries: Entry[]): Entry[] {
  let total = 0;
  return entries.slice(0, MAX_SAVED_ARTICLES).filter(({ files }) => {
    total += Object.values(files).reduce((sum, length) => sum + length, 0);
    return total <= MAX_SAVED_CHARACTERS;
  });
}

const fileNames = (entries: Entry[]): string[] =>
  entries.flatMap(({ files }) => Object.keys(files));

/** Makes room first and lists a file before writing it, so that a crash leaves none uncounted. */
async function commit(
  before: Entry[],
  wanted: Entry[],
  file?: { name: string; text: string },
): Promise<void> {
  const entries = withinLimits(wanted);
  const kept = new Set(fileNames(entries));
  for (const name of fileNames(before))
    if (!kept.has(name)) await articleFiles.remove(name);
  await articleFiles.write(INDEX, JSON.stringify(entries));
  if (file && kept.has(file.name))
    await articleFiles.write(file.name, file.text);
}

/** Prices are left out, because a saved one would sooner or later be wrong. */
export function saveArticle(article: ArticleDto): Promise<void> {
  const { body, pictures, chips, related, shareUrl, ...card } = article;
  const text = JSON.stringify({
    ...card,
    body,
    pictures,
    shareUrl,
    chips: chips.map((chip) => ({
      ...chip,
      cheapest: null,
      lowestPricePerAdult: null,
    })),
    related,
  });
  const stillShown = [card.hero, ...pictures].map(
    (picture) => picture && pictureFile(card.id, picture.id),
  );
  return inTurn(async () => {
    const index = await readIndex();
    const earlier = index.find((entry) => entry.card.id === card.id);
    const savedPictures = Object.entries(earlier?.files ?? {}).filter(
      ([name]) => stillShown.includes(name),
    );
    const files = {
      ...Object.fromEntries(savedPictures),
      [card.id]: text.length,
    };
    await commit(
      index,
      [{ card, files }, ...index.filter((entry) => entry !== earlier)],
      { name: card.id, text },
    );
  });
}

/** Does nothing for an article that isn't saved, or that the picture would push out. */
export function savePicture(
  articleId: string,
  pictureId: string,
  dataUri: string,
): Promise<void> {
  const name = pictureFile(articleId, pictureId);
  return inTurn(async () => {
    const index = await readIndex();
    const wanted = index.map(({ card, files }) => ({
      card,
      files:
        card.id === articleId ? { ...files, [name]: dataUri.length } : files,
    }));
    if (fileNames(withinLimits(wanted)).includes(name))
      await commit(index, wanted, { name, text: dataUri });
  });
}

export function forgetArticles(ids: string[]): Promise<void> {
  return inTurn(async () => {
    const index = await readIndex();
    await commit(
      index,
      index.filter(({ card }) => !ids.includes(card.id)),
    );
  });
}

export async function wipeSavedArticles(): Promise<void> {
  await inTurn(articleFiles.clear);
}

/** The article or its translation, whichever is saved; of both, the one in `language`. */
export async function savedArticle(
  id: string,
  language?: Locale,
): Promise<ArticleDto | null> {
  const saved = await inTurn(async () => {
    const cards = (await readIndex())
      .map(({ card }) => card)
      .filter((card) => card.id === id || card.translation?.id === id);
    const best = cards.find(({ locale }) => locale === language) ?? cards[0];
    return readJson<ArticleDto>(best?.id ?? id);
  });
  return saved
    ? { ...saved, productIds: [], translation: saved.translation ?? null }
    : null;
}

export function savedPicture(
  articleId: string,
  pictureId: string,
): Promise<string | undefined> {
  return inTurn(() => articleFiles.read(pictureFile(articleId, pictureId)));
}

export async function savedArticleCards(): Promise<ArticleCardDto[]> {
  return ((await inTurn(readIndex)) ?? []).map(({ card }) => card);
}
