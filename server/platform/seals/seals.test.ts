import { readSealKey } from '@evidence/pki/pkcs12';
import { makeSealKey } from '@evidence/pki/seal-key';
import { connectTo, newInstall } from '@test/support/platform';
import { expect, it, vi } from 'vitest';
import type { Settings } from '../settings/settings';
import { openSeals } from './seals';

vi.mock('@evidence/pki/pkcs12');

it('gives servers that start together one key, which no certificate out of force retires', async () => {
  const { database, clock } = await connectTo(await newInstall());
  const start = (seal: Settings['seal'] = null) =>
    openSeals(database, { publicUrl: 'https://firma.example.com', seal } as Settings, clock);
  const [one, other] = await Promise.all([start(), start()]);
  expect(other.current).toEqual(one.current);

  vi.mocked(readSealKey).mockReturnValue(await makeSealKey('Operator', new Date('2099-01-01')));
  await expect(start({ pkcs12: Buffer.of(), password: '' })).rejects.toThrow('not in force');
  expect((await start()).current).toEqual(one.current);
});
