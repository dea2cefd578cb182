import { verifyCommand } from '@server/commands/verify';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { afterAll, expect, test, vi } from 'vitest';
import {
  createDraft,
  download,
  sendEnvelope,
  sign,
  signatory,
  whenSealed,
} from '../support/envelopes';
import { intercept } from '../support/intercept';
import { signIn } from '../support/people';
import { scratchFolder } from '../support/pki';
import { flipped, rezipped } from '../support/reports';
import { runCommand } from '../support/run-command';
import { startTestSandbox } from '../support/sandbox';
import { addMember, foundTeam, teamClient } from '../support/teams';
import { waitFor } from '../support/wait-for';

const sandbox = await startTestSandbox();
afterAll(() => sandbox.close());
const scratch = scratchFolder();
const [admin, signer] = [await signIn(sandbox, 'fernando'), await signIn(sandbox)];
const team = await foundTeam(admin);
const query = { teamId: team.id };

const TITLE = '=Crédito: "Muñoz", 1/2';
const sent = await sendEnvelope(admin, {
  ...query,
  title: TITLE,
  externalId: '00142',
  documents: ['Pagaré.pdf', 'PAGARÉ.pdf', 'CON.pdf'],
  participants: [signatory(signer)],
});
const sealed = await whenSealed(admin, await sign(signer, sent));
await createDraft(admin, { ...query, title: 'Vacío', documents: [] });
const zip = await admin.api('exportArchive', { query });

const rowsOf = (csv: Buffer) =>
  Papa.parse(String(csv), { header: true, skipEmptyLines: true }).data;
const rows = rowsOf(await admin.api('exportIndex', { query: { ...query, ids: sealed.id } }));
const [pdfs, evidence] = ['Signed PDF', 'Evidence file'].map(title => rows.map(row => row[title]));

const verify = (...args: string[]) =>
  runCommand(verifyCommand(), '--trust', `${sandbox.dataDir}/trust`, ...args);
async function problemsIn(bytes: Uint8Array) {
  const { out, exitCode } = await verify(scratch.write('changed.zip', bytes), '--json');
  expect([exitCode, JSON.parse(out).verdict]).toEqual([1, 'invalid']);
  return JSON.parse(out).problems.map(({ problem, path }) => `${problem} ${path}`);
}

/** Has the server's storage call `before` ahead of opening each file. */
function onOpen(before: (key: string) => unknown) {
  intercept(sandbox, 'storage', 'lend', async function* (lend, key) {
    await before(key);
    yield* lend();
  });
}

test('the index is in the caller’s language, and safe for Excel', async () => {
  const response = await admin.request('exportIndex', { query }, { 'accept-language': 'es' });
  const csv = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get('content-length')).toBe(`${csv.length}`);
  expect(csv.toString('hex', 0, 3)).toBe('efbbbf');
  const [draft, first, ...others] = rowsOf(csv);
  expect(draft).toMatchObject({ Sobre: 'Vacío', Estado: 'Borrador', Documento: '' });
  expect(others).toHaveLength(2);
  expect(first).toMatchObject({
    Sobre: `'${TITLE}`,
    'ID externo': "'00142",
    'RFC de los firmantes': signer.taxId,
    'Enviado (hora CDMX)': new Date(sealed.sentAt).toLocaleString('sv', {
      timeZone: 'America/Mexico_City',
    }),
  });
});

test('holds only what the caller may see', async () => {
  const member = await signIn(sandbox, 'kemper');
  expect(await member.outcome('exportArchive', { query })).toBe('404 not_found');
  await addMember(admin, team, member);
  expect(rowsOf(await member.api('exportIndex', { query }))).toEqual([]);
  expect(rowsOf(await signer.api('exportIndex')).map(row => row['External ID'])).toEqual([
    '',
    '',
    '',
  ]);
});

test('covers every match, and stops for a caller who loses access on the way', async () => {
  const token = await teamClient(sandbox, admin, team);
  const body = { title: 'Lote', ordering: 'parallel' };
  for (let count = 0; count < 101; count++) await token.api('createEnvelope', { body });
  expect(rowsOf(await token.api('exportIndex', { query: { q: 'Lote' } }))).toHaveLength(101);

  const contents = { title: 'Lote', documents: ['a.pdf', 'b.pdf', 'c.pdf'] };
  const latest = await sendEnvelope(admin, {
    ...query,
    ...contents,
    participants: [signatory(admin)],
  });
  await whenSealed(admin, await sign(admin, latest));
  let revoking;
  onOpen(() => (revoking ??= admin.api('revokeApiToken', { id: token.tokenId })));
  await expect(token.api('exportArchive')).rejects.toThrow(TypeError);
});

