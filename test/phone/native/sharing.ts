import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { device } from '../device';

export default {
  async shareAsync(uri) {
    const file = fileURLToPath(uri);
    device.shared.push({ name: path.basename(file), bytes: readFileSync(file) });
  },
  getSharedPayloads: () => device.incoming,
  getResolvedSharedPayloadsAsync: async () => [...device.incoming],
  clearSharedPayloads: () => device.incoming.splice(0),
};
