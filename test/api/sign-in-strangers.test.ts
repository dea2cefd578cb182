import { codeFrom } from '@test/support/people';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { openOffice } from './office';

const office = await openOffice({
  env: { LACRE_TRUSTED_PROXIES: '127.0.0.1', LACRE_LOG_LEVEL: 'silent' },
});
afterAll(() => office.close());

/** Someone at a network address, as the proxy reports it, who claims a mailbox. */
function claimant(email, ip) {
  const headers = { 'x-forwarded-for': ip, 'x-forwarded-proto': 'https' };
  const ask = () => office.nobody.outcome('requestCode', { body: { email } }, headers);
  return {
    ask,
    newCode: () => codeFrom(office, email, async () => expect(await ask()).toBe('204')),
    async type(code) {
      const reply = await office.nobody.request('verifyCode', { body: { email, code } }, headers);
      const { error } = await reply.json();
      return error ? (error.reason ?? error.code) : 'in';
    },
  };
}

async function repeat(times, act) {
  const results = [];
  for (let index = 0; index < times; index++) results.push(await act(index));
  return results;
}
const granted = outcomes => outcomes.filter(outcome => outcome === '204').length;

async function pester(stranger) {
  await repeat(11, stranger.ask);
  await repeat(20, () => stranger.type('wrong'));
}

it('lets the owner in after a stranger has used up their own requests and tries', async () => {
  await pester(claimant('before@example.com', '203.0.113.1'));
  const owner = claimant('before@example.com', '203.0.113.2');
  expect(await owner.type(await owner.newCode())).toBe('in');
});

it.each([
  ['the same network', '198.51.100.1'],
  ['another network', '198.51.100.2'],
])('keeps the owner’s code, typed on %s, whatever a stranger does meanwhile', async (_, ip) => {
  const email = `${ip}@example.com`;
  const code = await claimant(email, '198.51.100.1').newCode();
  await pester(claimant(email, '203.0.113.1'));
  expect(await repeat(2, () => claimant(email, ip).type(code))).toEqual(['in', 'invalid_code']);
});

it('counts an IPv6 /64 as one stranger, and rations a /48', async () => {
  const from = ip => claimant('six@example.com', ip);
  expect(granted(await repeat(12, host => from(`2001:db8:1::${host}`).ask()))).toBe(10);
  expect(granted(await repeat(20, net => from(`2001:db8:1:${net + 1}::1`).ask()))).toBe(12);
  const owner = from('2001:db8:2::1');
  expect(await owner.type(await owner.newCode())).toBe('in');
});

it('gives all other networks together 15 guesses at a code', async () => {
  const from = ip => claimant('guessed@example.com', ip);
  const code = await from('198.51.100.1').newCode();
  await Promise.all(Array.from({ length: 15 }, (_, host) => from(`203.0.113.${host}`).type('0')));
  expect(await from('203.0.113.99').type(code)).toBe('invalid_code');
  expect(await from('198.51.100.1').type(code)).toBe('in');
});

it('mails an address 100 codes an hour for a crowd, and more where its owner has signed in', async () => {
  const from = ip => claimant('crowd@example.com', ip);
  const owner = from('198.51.100.1');
  await owner.type(await owner.newCode());
  const crowd = Array.from({ length: 110 }, (_, host) => from(`203.0.113.${host}`).ask());
  expect(granted(await Promise.all(crowd))).toBe(99);
  expect(await office.mailTo('crowd@example.com')).toHaveLength(100);
  expect(await owner.type(await owner.newCode())).toBe('in');
});

it('says to ask for a new code from the fifth wrong one, and then takes the new one', async () => {
  const owner = claimant('clumsy@example.com', '198.51.100.1');
  const code = await owner.newCode();
  expect(await repeat(6, index => owner.type(index < 5 ? 'wrong' : code))).toEqual([
    ...Array(4).fill('invalid_code'),
    ...Array(2).fill('too_many_wrong_codes'),
  ]);
  expect(await claimant('clumsy@example.com', '198.51.100.2').type(code)).toBe('invalid_code');
  expect(await owner.type(await owner.newCode())).toBe('in');
});

it('counts no request during a mail outage, and keeps the code from before it', async () => {
  const owner = claimant('outage@example.com', '198.51.100.1');
  const code = await owner.newCode();
  office.mailbox.setFault({ down: true });
  onTestFinished(() => office.mailbox.setFault({}));
  expect(new Set(await repeat(12, owner.ask))).toEqual(new Set(['503 mail_unavailable']));
  office.mailbox.setFault({});
  expect(await owner.type(code)).toBe('in');
  expect(granted(await repeat(10, owner.ask))).toBe(9);
});

it('says when the mail server refuses the address', async () => {
  const mistyped = claimant('ana@example.invalid', '198.51.100.1');
  expect(await mistyped.ask()).toBe('422 email_undeliverable');
});
