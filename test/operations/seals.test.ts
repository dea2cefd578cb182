import { signIn } from '@test/support/people';
import { eventually } from '@test/support/platform';
import { signedDocument } from '@test/support/signed-document';
import { X509Certificate } from 'node:crypto';
import { readdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { siteForTest } from './support/site-for-test';
import { verifyOnline } from './support/verify-online';

it('a revoked seal is trusted nowhere, at once and after a restart, and a new one takes over', async () => {
  const site = await siteForTest();
  const server = await site.serve();
  const signer = await signIn(site);
  const { signed } = await signedDocument([signer]);
  const file = path.join(site.folder, signed.name);
  writeFileSync(file, signed.bytes);
  const before = await verifyOnline(site, signed.bytes);
  expect(before.verdict).toBe('valid');
  const { fingerprint } = before.seal;

  const mistyped = await site.lacre(['seal', 'revoke', '0'.repeat(64)]);
  expect(mistyped).toMatchObject({ code: 1, stderr: expect.stringContaining('lacre seal list') });
  const asOpensslShowsIt = fingerprint.toUpperCase().match(/../g).join(':');
  for (const typed of [asOpensslShowsIt, fingerprint]) {
    expect((await site.lacre(['seal', 'revoke', typed])).code).toBe(0);
  }

  const next = await verifyOnline(site, (await signedDocument([signer])).signed.bytes);
  expect(next.verdict).toBe('valid');
  async function expectRevoked() {
    expect(await verifyOnline(site, signed.bytes)).toMatchObject({
      verdict: 'untrusted',
      reason: 'revoked_seal',
      intact: false,
    });
    expect(await site.lacre(['verify', file])).toMatchObject({
      code: 1,
      stdout: expect.stringMatching(/^NOT CONFIRMED\nThis file’s seal was revoked/),
    });
    const published = await (await fetch(`${site.url}/seals.pem`)).text();
    expect(published.match(/BEGIN/g)).toHaveLength(1);
    expect(new X509Certificate(published).fingerprint256).not.toBe(asOpensslShowsIt);
    expect(readdirSync(path.join(site.authorities.trustFolder, 'seals'))).toEqual([
      `${next.seal.fingerprint}.pem`,
    ]);
  }
  await expectRevoked();
  await server.stop('SIGTERM');
  await site.serve();
  await expectRevoked();

  expect((await site.lacre(['seal', 'list'])).stdout).toMatch(
    new RegExp(`${fingerprint}\\s+REVOKED.*${next.seal.fingerprint}\\s+trusted`, 's'),
  );
  const revoked = path.join(site.authorities.trustFolder, 'revoked');
  const again = ['trust', 'add', revoked, '--for', 'seals', '--fingerprint', fingerprint];
  expect((await site.lacre(again)).code).toBe(1);
  expect(await site.lacre(['audit'])).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/signed PDF: seal_trust untrusted: .* was revoked/),
  });
});

it('a provider’s new certificate is taken without a restart', async () => {
  const site = await siteForTest();
  const { trustFolder, identities } = site.authorities;
  const name = `${identities.recordProvider.certificate.fingerprint}.pem`;
  const download = path.join(site.folder, name);
  renameSync(path.join(trustFolder, 'records', name), download);
  await site.serve();
  const signer = await signIn(site);
  await expect(signedDocument([signer])).rejects.toMatchObject({
    code: 'conservation_unavailable',
  });

  expect((await site.lacre(['trust', 'add', download, '--for', 'records'])).code).toBe(0);
  const { signed } = await eventually(() => signedDocument([signer]));
  expect((await verifyOnline(site, signed.bytes)).verdict).toBe('valid');
});
