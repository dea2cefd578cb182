import { AwsV4Signer } from 'aws4fetch';
import { createReadStream } from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { S3Settings } from '../settings/settings';
import { CHUNK_BYTES, type FileStore } from './file-store';
import { digestOf } from './digest-of';
import { isKeyTaken, isPassing, throwRefusal } from './s3-refusal';
import type { ScratchFile } from './storage';

/** A download also stands still while its own reader does, so it is given longer. */
const BODY_PATIENCE = 6;
const PAUSES_BEFORE_REPEAT_MS = [100, 400, 1000];

export function createS3Store({ url, timeoutMs, ...account }: S3Settings): FileStore {
  const transport = url.startsWith('https:') ? https : http;
  const cache = new Map<string, ArrayBuffer>();

  // Not fetch, whose only time limit is on the whole transfer.
  async function sendOnce(
    method: string,
    key: string,
    file?: ScratchFile,
  ): Promise<IncomingMessage> {
    const signed = await new AwsV4Signer({
      ...account,
      service: 's3',
      cache,
      method,
      url: url + key,
      headers: file && {
        'content-length': String(file.sizeBytes),
        'x-amz-content-sha256': file.sha256,
        // Object Lock demands a checksum, and this is the one that every store knows.
        'content-md5': (await digestOf('md5', createReadStream(file.path))).toString('base64'),
        'if-none-match': '*',
      },
    }).sign();
    const headers = Object.fromEntries(signed.headers);
    return new Promise((resolve, reject) => {
      const request = transport.request(signed.url, { method, headers, timeout: timeoutMs });
      request.on('error', reject);
      request.on('timeout', () => request.destroy(new Error('The store did not answer in time')));
      request.on('response', response => {
        request.setTimeout(timeoutMs * BODY_PATIENCE);
        const { statusCode } = response;
        // A page from something in front of the store may say 200 too, but has no entity tag.
        const succeeded =
          method === 'DELETE' ? statusCode === 204 : statusCode === 200 && response.headers.etag;
        if (succeeded) return resolve(response);
        resolve(throwRefusal(method, response).finally(() => request.destroy()));
      });
      if (!file) return void request.end();
      pipeline(createReadStream(file.path, { highWaterMark: CHUNK_BYTES }), request).catch(reject);
    });
  }

  async function send(method: string, key: string, file?: ScratchFile): Promise<IncomingMessage> {
    for (const pause of PAUSES_BEFORE_REPEAT_MS) {
      try {
        return await sendOnce(method, key, file);
      } catch (error) {
        if (!isPassing(error)) throw error;
        await sleep(pause);
      }
    }
    return sendOnce(method, key, file);
  }

  const lengthOf = ({ headers }: IncomingMessage): number => Number(headers['content-length']);
  const sizeOf = async (key: string): Promise<number> =>
    lengthOf((await send('HEAD', key)).resume());

  async function holds(key: string, { sha256 }: ScratchFile): Promise<boolean> {
    return (await digestOf('sha256', await send('GET', key))).toString('hex') === sha256;
  }

  return {
    async put(key, file) {
      try {
        (await send('PUT', key, file)).resume();
      } catch (error) {
        // A try that seemed to fail may have stored the file.
        if (!(isKeyTaken(error) && (await holds(key, file)))) throw error;
      }
      if ((await sizeOf(key)) !== file.sizeBytes)
        throw new Error('The store did not keep the file');
    },
    async open(key) {
      const stream = await send('GET', key);
      return { stream, sizeBytes: lengthOf(stream) };
    },
    async *lend(key) {
      yield* await send('GET', key);
    },
    sizeOf,
    async remove(key) {
      (await send('DELETE', key)).resume();
    },
  };
}
