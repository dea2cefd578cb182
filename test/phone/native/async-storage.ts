import { device } from '../device';

// The size of SQLite's cursor window on Android.
const MAX_ROW_BYTES = 2 * 1024 * 1024;

export default {
  async getItem(key) {
    const value = device.storage.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_ROW_BYTES) throw new Error('Row too big');
    return value;
  },
  setItem: async (key, value) => void device.storage.set(key, value),
  removeItem: async key => void device.storage.delete(key),
};
