import { siteForTest } from '@test/operations/support/site-for-test';
import { AwsClient } from 'aws4fetch';
import { afterAll, expect, it } from 'vitest';
import { startSeaweed } from '../../scripts/cluster/seaweed';
import { tls } from './support/programs';
import { asRemote, diagnosis, tryTls, VERIFIED, WITH_CA } from './support/remote';

const RETENTION = `<ObjectLockConfiguration xmlns="http://s3.amazonaws.com/doc/2006-03-01/">
  <ObjectLockEnabled>Enabled</ObjectLockEnabled>
  <Rule><DefaultRetention><Mode>COMPLIANCE</Mode><Days>1</Days></DefaultRetention></Rule>
</ObjectLockConfiguration>`;

const { bucket, stop } = await startSeaweed(tls);
afterAll(stop);
const settings = {
  LACRE_STORAGE_ACCESS_KEY: bucket.accessKeyId,
  LACRE_STORAGE_SECRET_KEY: bucket.secretAccessKey,
  LACRE_TIMEOUT_MS: '60000',
};

const tryStorage = async env =>
  diagnosis(await siteForTest(), 'storage', { ...WITH_CA, ...settings, ...env });

it('verifies the store’s certificate', async () => {
  const site = await siteForTest();
  expect(await tryTls(site, 'storage', 'LACRE_STORAGE_URL', bucket.url, settings)).toEqual(
    VERIFIED,
  );
});

it('gives the store’s own code and message', async () => {
  expect(
    await tryStorage({ LACRE_STORAGE_URL: bucket.url, LACRE_STORAGE_SECRET_KEY: 'wrong' }),
  ).toMatch(/^FAIL.*SignatureDoesNotMatch: The request signature/);
});

it('works in a bucket with Object Lock, which keeps what Lacre deletes', async () => {
  const admin = new AwsClient({ ...bucket, service: 's3', region: 'us-east-1' });
  const url = `${bucket.url}-locked`;
  const headers = { 'x-amz-bucket-object-lock-enabled': 'true' };
  expect((await admin.fetch(url, { method: 'PUT', headers })).status).toBe(200);
  const locking = await admin.fetch(`${url}?object-lock`, { method: 'PUT', body: RETENTION });
  expect(locking.status).toBe(200);

  expect(await tryStorage({ LACRE_STORAGE_URL: asRemote(url) })).toMatch(/^ok/);
  const versions = await (await admin.fetch(`${url}?versions`)).text();
  expect(versions).toContain('<DeleteMarker>');
  expect(versions).toContain('<Version>');
});
