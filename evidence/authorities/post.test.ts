import { answering } from '@test/support/pki';
import { expect, test, vi } from 'vitest';
import { post } from './post';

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
