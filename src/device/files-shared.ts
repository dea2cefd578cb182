import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';

/** A file on this device: at `uri` on a phone, in `blob` in a browser. */
export interface LocalFile {
  name: string;
  size: number;
  uri: string;
  blob?: Blob;
}

/** From `start` up to, and without, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface PickOptions {
  /** Media types. Without them, any file. */
  types?: string[];
  multiple?: boolean;
}

/** A file's next bytes, or null at its end. */
export type NextChunk = () => Promise<Uint8Array | null>;

export interface FileToKeep {
  name: string;
  mediaType: string;
  next: NextChunk;
}

export async function openPicker({ types, multiple }: PickOptions): Promise<DocumentPickerAsset[]> {
  const { assets } = await getDocumentAsync({
    type: types,
    multiple,
    base64: false,
    // iOS has made a copy already. A second would leave that one, perhaps of a key, behind.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  return assets ?? [];
}

export function blobOf({ blob, name }: LocalFile): Blob {
  if (!blob) throw new Error(`${name} did not come from this browser`);
  return blob;
}
