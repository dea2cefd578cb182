import { addCredential } from '../acceptance/driver';
import { backend, launchApp } from './launch';

async function phoneWithCredential(envelopeCount = 1) {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const signer = await signIn(sandbox, 'kemper');
  const ids: string[] = [];
  while (ids.length < envelopeCount) {
    ids.push((await sendEnvelope(signer, { participants: [signatory(signer)] })).id);
  }
  const credential = await signer.issueCredential({ password: 'contraseña de prueba' });
  const app = await launchApp({ as: signer, path: `/envelope/${ids[0]}/sign` });
  await addCredential(app, credential);
  await app.see('With the e.firma of');
  return { app, signer, credential, ids };
}

async function chooseAnother(app, { certificate, key }) {
  await app.press('Use another e.firma');
  await app.pickFiles(/Certificate \(\.cer\)/, { name: 'new.cer', bytes: certificate });
  await app.pickFiles(/Private key \(\.key\)/, { name: 'new.key', bytes: key });
}

it('signs a batch after a restart, with a saved e.firma whose password was not', async () => {
  const { app: earlier, signer, credential, ids } = await phoneWithCredential(2);
  const { keychain, storage } = earlier.device;
  const [secure, plain] = [keychain, storage].map(store => [...store.values()].join(''));
  expect(secure).toContain(credential.key.toString('base64'));
  expect(plain).not.toContain('encryptedKey');
  expect(secure + plain).not.toContain(credential.password);

  const app = earlier.restart(`/batch-sign?ids=${ids}`);
  await app.type('Key password', credential.password);
  await app.press('Sign 2 envelopes');
  await app.see('All signed');
  const { items } = await signer.api('listEnvelopes', { query: { filter: 'completed' } });
  expect(items).toHaveLength(2);
});

it('counts wrong passwords on Sign and on the setup together', async () => {
  const { app, credential } = await phoneWithCredential();
  for (let attempt = 0; attempt < 4; attempt++) {
    await app.type('Key password', `guess ${attempt}`);
    await app.press('Sign 1 document');
    await app.see('Incorrect key password');
  }
  await app.see('1 attempt left');

  await chooseAnother(app, credential);
  await app.type('Key password', 'last guess');
  await app.press('Save e.firma');
  await app.see('Too many wrong passwords');
  expect(await app.button('Save e.firma')).toBe('disabled');
});

it('keeps the saved e.firma when secure storage refuses its replacement', async () => {
  const { app: earlier, signer } = await phoneWithCredential();
  const other = await signer.issueCredential({ name: 'ANOTHER HOLDER' });
  await chooseAnother(earlier, other);
  await earlier.type('Key password', other.password);
  earlier.device.keychain.set = () => {
    throw new Error('The keychain is full');
  };
  await earlier.press('Save e.firma');
  await earlier.see('secure storage did not accept');

  const app = earlier.restart('/credential');
  await app.see(signer.name.toUpperCase());
  expect(await app.button('Remove from this device')).toBe('enabled');
});
