import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { device } from '../device';

function copyInto(place: string, { name, bytes }) {
  const folder = path.join(device.disk, place);
  mkdirSync(folder, { recursive: true });
  const copy = path.join(folder, randomUUID() + path.extname(name));
  writeFileSync(copy, bytes);
  return pathToFileURL(copy).href;
}

/** iOS hands over a temporary copy and Android an address. The module may copy either again. */
export default {
  async getDocumentAsync({ multiple, copyToCacheDirectory }) {
    const isIos = require('react-native').Platform.OS === 'ios';
    const assets = device.nextPick.splice(0, multiple ? Infinity : 1).map(file => {
      const given = isIos ? copyInto('tmp', file) : `content://documents/${randomUUID()}`;
      const uri = copyToCacheDirectory ? copyInto('cache/DocumentPicker', file) : given;
      return { name: file.name, size: file.bytes.length, uri };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};
