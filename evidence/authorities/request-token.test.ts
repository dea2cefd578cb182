import { extendedUsage, makeIdentity } from '@dev/authorities/identity';
import {
  readTokenQuery,
  RECORD_POLICY,
  TIMESTAMP_POLICY,
  writeTokenResponse,
} from '@dev/authorities/tokens';
import { id_kp_timeStamping } from '@peculiar/asn1-x509';
import { answering, minutesAfter, outcomeOf, testAuthorities } from '@test/support/pki';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sha256 } from '../pki/digest';
import { readToken, tokenIn } from '../pki/token';

const NOW = new Date('2026-06-01T12:00:00.190Z');
const DIGEST = sha256(Buffer.from('contrato'));
const { sandbox, client, trust, scratch } = await testAuthorities(() => NOW);
const { timestamper, timestampRoot, recordProvider, recordRoot } = sandbox.identities;
const stamping = [extendedUsage([id_kp_timeStamping], true)];

async function issuer(policy, { signer, ...changes }) {
  const url = await answering(request =>
    writeTokenResponse({ ...readTokenQuery(request), policy, time: NOW, ...changes }, signer),
  );
  return { url, policy };
}

const COMMON_FAULTS = [
  ['is over other data', { digest: sha256(DIGEST) }, 'other data'],
  ['echoes another nonce', { nonce: Buffer.of(7) }, 'another request'],
  ['has another policy', { policy: '1.2.3' }, 'policy 1.2.3'],
  ['is dated long ago', { time: minutesAfter(NOW, -6) }, 'over 5 minutes'],
];

test('a token’s time is read to the millisecond', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999 }), milliseconds => {
      const time = new Date(Date.UTC(2026, 5, 1, 12, 0, 10, milliseconds));
      const response = writeTokenResponse({ digest: DIGEST, policy: '1.2.3', time }, timestamper);
      expect(readToken(tokenIn(response)).time).toEqual(time);
    }),
    { numRuns: 300 },
  );
});

describe('a time stamp', () => {
  test('is over the digest, at the authority’s time', async () => {
    const stamp = await client().timestamp(DIGEST);
    expect(stamp).toMatchObject({ time: NOW, testEvidence: true });
    expect(readToken(tokenIn(stamp.response)).imprint).toEqual(DIGEST);
  });

  test.each([
    ...COMMON_FAULTS,
    ['echoes no nonce', { nonce: undefined }, 'another request'],
    [
      'is signed with another key',
      { signer: { ...timestamper, privateKey: recordRoot.privateKey } },
      'certificate’s key',
    ],
    [
      'is signed without the usage',
      { signer: makeIdentity('Plain', { issuer: timestampRoot }) },
      'time stamps alone',
    ],
    [
      'is under a root trusted for records',
      { signer: makeIdentity('Other', { issuer: recordRoot, extensions: stamping }) },
      'no trusted authority',
    ],
  ])('that %s is refused', async (_, changes, cause) => {
    const timestamp = await issuer(TIMESTAMP_POLICY, { signer: timestamper, ...changes });
    const outcome = await outcomeOf(client({ timestamp }).timestamp(DIGEST));
    expect(outcome).toMatch(new RegExp(`^timestamp_unavailable.*${cause}`));
  });
});