test('unzip finds each file where the index says, and the command accepts both forms', async () => {
  const file = scratch.write('export.zip', zip);
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  execFileSync('unzip', ['-q', file, '-d', scratch.at('out')], { env });
  expect(pdfs.map(path => path.split('/')[1])).toEqual([
    'Pagaré (signed).pdf',
    'PAGARÉ (2) (signed).pdf',
    '_CON (signed).pdf',
  ]);
  for (const [at, { id }] of sealed.documents.entries()) {
    const unpacked = (path: string) => readFileSync(scratch.at(`out/${path}`));
    expect(unpacked(pdfs[at]).equals(await download(admin, id, 'signed'))).toBe(true);
    expect(unpacked(evidence[at]).equals(await download(admin, id, 'evidence'))).toBe(true);
  }
  const again = scratch.write('again.zip', await rezipped(zip, z => z.file('.DS_Store', '')));
  for (const place of [file, again, scratch.at('out')]) {
    expect(await verify(place)).toMatchObject({
      exitCode: 0,
      out: expect.stringMatching(/^VALID\nValid files: 6 of 6.\n.*exactly.*\nTest evidence/),
    });
  }
  const alone = await verify(scratch.at(`out/${pdfs[0].split('/')[0]}`), '--lang', 'es');
  expect(alone).toMatchObject({ exitCode: 0, out: expect.stringContaining('No hay índice') });
});

test('the command names what is missing, extra, swapped, changed or misdescribed', async () => {
  const changed = await rezipped(zip, async files => {
    const read = (path: string) => files.file(path).async('nodebuffer');
    const [first, second] = [await read(pdfs[0]), await read(pdfs[1])];
    const index = String(await read('index.csv')).replace('CON.pdf', 'Otro.pdf');
    files.file(pdfs[0], second).file(pdfs[1], flipped(second, 100)).file(evidence[0], first);
    files.remove(evidence[2]).file('more.pdf', first).file('index.csv', index);
  });
  expect(await problemsIn(changed)).toEqual([
    `swapped ${pdfs[0]}`,
    `swapped ${evidence[0]}`,
    `invalid ${pdfs[1]}`,
    `misdescribed ${pdfs[2]}`,
    'extra more.pdf',
    `missing ${evidence[2]}`,
  ]);
  // The first letter of the first file's name, in its own header alone.
  expect(await problemsIn(flipped(zip, 30))).toEqual(['damaged ']);
});

test('the command passes no export that was cut, and none without a signed file', async () => {
  const afterEvidence = zip.lastIndexOf('PK\x03\x04');
  const empty = await admin.api('exportArchive', { query: { q: 'nada' } });
  for (const bytes of [zip.subarray(0, afterEvidence), zip.subarray(0, -1), empty]) {
    expect((await verify(scratch.write('cut.zip', bytes))).exitCode).toBe(1);
  }
});

test('a file that cannot be read cuts the connection, or is an error if it is the first', async () => {
  let broken = sealed.documents[2].signedStorageKey;
  onOpen(key => key === broken && Promise.reject(new Error('The disk is gone')));
  await expect(signer.api('exportArchive')).rejects.toThrow(TypeError);
  broken = sealed.documents[0].signedStorageKey;
  expect(await signer.outcome('exportArchive')).toBe('500 internal_error');
});

test('an account has two exports at a time, and hanging up ends one', async () => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  // An export that has failed may still be reading ahead, but never its first original.
  const key = sealed.documents[0].storageKey;
  const opening = vi.fn(() => held);
  onOpen(opening);
  const hangUp = new AbortController();
  const calls = [1, 2].map(() => signer.send('/exports/envelopes.zip', { signal: hangUp.signal }));
  await waitFor('both', () => opening.mock.calls.filter(([each]) => each === key).length === 2);
  expect(await signer.outcome('exportIndex')).toBe('429 rate_limited');
  expect(await admin.outcome('exportIndex')).toBe('200');
  hangUp.abort();
  await Promise.allSettled(calls);
  await waitFor('a free slot', async () => (await signer.outcome('exportIndex')) === '200');
  release();
});
