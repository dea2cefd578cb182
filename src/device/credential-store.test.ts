import { beforeEach, expect, it, vi } from 'vitest';
import { loadCredential, saveCredential, wipeCredential } from './credential-store';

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
  certificateDer: new Uint8Array(size).fill(1),
  encryptedKey: new Uint8Array(size).fill(2),
});
const [SMALL, LARGE] = [credentialOf(1300), credentialOf(2600)];

beforeEach(() => {
  Object.assign(keychain, { values: new Map(), changesLeft: Infinity });
});

it('keeps the last credential saved, and nothing once wiped', async () => {
  expect(await loadCredential()).toBeNull();
  for (const credential of [LARGE, LARGE, SMALL]) {
    await saveCredential(credential);
    expect(await loadCredential()).toEqual(credential);
  }
  await wipeCredential();
  expect(keychain.values.size).toBe(0);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'loses nothing when a replacement fails after %i changes',
  async changes => {
    const writesToSwitch = 6;
    await saveCredential(SMALL);
    keychain.changesLeft = changes;
    await expect(saveCredential(LARGE)).rejects.toThrow('The keychain failed');
    expect(await loadCredential()).toEqual(changes < writesToSwitch ? SMALL : LARGE);

    keychain.changesLeft = Infinity;
    await saveCredential(SMALL);
    expect(await loadCredential()).toEqual(SMALL);
    await wipeCredential();
    expect(keychain.values.size).toBe(0);
  },
);

it('opens what format 1 stored', async () => {
  keychain.values
    .set('credential.slot', 'b')
    .set('credential.b.0', `{"format":1,"facts":${JSON.stringify(facts)},"certifi`)
    .set('credential.b.1', 'cateDer":"AQEB","encryptedKey":"AgIC"}');
  expect(await loadCredential()).toEqual(credentialOf(3));
});

it('has no credential when the system has dropped a part', async () => {
  await saveCredential(LARGE);
  keychain.values.delete('credential.a.1');
  expect(await loadCredential()).toBeNull();
});