describe('a conservation record', () => {
  test('needs neither a nonce nor the time-stamping usage', async () => {
    const token = readToken((await client().conserve(DIGEST)).token);
    expect(token).toMatchObject({ nonce: null, policy: RECORD_POLICY, imprint: DIGEST });
    expect(token.cms.signer.extendedUsages).toEqual([]);
  });

  test.each([
    ...COMMON_FAULTS,
    [
      'is signed by another holder under the same root',
      { signer: makeIdentity('Other', { issuer: recordRoot }) },
      'not a trusted record provider',
    ],
    ['is only a time stamp', { signer: timestamper }, 'not a trusted record provider'],
  ])('that %s is refused', async (_, changes, cause) => {
    const conservation = await issuer(RECORD_POLICY, { signer: recordProvider, ...changes });
    const outcome = await outcomeOf(client({ conservation }).conserve(DIGEST));
    expect(outcome).toMatch(new RegExp(`^conservation_unavailable.*${cause}`));
  });

  test.each([[[]], [[TIMESTAMP_POLICY]]])(
    'must have the configured policy, though the trust folder lists %j',
    async recordPolicies => {
      const store = { ...trust, recordPolicies };
      expect(await outcomeOf(client({}, store).conserve(DIGEST))).toBe('accepted');
      const other = await issuer(TIMESTAMP_POLICY, { signer: recordProvider });
      const conservation = { ...other, policy: RECORD_POLICY };
      expect(await outcomeOf(client({ conservation }, store).conserve(DIGEST))).toMatch('policy');
    },
  );

  test('needs the provider’s root as well as the provider', async () => {
    const records = [{ der: recordProvider.certificate.der, production: true }];
    expect(await outcomeOf(client({}, { ...trust, records }).conserve(DIGEST))).toMatch(
      'no trusted authority',
    );
  });

  const recordAt = (time: Date) =>
    writeTokenResponse({ digest: DIGEST, policy: RECORD_POLICY, time }, recordProvider);

  test('that comes as a bare token is kept as a whole answer, which openssl reads', async () => {
    const token = tokenIn(recordAt(NOW));
    const conservation = { url: await answering(() => token), policy: RECORD_POLICY };
    scratch.write('record.tsr', (await client({ conservation }).conserve(DIGEST)).response);
    scratch.openssl('ts -reply -in record.tsr -token_out -out token.der');
    expect(scratch.read('token.der')).toEqual(token);
  });

  test.each([
    [-600, 'accepted'],
    [6, 'over 5 minutes'],
  ])('at its hash’s address, dated %i minutes from now: %s', async (minutes, outcome) => {
    const origin = await answering((_, __, { method, url }) =>
      `${method} ${url}` === `GET /${DIGEST.toString('hex')}.der`
        ? recordAt(minutesAfter(NOW, minutes))
        : 'No',
    );
    const conservation = { url: `${origin}/{{hashHex}}.der`, policy: RECORD_POLICY };
    expect(await outcomeOf(client({ conservation }).conserve(DIGEST))).toMatch(outcome);
  });

  test('is found in a prefixed XML element, broken into lines', async () => {
    const lines = recordAt(NOW).toString('base64').replace(/.{76}/g, '$&&#13;\n');
    const url = await answering(() => `<n:a xmlns:n="urn:n"><n:Sello>${lines}</n:Sello></n:a>`);
    const template = { body: '{{request}}', contentType: 'text/plain', replyField: 'n:Sello' };
    const provider = client({ conservation: { url, policy: RECORD_POLICY, template } });
    expect(await outcomeOf(provider.conserve(DIGEST))).toBe('accepted');
  });

  test('is asked for by a base64 hash, and found in a list after a byte-order mark', async () => {
    const url = await answering(request => {
      const terms = { digest: Buffer.from(request.toString(), 'base64'), nonce: Buffer.of(7) };
      const record = writeTokenResponse(
        { ...terms, policy: RECORD_POLICY, time: NOW },
        recordProvider,
      );
      return `\uFEFF${JSON.stringify({ items: [{ nom151: record.toString('base64') }] })}`;
    });
    const template = { body: '{{ hashBase64 }}', contentType: 'text/plain', replyField: 'nom151' };
    const provider = client({ conservation: { url, policy: RECORD_POLICY, template } });
    expect(await outcomeOf(provider.conserve(DIGEST))).toBe('accepted');
  });

  test.each([
    ['{"file":"0 créditos"}', 'no record in “file”: “file: 0 créditos”'],
    ['{"file":null,"code":9}', 'no record in “file”: “code: 9”'],
    ['Servicio suspendido', 'no record in “file”: “Servicio suspendido”'],
  ])('that is refused with %s gives the provider’s words', async (reply, words) => {
    const template = { body: '{{hashHex}}', contentType: 'text/plain', replyField: 'file' };
    const conservation = { url: await answering(() => reply), policy: RECORD_POLICY, template };
    expect(await outcomeOf(client({ conservation }).conserve(DIGEST))).toContain(words);
  });
});
