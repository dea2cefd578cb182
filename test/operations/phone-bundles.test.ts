import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildPhoneBundles } from '../../scripts/build-app';

const read = file => readFileSync(`dist/phone/${file}`, 'latin1');

beforeAll(buildPhoneBundles, 900_000);

describe.each(['ios', 'android'])('the %s bundle', platform => {
  const bundle = () => JSON.parse(read('metadata.json')).fileMetadata[platform].bundle;
  const ownSources = () =>
    JSON.parse(read(`${bundle()}.map`)).sources.filter(source => !source.includes('node_modules'));

  it('holds the phone’s own code and none of its browser twins', () => {
    expect(ownSources()).toEqual(
      expect.arrayContaining([
        '/src/device/secure-storage.ts',
        '/core/credential/unlock-key.ts',
        '/core/credential/pkcs12.ts',
        '/core/credential/zip.ts',
      ]),
    );
    expect(ownSources().filter(source => /^\/src\/device\/.*\.web\./.test(source))).toEqual([]);
  });

  it('holds nothing of the sandbox, the tests or the server', () => {
    expect(
      ownSources().filter(source => /^\/(dev|test|server|evidence|bench)\/|\.test\./.test(source)),
    ).toEqual([]);
    expect(/xochilt@example|12345678a/.test(read(bundle()))).toBe(false);
  });
});
