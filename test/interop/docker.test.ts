import { readSettings } from '@server/platform/settings/read-settings';
import { siteForTest } from '@test/operations/support/site-for-test';
import { folderForTest } from '@test/support/platform';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { bin } from '../../package.json';
import { programs } from './support/programs';

/** compose.yaml as Compose reads it, beside a .env that holds the docs' example settings. */
function readComposeFile() {
  const folder = folderForTest();
  const [example] = /(^ +LACRE_\w+=.*\n)+/m.exec(readFileSync('docs/deploying.md', 'utf8'));
  writeFileSync(path.join(folder, '.env'), example.replace(/^ +/gm, ''));
  copyFileSync('compose.yaml', path.join(folder, 'compose.yaml'));
  const json = execFileSync(programs.compose, ['config', '--format', 'json'], {
    cwd: folder,
    // It needs no engine for this, and is told of none that exists.
    env: { HOME: folder, DOCKER_HOST: `unix://${folder}/absent.sock` },
  });
  return JSON.parse(json);
}

it('gives the server settings that it accepts, and Caddy the way to it', () => {
  const { services, networks } = readComposeFile();
  const settings = readSettings(services.lacre.environment);
  expect(settings.mail.from).toBe('Lacre <firma@example.com>');
  expect(settings.trustedProxies).toEqual([networks.default.ipam.config[0].subnet]);
  expect(services.lacre.volumes.map(({ target }) => target)).toContain(settings.dataDir);
  expect(services.lacre.ports).toBeUndefined();
  expect(services.caddy.command.join(' ')).toBe(
    `caddy reverse-proxy --from ${settings.publicUrl} --to lacre:${settings.port}`,
  );
});

it('has a health check that passes only while the server answers', async () => {
  const site = await siteForTest();
  const { healthcheck, environment } = readComposeFile().services.lacre;
  const [kind, program, ...args] = healthcheck.test.map(word =>
    word.replace(`http://127.0.0.1:${environment.LACRE_PORT}`, site.url),
  );
  expect([kind, args.join(' ')]).toEqual(['CMD', expect.stringContaining(site.url)]);
  const exitCode = async () => (await once(spawn(program, args, { stdio: 'ignore' }), 'exit'))[0];

  expect(await exitCode()).toBe(1);
  await site.serve();
  expect(await exitCode()).toBe(0);
});

it('builds from every source file, and starts the package’s own command', () => {
  const ignored = ['ls-files', '--cached', '--ignored', '--exclude-from=.dockerignore'];
  expect(String(execFileSync('git', [...ignored, ':!test']))).toBe('');
  expect(readFileSync('Dockerfile', 'utf8')).toContain(`ln -s /opt/lacre/${bin.lacre} `);
});
