import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';
import { pathOf, type Parsed } from '@core/api/call';
import { errorFromReply, throwIfRefused } from '@core/api/client';
import { authorizedFetch } from '@/api/client';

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

export type UploadCall = 'uploadDocument' | 'verifyFile';

export interface UploadOptions {
  /** Sent before the file. */
  fields?: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export const DOCUMENT_COPIES = {
  original: { call: 'downloadOriginal', extension: 'pdf' },
  signed: { call: 'downloadSigned', extension: 'pdf' },
  evidence: { call: 'downloadEvidence', extension: 'zip' },
} as const;

export type DocumentCopy = keyof typeof DOCUMENT_COPIES;

export function keptName(documentId: string, copy: DocumentCopy): string {
  return `${encodeURIComponent(documentId)}.${copy}.${DOCUMENT_COPIES[copy].extension}`;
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

export async function requestDocument(
  id: string,
  copy: DocumentCopy,
  signal: AbortSignal,
): Promise<Response> {
  const response = await authorizedFetch(pathOf(DOCUMENT_COPIES[copy].call, { id }), { signal });
  await throwIfRefused(response);
  return response;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function readUploadReply<Call extends UploadCall>(
  status: number,
  text: string,
): Parsed<Call, 'reply'> {
  const body = parseJson(text);
  if (status >= 300 || body === null) throw errorFromReply(body);
  return body as Parsed<Call, 'reply'>;
}
