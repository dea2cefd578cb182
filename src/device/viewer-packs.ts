import { Asset } from 'expo-asset';
import type { Pack } from '@viewer/packs';
import { PACK_ASSETS } from './viewer-pack-assets';

/** Gives the pack's address. A phone has them all in the app, from where Android copies one out. */
export async function loadPack(pack: Pack): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(PACK_ASSETS[pack]).downloadAsync();
  return localUri ?? uri;
}
