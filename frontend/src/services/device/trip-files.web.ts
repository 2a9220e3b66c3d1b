import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { tripFiles as phoneFiles } from './trip-files';

const store = createStore('saved-trips', 'files');

export const tripFiles: typeof phoneFiles = {
  list: async () => keys<string>(store),
  read: async (name) => get(name, store),
  async write(name, bytes) {
    await set(name, bytes, store);
    // Asks the browser not to evict a barcode when the disk runs low. Plain http can't ask.
    if (name.endsWith('.png')) void navigator.storage?.persist();
  },
  remove: async (name) => del(name, store),
  clear: async () => clear(store),
};
