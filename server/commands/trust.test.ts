import { authority, makeIdentity } from '@dev/authorities/identity';
import { parseCertificate, toPem } from '@evidence/pki/certificate';
import { addTrustNotes } from '@evidence/trust/trust-notes';
import { PURPOSES } from '@evidence/trust/anchor';
import { loadTrust, saveAnchor } from '@evidence/trust/trust-store';
import { scratchFolder } from '@test/support/pki';
import { runCommand } from '@test/support/run-command';
import { hasSamples, readSample, samplePath } from '@test/support/samples';
import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { trustCommand } from './trust';

const scratch = scratchFolder();
const root = makeIdentity('Stamp Root', { extensions: authority(1) });
const below = makeIdentity('Stamp CA', { issuer: root, extensions: authority(0) });
const rootFile = scratch.write('root.cer', root.certificate.der);
const CONFIRMED = ['--for', 'timestamps', '--fingerprint', root.certificate.fingerprint];
let folder: string;

beforeEach(() => void (folder = scratch.at(randomUUID())));

const trust = (...args: string[]) => runCommand(trustCommand(), ...args, '--trust', folder);

/** For each purpose that has anchors, whether each is for production. */
async function standings() {
  const store = await loadTrust(folder);
  const used = PURPOSES.filter(purpose => store[purpose].length > 0);
  return Object.fromEntries(
    used.map(purpose => [purpose, store[purpose].map(each => each.production)]),
  );
}

test.each([
  [[]],
  [['--for', 'timestamps']],
  [['--for', 'timestamps', '--fingerprint', '0'.repeat(64)]],
])('an unknown root is not added with %j', async options => {
  const { errors, exitCode } = await trust('add', rootFile, ...options);
  expect(errors).toContain(root.certificate.fingerprint);
  expect(errors).toContain('--fingerprint');
  expect(exitCode).toBe(1);
  expect(existsSync(folder)).toBe(false);
});

test('a confirmed root brings in what it issued, for that purpose alone', async () => {
  const printed = scratch.openssl('x509 -inform der -in root.cer -noout -fingerprint -sha256');
  expect(
    await trust('add', rootFile, '--for', 'timestamps', '--fingerprint', printed),
  ).toMatchObject({ exitCode: 0 });
  const belowFile = scratch.write('below.cer', below.certificate.der);
  expect(await trust('add', belowFile, '--for', 'timestamps')).toMatchObject({ exitCode: 0 });
  expect(await trust('add', belowFile, '--for', 'signers')).toMatchObject({ exitCode: 1 });
  expect(await standings()).toEqual({ timestamps: [true, true] });
  expect((await trust('list')).out).toContain(
    `Stamp Root\n    ${root.certificate.fingerprint}\n    production`,
  );
});

test('a root is for tests if added so, or if only copied into the folder', async () => {
  await trust('add', rootFile, ...CONFIRMED, '--test');
  await saveAnchor(folder, 'signers', root.certificate.der);
  expect(await standings()).toEqual({ signers: [false], timestamps: [false] });
});

test('a provider added without a policy is told to need one, which can be added alone', async () => {
  const { out } = await trust('add', rootFile, ...CONFIRMED, '--for', 'records');
  expect(out).toMatch(/no record is trusted.*lacre trust add --policy/s);
  await expect(trust('add')).rejects.toThrow('--policy');
  for (const time of ['first', 'second']) {
    expect((await trust('add', '--policy', '2.999.1')).out, time).toContain('policies:\n  2.999.1');
  }
  expect(await loadTrust(folder)).toMatchObject({
    records: [{ production: true }],
    recordPolicies: ['2.999.1'],
  });
});

const pem = toPem([below.certificate.der, root.certificate.der]);
const zip = new JSZip()
  .file('CA/ROOT.CER', root.certificate.der)
  .file('CA/both.crt', pem)
  .file('leeme.txt', 'hola')
  .file('__MACOSX/CA/._ROOT.CER', 'x');

test.each([
  ['PEM from Windows', `\uFEFFBag Attributes\n${pem}`.replaceAll('\n', '\r\n')],
  ['PEM in UTF-16', Buffer.from(`\uFEFF${pem}`, 'utf16le')],
  ['a ZIP', await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' })],
])('reads %s', async (_, contents) => {
  await trust('add', scratch.write('download', contents), ...CONFIRMED);
  expect(await standings()).toEqual({ timestamps: [true, true] });
});

test('names the file or option at fault', async () => {
  await expect(trust('add', scratch.write('page.cer', '<html>'))).rejects.toThrow(
    'page.cer is not a certificate',
  );
  await expect(trust('add', scratch.at('absent.cer'))).rejects.toThrow('absent.cer');
  await expect(trust('add', rootFile, '--fingerprint', 'AB:CD')).rejects.toThrow(
    '64 hexadecimal digits',
  );
  await expect(trust('list')).rejects.toThrow('no trust folder');
  await trust('add', rootFile, ...CONFIRMED);
  writeFileSync(path.join(folder, 'trust.json'), '{');
  await expect(trust('list')).rejects.toThrow('trust.json cannot be read');
});

describe.skipIf(!hasSamples)('real certificates', () => {
  test('SAT’s and the Secretaría de Economía’s find their places', async () => {
    const sat = ['ARC5', 'ARC6', 'AC5', 'AC6', 'AC7'].map(name =>
      samplePath('pki', 'ca-prod', `${name}.cer`),
    );
    const others = [samplePath('pki', 'nom151'), samplePath('pki', 'ocsp', 'responder-AC7.cer')];
    const { out, errors, exitCode } = await trust(
      'add',
      ...sat,
      ...others,
      '--policy',
      '2.16.484.101.10.316.2.1.1.2.1',
    );
    expect(out).toContain('(SAT AC7)');
    expect(errors).toContain('It is not needed');
    expect(exitCode).toBe(0);
    expect(await standings()).toEqual({
      signers: Array(5).fill(true),
      timestamps: [true],
      records: [true, true],
    });
    expect((await loadTrust(folder)).recordPolicies).toEqual(['2.16.484.101.10.316.2.1.1.2.1']);
  });

  test('a recognised root is not taken for another purpose', async () => {
    const file = samplePath('pki', 'ca-prod', 'ARC6.cer');
    expect(await trust('add', file, '--for', 'records')).toMatchObject({ exitCode: 1 });
  });

  test('SAT’s test authorities never count as production', async () => {
    const { fingerprint } = parseCertificate(readSample('pki', 'ca-test', 'ARC_UAT_2022.cer'));
    const args = ['add', samplePath('pki', 'ca-test'), '--fingerprint', fingerprint];
    expect((await trust(...args)).errors).toContain('private keys are public');
    expect(await standings()).toEqual({});

    await trust(...args, '--test');
    await addTrustNotes(folder, { confirmed: [`signers/${fingerprint}`] });
    expect(await standings()).toEqual({ signers: Array(6).fill(false) });
  });
});
