import fc from 'fast-check';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { isAllowedUrl, isPublicAddress, publicOnly } from './address-guard';
import { postWebhook } from './post-webhook';

const resolvingTo =
  (...addresses) =>
  (_name, options, done) =>
    options.all
      ? done(
          null,
          addresses.map(address => ({ address, family: 4 })),
        )
      : done(null, addresses[0], 4);

describe('the address check', () => {
  it.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.2',
    '169.254.1.1',
    '172.31.255.255',
    '192.168.1.1',
    '198.18.0.1',
    '224.0.0.1',
    '255.255.255.255',
    '::',
    '::1',
    '::a00:1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fd00::1',
    'fe80::1',
    'fec0::1',
    'ff02::1',
  ])('%s is not public', address => {
    expect(isPublicAddress(address)).toBe(false);
  });

  it.each(['11.0.0.1', '172.32.0.1', '2600::1'])('%s is public', address => {
    expect(isPublicAddress(address)).toBe(true);
  });

  it.each([
    ['https://example.com/hook', true, true],
    ['http://example.com/hook', false, false],
    ['ftp://127.0.0.1/', false, false],
    ['https://LOCALHOST/', false, true],
    ['http://127.0.0.1:8080/', false, true],
    ['https://[fd00::1]/', false, true],
    ['http://10.0.0.1/', false, false],
  ])('%s: %s by default, %s where private addresses are allowed', (url, byDefault, whenAllowed) => {
    expect([false, true].map(allow => isAllowedUrl(new URL(url), allow))).toEqual([
      byDefault,
      whenAllowed,
    ]);
  });

  it('refuses a private address however a URL spells it', () => {
    fc.assert(
      fc.property(fc.constantFrom(10, 127), fc.nat(0xffffff), (first, rest) => {
        const number = first * 2 ** 24 + rest;
        const mapped = `[::ffff:${(number >>> 16).toString(16)}:${(number & 0xffff).toString(16)}]`;
        for (const host of [
          number,
          `0x${number.toString(16)}`,
          `0${number.toString(8)}`,
          `${first}.${rest}`,
          mapped,
        ]) {
          expect(isAllowedUrl(new URL(`https://${host}/`), false)).toBe(false);
        }
      }),
    );
  });

  it('passes a name only when all of its addresses are public', async () => {
    const errorFor = (...addresses) =>
      new Promise(resolve =>
        publicOnly(resolvingTo(...addresses))('hook.example.com', { all: true }, resolve),
      );
    expect(await errorFor('11.0.0.1')).toBeNull();
    expect(await errorFor('11.0.0.1', '10.0.0.1')).toBeInstanceOf(Error);
  });
});

it('opens no connection to a name that resolves to loopback, unless that is allowed', async () => {
  let connections = 0;
  const server = createServer(socket => {
    connections += 1;
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const post = (host, allowPrivate) =>
    postWebhook(
      new URL(`https://${host}:${server.address().port}/`),
      { headers: {}, body: '', allowPrivate },
      resolvingTo('127.0.0.1'),
    );

  expect(await post('hook.example.com', false)).toMatchObject({ failure: 'private_address' });
  expect(await post('127.0.0.1', false)).toMatchObject({ failure: 'private_address' });
  expect(connections).toBe(0);
  expect(await post('hook.example.com', true)).toMatchObject({ failure: 'unreachable' });
  expect(connections).toBe(1);
});
