import { blobOf } from '@/device/files-shared';
import type { MultipartReply, MultipartRequest } from './multipart';

/** Over XMLHttpRequest, since fetch reports no progress for an upload. */
export async function postMultipart(request: MultipartRequest): Promise<MultipartReply> {
  const { url, headers, file, fields = {}, onProgress, signal } = request;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', blobOf(file), file.name);

  const xhr = new XMLHttpRequest();
  xhr.open('POST', url);
  for (const header of Object.entries(headers)) xhr.setRequestHeader(...header);
  xhr.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
  signal?.throwIfAborted();
  signal?.addEventListener('abort', () => xhr.abort());
  await new Promise(resolve => {
    xhr.onloadend = resolve;
    xhr.send(form);
  });
  if (xhr.status === 0) throw new Error('The upload got no reply');
  return { status: xhr.status, body: xhr.responseText };
}
