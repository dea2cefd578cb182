import { routeOf, type Parsed } from '@core/api/call';
import { errorFromReply } from '@core/api/client';
import type { LocalFile } from '@/device/files-shared';
import { requestHeaders, serverUrl, watchReply } from './client';
import { postMultipart, type UploadOptions } from './multipart';
import { UnreachableError } from './unreachable-error';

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
  const headers = { ...requestHeaders(), ...options.headers };
  const { status, body } = await watchReply(
    postMultipart({ ...options, url, headers, file }),
    answer => parseJson(answer.body) !== null,
  );
  const reply = parseJson(body);
  if (status >= 300) throw errorFromReply(reply);
  if (reply === null) throw new UnreachableError();
  return reply as Parsed<Call, 'reply'>;
}
