// The prefix keeps the token out of getAllKeys, as on a phone.
const PREFIX = 'storage:';

export const keyValueStore = {
  getItem: async key => localStorage.getItem(PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length)),
};
