import { Asset } from 'expo-asset';
import type { Pack } from '@viewer/packs';
import { PACK_ASSETS } from './viewer-pack-assets';

// The browser may empty its cache at any time. These last as long as the tab's documents do.
const held = new Map<Pack, Blob>();

export async function loadPack(pack: Pack, request?: RequestInit): Promise<Blob> {
  const known = held.get(pack);
  if (known) return known;
  const response = await fetch(Asset.fromModule(PACK_ASSETS[pack]).uri, request);
  if (!response.ok) throw new Error(`The server answered ${response.status} for ${pack}`);
  const blob = await response.blob();
  held.set(pack, blob);
  return blob;
}
