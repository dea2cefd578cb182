import { pathOfKey } from '@server/platform/storage/disk-store';
import {
  approve,
  download,
  reviewer,
  sendEnvelope,
  sign,
  signatory,
  whenSealed,
} from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import Sqlite from 'better-sqlite3';
import { appendFileSync, chmodSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { siteForTest } from './support/site-for-test';

/** A running install with one sealed envelope, and one that waits for its second signer. */
async function busySite() {
  const site = await siteForTest();
  const server = await site.serve();
  const [first, second] = [await signIn(site, 'xochilt'), await signIn(site, 'fernando')];
  const finished = await sendEnvelope(first, {
    participants: [reviewer(second), signatory(first)],
  });
  await approve(second, finished);
  const sealed = await whenSealed(first, await sign(first, finished));
  const half = await sendEnvelope(first, { participants: [signatory(first), signatory(second)] });
  await sign(first, half);
  return { site, server, second, sealed, half };
}

describe('backup and restore', () => {
  it('moves a running install to an empty machine, which passes audit and carries on', async () => {
    const { site, server, second, sealed, half } = await busySite();
    const at = (name: string) => path.join(site.folder, name);
    const before = await download(second, sealed.documents[0]!.id, 'evidence');
    const seals = await (await second.send('/seals.pem')).text();
    expect(await site.lacre(['backup', at('backup')])).toMatchObject({ code: 0 });
    await server.stop();
    rmSync(site.dataDir, { recursive: true });

    const machine = { LACRE_DATA_DIR: at('empty') };
    expect(await site.lacre(['restore', at('backup')], machine)).toMatchObject({ code: 0 });
    expect(await site.lacre(['audit'], machine)).toEqual({
      code: 0,
      stdout: 'envelopes: 2, documents: 2, signatures: 3, problems: 0\n',
      stderr: expect.stringContaining('Audited 1 of 2 envelopes'),
    });

    await site.serve(machine);
    expect(before.equals(await download(second, sealed.documents[0]!.id, 'evidence'))).toBe(true);
    expect(await (await second.send('/seals.pem')).text()).toBe(seals);
    await whenSealed(second, await sign(second, half));
    writeFileSync(at('signed.pdf'), await download(second, half.documents[0]!.id, 'signed'));
    expect(await site.lacre(['verify', at('signed.pdf')], machine)).toMatchObject({ code: 0 });
  });

  it('overwrites nothing, and takes no half of a backup for a whole one', async () => {
    const site = await siteForTest();
    const backup = path.join(site.folder, 'backup');
    const refusal = (why: string) => ({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(why),
    });
    expect(await site.lacre(['backup', backup])).toEqual(refusal('holds no database'));
    expect(await site.lacre(['audit'])).toEqual(refusal('holds no database'));

    await site.serve();
    await site.lacre(['backup', backup]);
    expect(await site.lacre(['backup', backup])).toEqual(refusal('is not empty'));
    expect(await site.lacre(['restore', backup])).toEqual(refusal('Restore into an empty'));
    rmSync(path.join(backup, 'backup.json'));
    expect(await site.lacre(['restore', backup])).toEqual(refusal('not a finished backup'));
  });
});

describe('audit', () => {
  it('names a changed file, a missing file and a forged signature', async () => {
    const { site, server, sealed, half } = await busySite();
    await server.stop();
    const stored = (key: string) => pathOfKey(path.join(site.dataDir, 'files'), key);
    const signed = stored(sealed.documents[0]!.signedStorageKey!);
    chmodSync(signed, 0o600);
    appendFileSync(signed, 'x');
    rmSync(stored(half.documents[0]!.storageKey));
    const database = new Sqlite(path.join(site.dataDir, 'lacre.sqlite'));
    database.exec(`drop trigger signatures_guard_update;
      update signatures set document_p7s = (select max(document_p7s) from signatures
        where envelope_id = '${sealed.id}') where envelope_id = '${half.id}'`);
    database.close();

    const { code, stdout } = await site.lacre(['audit']);
    expect(code).toBe(1);
    expect(stdout).toMatch(new RegExp(`${sealed.id}.* its signed PDF .* has changed`));
    expect(stdout).toMatch(new RegExp(`${sealed.id}.* its signed PDF is invalid`));
    expect(stdout).toMatch(new RegExp(`${half.id}.* its original .* cannot be read`));
    expect(stdout).toMatch(new RegExp(`${half.id}.* signature failed`));
  });
});
