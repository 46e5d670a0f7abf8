import { phoneState } from '../../phoneState';

export const asyncStorage = phoneState('asyncStorage', () => ({
  items: new Map(),
}));

export default {
  getItem: async key => asyncStorage.items.get(key) ?? null,
  getAllKeys: async () => [...asyncStorage.items.keys()],
  async setItem(key, value) {
    asyncStorage.items.set(key, value);
  },
  async removeItem(key) {
    asyncStorage.items.delete(key);
  },
};
