import { Asset } from 'expo-asset';
import { PACK_END, type Pack } from '@viewer/packs';
import { PACK_ASSETS } from './viewer-pack-assets';

// The browser may empty its cache at any time. These last as long as the tab's documents do.
const held = new Map<Pack, Blob>();
/** The cache may hold a bad reply for these, and would give it again for a year. */
const spoilt = new Set<Pack>();

export async function loadPack(pack: Pack, request?: RequestInit): Promise<Blob> {
  const known = held.get(pack);
  if (known) return known;
  const cache = spoilt.has(pack) ? 'reload' : 'default';
  const response = await fetch(Asset.fromModule(PACK_ASSETS[pack]).uri, { ...request, cache });
  const blob = await response.blob();
  if ((await blob.slice(-PACK_END.length).text()) !== PACK_END) {
    spoilt.add(pack);
    throw new Error(`The server answered ${response.status}, and not with the whole of ${pack}`);
  }
  held.set(pack, blob);
  return blob;
}
