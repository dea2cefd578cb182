import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { device } from '../device';

/** As on both systems, a picked file is copied into the cache under a random name. */
export default {
  async getDocumentAsync({ multiple }) {
    const folder = path.join(device.disk, 'cache', 'DocumentPicker');
    mkdirSync(folder, { recursive: true });
    const assets = device.nextPick.splice(0, multiple ? Infinity : 1).map(({ name, bytes }) => {
      const copy = path.join(folder, randomUUID() + path.extname(name));
      writeFileSync(copy, bytes);
      return { name, size: bytes.length, uri: pathToFileURL(copy).href };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};
