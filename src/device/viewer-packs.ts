import { Asset } from 'expo-asset';
import type { Pack } from '@viewer/packs';
import { PACK_ASSETS } from './viewer-pack-assets';

// A second copy, begun beside the first, would empty the file while the first is being read.
const copying = new Map<Pack, Promise<Asset>>();

/** Gives the pack's address. A phone has them all in the app, from where Android copies one out. */
export async function loadPack(pack: Pack): Promise<string> {
  const copy = copying.get(pack) ?? Asset.fromModule(PACK_ASSETS[pack]).downloadAsync();
  copying.set(pack, copy);
  const { localUri, uri } = await copy.finally(() => copying.delete(pack));
  return localUri ?? uri;
}
