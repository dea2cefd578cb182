import { download, sendEnvelope, sign, signatory, whenSealed } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { folderForTest } from '@test/support/platform';
import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { bin, dependencies } from '../../package.json';
import { ROOT } from '../../scripts/run';
import { startSite } from './support/site';

const execute = promisify(execFile);

function filesIn(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .sort();
}

async function pack(folder: string, ...options: string[]) {
  const args = ['pack', '--silent', '--pack-destination', folder, ...options];
  return path.join(folder, (await execute('npm', args, { cwd: ROOT })).stdout.trim());
}

async function expectMainJobToRun(command: string) {
  const site = await startSite(command);
  onTestFinished(site.close);
  await site.serve();
  const signer = await signIn(site);
  const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
  await whenSealed(signer, await sign(signer, envelope));
  const evidence = path.join(site.folder, 'evidence.zip');
  writeFileSync(evidence, await download(signer, envelope.documents[0]!.id, 'evidence'));
  expect(await site.lacre(['verify', evidence])).toMatchObject({ code: 0 });

  const page = await signer.send(`/envelope/${envelope.id}`, { headers: { accept: 'text/html' } });
  const script = await signer.send(/<script src="([^"]+)"/.exec(await page.text())![1]!);
  expect(script.headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(script.headers.get('cache-control')).toContain('immutable');
}

describe('the package', () => {
  it('holds the two builds and no source, and runs outside the checkout', async () => {
    const folder = folderForTest();
    await execute('tar', ['-xzf', await pack(folder, '--ignore-scripts'), '-C', folder]);
    const inPackage = (name: string) => path.join(folder, 'package', name);

    const shipped = /^(dist\/(server|web)\/|docs\/|README.md$|LICENSE$|NOTICE|package.json$)/;
    expect(filesIn(inPackage('.')).filter(name => !shipped.test(name))).toEqual([]);
    expect(filesIn(inPackage('dist/web'))).toEqual(filesIn(path.join(ROOT, 'dist/web')));
    const bundledFolders = filesIn(inPackage('dist/server')).flatMap(
      name =>
        readFileSync(inPackage(`dist/server/${name}`), 'utf8').match(/(?<=^\/\/ )\w+(?=\/)/gm) ??
        [],
    );
    expect(new Set(bundledFolders)).toEqual(
      new Set(['core', 'evidence', 'server', 'node_modules']),
    );

    // Linked and not installed: SQLite takes minutes to compile where no binary can be fetched.
    for (const name of Object.keys(dependencies)) {
      const link = inPackage(`node_modules/${name}`);
      mkdirSync(path.dirname(link), { recursive: true });
      symlinkSync(path.join(ROOT, 'node_modules', name), link);
    }
    await expectMainJobToRun(inPackage(bin.lacre));
  });

  it.runIf(process.env.REAL_INSTALLS).each([
    ['its git URL', async () => `git+file://${ROOT}`],
    ['its tarball', pack],
  ])('installs with npm from %s', { timeout: 1_800_000 }, async (_name, source) => {
    const folder = folderForTest();
    const allowScripts = { 'better-sqlite3': true };
    writeFileSync(path.join(folder, 'package.json'), JSON.stringify({ allowScripts }));
    await execute('npm', ['install', '--no-audit', await source(folder)], { cwd: folder });
    await expectMainJobToRun(path.join(folder, 'node_modules/.bin/lacre'));
  });
});
