/** Stands in for the phone's cache folder. */
export const files = new Map<string, string>();

export const articleFiles = {
  read: async (name) => files.get(name),
  write: async (name, text) => void files.set(name, text),
  remove: async (name) => void files.delete(name),
  clear: async () => files.clear(),
};
