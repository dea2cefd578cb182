import { sha256Hex } from '@evidence/pki/digest';
import { eventually, newInstall } from '@test/support/platform';
import fc from 'fast-check';
import fs, { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLog } from '../log';
import { createDiskStore } from './disk-store';
import { openStorage } from './open-storage';
import { createS3Store } from './s3-store';
import { scratchFolder, startScratchSweep } from './scratch';

describe('storage', () => {
  it('returns the bytes, size and hash of whatever was streamed in', async () => {
    const install = await newInstall();
    const storage = await openStorage(install);
    const chunks = fc.array(fc.uint8Array({ minLength: 1, maxLength: 2000 }), { minLength: 1 });
    const roundTrip = fc.asyncProperty(chunks, async parts => {
      const whole = Buffer.concat(parts);
      const { key, ...measures } = await storage.receive(Readable.from(parts), storage.keep);
      expect(measures).toEqual({ sizeBytes: whole.length, sha256: sha256Hex(whole) });
      expect(await storage.read(key)).toEqual(whole);
      expect(await storage.hash(key)).toBe(measures.sha256);
    });
    await fc.assert(roundTrip, { numRuns: 15 });
    expect(readdirSync(scratchFolder(install))).toEqual([]);
  });

  it('never replaces a file', async () => {
    const install = await newInstall();
    const storage = await openStorage(install);
    const place = install.storage;
    const store = place.kind === 'disk' ? createDiskStore(place.folder) : createS3Store(place);
    const { key } = await storage.keep(Buffer.from('first'));
    const second = storage.receive(Readable.from(['other']), file => store.put(key, file));
    await expect(second).rejects.toThrow(/EEXIST|status 412/);
    expect(String(await storage.read(key))).toBe('first');
  });

  it('reports a removed file as unavailable, and lets it be removed twice', async () => {
    const storage = await openStorage(await newInstall());
    const { key } = await storage.keep(Buffer.from('draft'));
    await storage.remove(key);
    await storage.remove(key);
    await expect(storage.open(key)).rejects.toMatchObject({ code: 'storage_unavailable' });
  });

  it('leaves nothing of an upload that breaks off', async () => {
    const install = await newInstall();
    const storage = await openStorage(install);
    async function* broken() {
      yield Buffer.alloc(100_000);
      throw new Error('The phone lost its signal');
    }
    await expect(storage.receive(Readable.from(broken()), storage.keep)).rejects.toThrow('signal');
    expect(readdirSync(scratchFolder(install))).toEqual([]);
  });

  it('leaves nothing of an upload that breaks off before its file is open', async () => {
    const install = await newInstall();
    const storage = await openStorage(install);
    const { open } = fs;
    const opened = new Promise<void>(resolve => {
      const slowly = vi.spyOn(fs, 'open').mockImplementation((path, flags, mode, done) => {
        slowly.mockRestore();
        setTimeout(open, 50, path, flags, mode, (...outcome) => resolve(done(...outcome)));
      });
    });
    await expect(storage.receive(Readable.from([]).destroy(), storage.keep)).rejects.toThrow();
    await opened;
    expect(readdirSync(scratchFolder(install))).toEqual([]);
  });

  it('sweeps what a crash left, and not an upload under way', async () => {
    const install = await newInstall();
    await openStorage(install);
    const folder = scratchFolder(install);
    for (const name of ['arriving', 'stale']) writeFileSync(join(folder, name), 'x');
    utimesSync(join(folder, 'stale'), 0, 0);
    onTestFinished(startScratchSweep(install, createLog('silent')));
    await eventually(() => expect(readdirSync(folder)).toEqual(['arriving']));
  });
});
