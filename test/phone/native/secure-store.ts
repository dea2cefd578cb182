import { device } from '../device';

export default {
  getValueWithKeyAsync: async key => device.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void device.keychain.set(key, value),
  deleteValueWithKeyAsync: async key => void device.keychain.delete(key),
};
