import { routeOf, type Parsed } from '@core/api/call';
import { errorFromReply } from '@core/api/client';
import type { LocalFile } from '@/device/files-shared';
import { requestHeaders, serverUrl } from './client';
import { postMultipart, type UploadOptions } from './multipart';

type UploadCall = 'uploadDocument' | 'verifyFile';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export async function uploadFile<Call extends UploadCall>(
  call: Call,
  file: LocalFile,
  options: UploadOptions = {},
): Promise<Parsed<Call, 'reply'>> {
  const url = serverUrl(routeOf(call).path);
  const { status, body } = await postMultipart({
    url,
    headers: requestHeaders(),
    file,
    ...options,
  });
  const reply = parseJson(body);
  if (status >= 300 || reply === null) throw errorFromReply(reply);
  return reply as Parsed<Call, 'reply'>;
}
