import { pathOf, type CallName, type ParamsOf, type Parsed } from '@core/api/call';
import type { CALLS } from '@core/api/calls';
import { errorFromReply } from '@core/api/client';
import type { LocalFile } from '@/device/files-shared';
import { requestHeaders, serverUrl, watchReply } from './client';
import { postMultipart, type UploadOptions } from './multipart';
import { UnreachableError } from './unreachable-error';
import { newWriteKey, untilAnswered, writeHeaders } from './writes';

type UploadCall = {
  [Name in CallName]: (typeof CALLS)[Name] extends { multipart: object } ? Name : never;
}[CallName];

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
  { params, ...options }: UploadOptions & { params?: ParamsOf<Call> } = {},
): Promise<Parsed<Call, 'reply'>> {
  const url = serverUrl(pathOf(call, params ?? ({} as ParamsOf<Call>)));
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

/** One write, repeated under its key while there is no answer. */
export function uploadOnce<Call extends UploadCall>(
  call: Call,
  file: LocalFile,
  params: ParamsOf<Call>,
  fields: Record<string, string>,
): Promise<Parsed<Call, 'reply'>> {
  const headers = writeHeaders(newWriteKey());
  return untilAnswered(() =>
    uploadFile(call, file, { params, headers, fields: { fileName: file.name, ...fields } }),
  );
}
