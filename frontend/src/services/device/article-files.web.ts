import { clear, createStore, del, get, set } from 'idb-keyval';
import type { articleFiles as phoneFiles } from './article-files';

const store = createStore('saved-articles', 'files');

export const articleFiles: typeof phoneFiles = {
  read: async (name) => get(name, store),
  write: async (name, text) => set(name, text, store),
  remove: async (name) => del(name, store),
  clear: async () => clear(store),
};
