import { answering } from '@test/support/pki';
import { expect, test, vi } from 'vitest';
import { getWhenReady, post } from './http';

const MESSAGE = { contentType: 'application/timestamp-query', body: Buffer.from('query') };
const call = (url: string, timeoutMs = 30_000) => post({ url }, MESSAGE, timeoutMs);

test('sends the body with its length and the configured headers', async () => {
  const url = await answering((body, _, { headers }) =>
    JSON.stringify({ ...headers, body: `${body}` }),
  );
  const reply = await post({ url, headers: { 'X-Api-Key': 'secret' } }, MESSAGE, 30_000);
  expect(JSON.parse(`${reply}`)).toMatchObject({
    body: 'query',
    'content-length': '5',
    'content-type': MESSAGE.contentType,
    'x-api-key': 'secret',
  });
});

test('never follows a redirect', async () => {
  const elsewhere = vi.fn(() => 'answer');
  const location = await answering(elsewhere);
  const url = await answering((_, response) => response.writeHead(307, { location }).end());
  await expect(call(url)).rejects.toThrow('HTTP 307');
  expect(elsewhere).not.toHaveBeenCalled();
});

test.each([
  ['never answers', () => {}],
  ['stops halfway', (_, response) => response.write('half')],
])('gives up on a service that %s', async (_, answer) => {
  await expect(call(await answering(answer), 200)).rejects.toThrow('No answer within 200 ms');
});

test('stops reading an endless reply', async () => {
  const url = await answering((_, response) => {
    const more = () => response.write(Buffer.alloc(100_000));
    response.on('drain', more);
    more();
  });
  await expect(call(url)).rejects.toThrow('over 256 KB');
});

test('tries a new connection where a kept one was closed, and no further', async () => {
  const hangUp = (_, response) => response.destroy();
  const answer = vi.fn(hangUp);
  answer.mockReturnValueOnce('first').mockImplementationOnce(hangUp).mockReturnValueOnce('second');
  const url = await answering(answer);
  expect(`${await call(url)} ${await call(url)}`).toBe('first second');
  await expect(call(url)).rejects.toThrow('socket hang up');
  expect(answer).toHaveBeenCalledTimes(5);
});

test('quotes a refusal on one short line, without what it repeats of the request', async () => {
  const url = await answering((_, response) => {
    const message = `Sin saldo\n\u001b para key-123 con hunter2&x. ${'y más '.repeat(100)}`;
    response.writeHead(402).end(JSON.stringify({ error: { code: 7, message } }));
  });
  const message = { contentType: 'text/xml', body: Buffer.from('<Clave>hunter2&amp;x</Clave>') };
  await expect(
    post({ url, headers: { authorization: 'Bearer key-123' } }, message, 30_000),
  ).rejects.toThrow(
    /^The service answered HTTP 402: “(?=code: 7; message: Sin saldo para … con …\.).{300}”$/,
  );
});

test('asks again until the service has the answer ready', async () => {
  const answer = vi.fn((_, __, request) => request.method);
  answer
    .mockImplementationOnce((_, response) => response.writeHead(202).end('Accepted'))
    .mockReturnValueOnce('');
  expect(`${await getWhenReady({ url: await answering(answer) }, 30_000)}`).toBe('GET');
});

test('gives up on a service that is never ready', async () => {
  const url = await answering((_, response) => response.writeHead(202).end());
  await expect(getWhenReady({ url }, 200)).rejects.toThrow('No answer within 200 ms');
});
