import { request } from 'node:http';

export const FILE_PART =
  '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF';

/** An upload that declares its length, unless that is null, sends only its start, and stays open. */
export function openUpload(url: string, sizeBytes: number | null, headers = {}, start = FILE_PART) {
  const call = request(url, {
    method: 'POST',
    agent: false,
    headers: {
      ...headers,
      'content-type': 'multipart/form-data; boundary=x',
      ...(sizeBytes === null ? {} : { 'content-length': sizeBytes }),
    },
  });
  const upload = {
    status: undefined as number | undefined,
    hangUp: () => void call.destroy(),
    call,
  };
  call.on('response', reply => (upload.status = reply.resume().statusCode)).on('error', () => {});
  return Object.assign(upload, { sent: new Promise(sent => call.write(start, sent)) });
}
