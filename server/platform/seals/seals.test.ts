import { makeIdentity } from '@dev/authorities/identity';
import { parseCertificate, toPem } from '@evidence/pki/certificate';
import { sha256Hex } from '@evidence/pki/digest';
import { loadTrust, saveAnchor, saveRevocation } from '@evidence/trust/trust-store';
import { connectTo, eventually, folderForTest, newInstall } from '@test/support/platform';
import { daysAfter, SEAL_PASSWORD, writeSealFile } from '@test/support/seal-files';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLog } from '../log';
import { startCertificateWatch } from './certificate-watch';
import { listSeals, recordRevocation } from './seal-table';
import { openSeals } from './seals';

const START = new Date('2027-01-01T12:00:00Z');

/** One database, and servers that each have a trust folder of their own. */
async function install() {
  const time = { now: START };
  const { database, clock } = await connectTo(await newInstall(), () => time.now);
  const logged = [];
  const log = createLog('warn', { write: line => logged.push(JSON.parse(line).msg) });
  async function start({ seal = null, trustFolder = folderForTest() } = {}) {
    const authorities = { conservation: { policy: '2.999.1' } };
    const settings = { publicUrl: 'https://firma.example.com', seal, trustFolder, authorities };
    const seals = await openSeals(database, settings, clock, log);
    const watch = () => startCertificateWatch({ seals, clock, log });
    return { ...seals, trustFolder, watch, inUse: async () => (await seals.key()).certificate };
  }
  const revoke = der => recordRevocation(database, sha256Hex(der), time.now);
  return { database, time, logged, start, revoke };
}

function sealFileOf(identity) {
  const seal = { path: join(folderForTest(), 'seal.p12'), password: SEAL_PASSWORD };
  writeSealFile(seal.path, identity);
  return seal;
}

const sealsIn = trust => [...new Set(trust.seals.map(({ der }) => sha256Hex(der)))];

describe('Lacre’s own seal', () => {
  it('is one for servers that start together, and no unfit file retires it', async () => {
    const { start } = await install();
    const [one, other] = await Promise.all([start(), start()]);
    const first = await one.key();
    expect(await other.key()).toEqual(first);

    const seal = sealFileOf(makeIdentity('Operator', { notBefore: new Date('2090-01-01') }));
    await expect(start({ seal })).rejects.toThrow('not in force');
    expect(await (await start()).key()).toEqual(first);
  });

  it('once revoked, gives way to one new seal on every running server', async () => {
    const { database, start, revoke } = await install();
    const servers = [await start(), await start()];
    const revoked = await servers[0].inUse();
    await revoke(revoked);

    const [next, others] = await Promise.all(servers.map(server => server.inUse()));
    expect(next).not.toEqual(revoked);
    expect(others).toEqual(next);
    expect((await listSeals(database)).filter(seal => seal.privateKey)).toHaveLength(1);
    for (const server of servers) {
      expect(await server.certificatesPem()).toBe(toPem([next]));
      await server.watch()();
      for (const trust of [await server.trust(), await loadTrust(server.trustFolder)]) {
        expect(trust.revokedSeals).toContainEqual(revoked);
        expect(sealsIn(trust)).toEqual([sha256Hex(next)]);
      }
    }
  });

  it('stays revoked where only the folder says so, as with an older database', async () => {
    const { start } = await install();
    const { trustFolder, inUse } = await start();
    const revoked = await inUse();
    await saveRevocation(trustFolder, revoked);
    const next = await (await start({ trustFolder })).inUse();
    expect(next).not.toEqual(revoked);
    expect(sealsIn(await loadTrust(trustFolder))).toEqual([sha256Hex(next)]);
  });

  it('renews itself 60 days before its end, and stays trusted', async () => {
    const { start, time } = await install();
    const server = await start();
    const first = await server.inUse();
    time.now = daysAfter(parseCertificate(first).notAfter, -61);
    expect(await server.inUse()).toEqual(first);
    time.now = daysAfter(time.now, 1);
    const next = await server.inUse();
    expect(await server.certificatesPem()).toBe(toPem([first, next]));
  });
});

describe('the operator’s seal', () => {
  it('is replaced without a restart, but not by an unfit file', async () => {
    const { start, logged } = await install();
    const [first, next] = [makeIdentity('First'), makeIdentity('Next')];
    const seal = sealFileOf(first);
    const server = await start({ seal });

    writeFileSync(seal.path, 'half copied');
    expect(await server.inUse()).toEqual(first.certificate.der);
    expect(logged).toEqual(['Could not take the new LACRE_SEAL_P12']);

    writeSealFile(seal.path, next);
    expect(await server.inUse()).toEqual(next.certificate.der);
    expect(sealsIn(await server.trust())).toHaveLength(2);
  });

  it('once revoked seals nothing, under any certificate for its key', async () => {
    const { start, revoke, logged } = await install();
    const stolen = makeIdentity('Operator');
    const seal = sealFileOf(stolen);
    const server = await start({ seal });
    writeSealFile(seal.path, makeIdentity('Renewed', { privateKey: stolen.privateKey }));
    await server.key();

    await revoke(stolen.certificate.der);
    await expect(server.key()).rejects.toThrow('revoked');
    await expect(start({ seal })).rejects.toThrow('revoked');
    expect(await server.certificatesPem()).toBe('');
    expect(sealsIn(await server.trust())).toEqual([]);
    await server.watch()();
    expect(logged).toEqual([expect.stringMatching(/^Nothing can be sealed.*revoked/)]);

    const next = makeIdentity('Operator');
    writeSealFile(seal.path, next);
    expect(await server.inUse()).toEqual(next.certificate.der);
  });
});

it('takes a new certificate from the trust folder, and outlasts an unreadable one', async () => {
  const { start, logged } = await install();
  const { trust, trustFolder } = await start();
  await saveAnchor(trustFolder, 'records', makeIdentity('Provider').certificate.der);
  await eventually(async () => expect((await trust()).records).toHaveLength(1));

  writeFileSync(join(trustFolder, 'records', 'next.cer'), '<html>Not found</html>');
  await eventually(async () => {
    expect((await trust()).records).toHaveLength(1);
    expect(logged.join()).toContain('Could not read the trust folder');
  });
});

it('writes the record policy that it buys under to the trust folder', async () => {
  const { trustFolder } = await (await install()).start();
  expect((await loadTrust(trustFolder)).recordPolicies).toEqual(['2.999.1']);
});

it('logs once a day from 60 days before a provider’s certificate or the seal’s ends', async () => {
  const { start, time, logged } = await install();
  const notAfter = daysAfter(START, 61);
  const trustFolder = folderForTest();
  await saveAnchor(trustFolder, 'records', makeIdentity('Provider', { notAfter }).certificate.der);
  const seal = sealFileOf(makeIdentity('Operator', { notAfter }));
  const server = await start({ trustFolder, seal });
  await server.watch()();
  expect(logged).toEqual([]);

  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(vi.useRealTimers);
  const warnings = [
    expect.stringMatching(/“Provider” expires on 2027-03-03.*lacre trust add/),
    expect.stringMatching(/“Operator” expires on 2027-03-03.*LACRE_SEAL_P12/),
  ];
  time.now = daysAfter(START, 1);
  const stop = server.watch();
  time.now = daysAfter(START, 2);
  vi.advanceTimersByTime(3 * 60_000);
  await stop();
  expect(logged).toEqual([...warnings, ...warnings]);
});
