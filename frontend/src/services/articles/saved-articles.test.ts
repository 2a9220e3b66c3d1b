import { articleFiles, files } from '../../../test/memory-article-files';
import {
  forgetArticles,
  MAX_SAVED_ARTICLES,
  MAX_SAVED_CHARACTERS,
  saveArticle,
  savedArticle,
  savedArticleCards,
  savedPicture,
  savePicture,
} from './saved-articles';

jest.mock('../device/article-files', () =>
  require('../../../test/memory-article-files'),
);

const article = (id, pictures = [{ id: 'photo' }]) => ({
  id,
  hero: null,
  body: '<p>Text</p>',
  pictures,
  chips: [],
});
const savedIds = async () => (await savedArticleCards()).map(({ id }) => id);
const shareOfRoom = (share) => 'x'.repeat(MAX_SAVED_CHARACTERS * share);

beforeEach(() => files.clear());

describe('saved articles', () => {
  it('drops the one opened longest ago', async () => {
    for (let count = 0; count < MAX_SAVED_ARTICLES; count += 1)
      void saveArticle(article(`a${count}`));
    void saveArticle(article('a0'));
    await saveArticle(article('new'));

    expect(await savedIds()).toHaveLength(MAX_SAVED_ARTICLES);
    expect(await savedArticle('a0')).not.toBeNull();
    expect(await savedArticle('a1')).toBeNull();
  });

  it('stays within its size, and keeps the text of an article whose picture can’t fit', async () => {
    for (const id of ['first', 'second', 'third']) {
      await saveArticle(article(id));
      await savePicture(id, 'photo', shareOfRoom(0.375));
    }
    await savePicture('third', 'poster', shareOfRoom(0.75));

    expect(await savedIds()).toEqual(['third', 'second']);
    expect([...files.keys()].filter((name) => name.includes('.'))).toEqual([
      'second.photo',
      'third.photo',
    ]);
  });

  it('removes a picture that the article no longer has, and all of a withdrawn article', async () => {
    for (const id of ['edited', 'withdrawn']) {
      await saveArticle(article(id));
      await savePicture(id, 'photo', 'data:,');
    }

    await saveArticle(article('edited', []));
    await forgetArticles(['withdrawn']);

    expect(await savedPicture('edited', 'photo')).toBeUndefined();
    expect([...files.keys()].sort()).toEqual(['edited', 'index-1']);
  });

  it('carries on after a full disk', async () => {
    jest.spyOn(articleFiles, 'write').mockRejectedValueOnce(new Error('full'));

    await saveArticle(article('lost'));
    await saveArticle(article('kept'));

    expect(await savedIds()).toEqual(['kept']);
  });
});
