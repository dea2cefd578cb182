import { File, UploadType } from 'expo-file-system';
import type { LocalFile } from '@/device/files-shared';

export interface UploadOptions {
  headers?: Record<string, string>;
  /** Sent before the file. */
  fields?: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface MultipartRequest extends UploadOptions {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
}

export interface MultipartReply {
  status: number;
  body: string;
}

/** The system streams the file from disk. The reply comes back whatever its status. */
export function postMultipart(request: MultipartRequest): Promise<MultipartReply> {
  const { url, headers, file, fields, onProgress, signal } = request;
  return new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    // Android has no type to fall back on for a name without an extension.
    mimeType: 'application/octet-stream',
    headers,
    // An iOS background session waits for the network without end, so Retry would never show.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    signal,
  });
}
