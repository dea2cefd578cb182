import { beforeEach, expect, it, vi } from 'vitest';
import { changeCredentials, loadCredentials, wipeCredentials } from './credential-store';

const keychain = vi.hoisted(() => ({ values: new Map(), changesLeft: Infinity }));

vi.mock('expo-secure-store', () => {
  function change(options) {
    if (options.keychainAccessible !== 'this device') throw new Error('It would reach backups');
    if (keychain.changesLeft-- <= 0) throw new Error('The keychain failed');
  }
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device',
    getItemAsync: async key => keychain.values.get(key) ?? null,
    async setItemAsync(key, value, options) {
      change(options);
      if (Buffer.byteLength(value) > 2048) throw new Error('Too large');
      keychain.values.set(key, value);
    },
    async deleteItemAsync(key, options) {
      change(options);
      keychain.values.delete(key);
    },
  };
});

const facts = {
  holderName: 'FERNANDO CASTILLO ÑABARRO',
  taxId: 'CAÑF770131PA3',
  representativeTaxId: null,
  serial: '30001000000500003283',
  notBefore: new Date('2023-05-09T18:06:34Z'),
  notAfter: new Date('2027-05-08T18:06:34Z'),
  isEfirma: true,
};
const credentialOf = size => ({
  facts,
  revoked: false,
  certificateDer: new Uint8Array(size).fill(1),
  encryptedKey: new Uint8Array(size).fill(2),
});
const [SMALL, LARGE] = [credentialOf(1300), credentialOf(2600)];

beforeEach(() => {
  Object.assign(keychain, { values: new Map(), changesLeft: Infinity });
});

const add = credential => changeCredentials(saved => [...saved, credential]);

it('keeps every credential, even two saved at once, and nothing once wiped', async () => {
  expect(await loadCredentials()).toEqual([]);
  const all = [LARGE, { ...SMALL, revoked: true }];
  await Promise.all(all.map(add));
  expect(await loadCredentials()).toEqual(all);
  await Promise.all([add(SMALL), wipeCredentials()]);
  expect(keychain.values.size).toBe(0);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
  'loses nothing when adding one fails after %i changes',
  async changes => {
    const writesToSwitch = 9;
    await add(SMALL);
    keychain.changesLeft = changes;
    await expect(add(LARGE)).rejects.toThrow('The keychain failed');
    expect(await loadCredentials()).toEqual(changes < writesToSwitch ? [SMALL] : [SMALL, LARGE]);

    keychain.changesLeft = Infinity;
    await changeCredentials(() => [SMALL]);
    expect(await loadCredentials()).toEqual([SMALL]);
    await wipeCredentials();
    expect(keychain.values.size).toBe(0);
  },
);

it('opens what version 1.0.0 stored, and keeps it beside a new one', async () => {
  keychain.values
    .set('credential.slot', 'b')
    .set('credential.b.0', `{"format":1,"facts":${JSON.stringify(facts)},"certifi`)
    .set('credential.b.1', 'cateDer":"AQEB","encryptedKey":"AgIC"}');
  expect(await loadCredentials()).toEqual([credentialOf(3)]);
  await add(SMALL);
  expect(await loadCredentials()).toEqual([credentialOf(3), SMALL]);
});

it('keeps the whole credentials when the system has dropped a part', async () => {
  await changeCredentials(() => [SMALL, LARGE]);
  keychain.values.delete('credential.a.5');
  expect(await loadCredentials()).toEqual([SMALL]);
});
