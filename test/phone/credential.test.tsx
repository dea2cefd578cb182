import { addCredential, filesOf, saveCredential, signWith } from '../acceptance/driver';
import { pfxOf, zipOf } from '../support/credential-files';
import { backend, launchApp } from './launch';

async function signerWithEnvelopes(...taxIds: (string | undefined)[]) {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const signer = await signIn(sandbox, 'kemper');
  const ids: string[] = [];
  for (const taxId of taxIds) {
    const participants = [signatory(signer, 'party', taxId)];
    ids.push((await sendEnvelope(signer, { participants })).id);
  }
  const completed = async () =>
    (await signer.api('listEnvelopes', { query: { filter: 'completed' } })).items;
  return { signer, ids, signPaths: ids.map(id => `/envelope/${id}/sign`), completed };
}

const [OWN, CLIENT] = [undefined, 'CAÑF770131PA3'];
const DAY_MS = 86_400_000;

it('saves with the password that signs, and never the password', async () => {
  const { signer, ids, signPaths, completed } = await signerWithEnvelopes(OWN, OWN, OWN);
  const credential = await signer.issueCredential({ password: 'contraseña de prueba' });
  const earlier = await launchApp({ as: signer, path: signPaths[0] });
  await addCredential(earlier, credential);
  await signWith(earlier, credential.password);
  await earlier.see('Back to the envelope');

  const { keychain, storage } = earlier.device;
  const [secure, plain] = [keychain, storage].map(store => [...store.values()].join(''));
  expect(secure).toContain(credential.key.toString('base64'));
  expect(plain).not.toContain('encryptedKey');
  expect(secure + plain).not.toContain(credential.password);

  const app = earlier.restart(`/batch-sign?ids=${ids.slice(1)}`);
  await app.type('Key password', credential.password);
  await app.press('Sign 2 envelopes');
  await app.see('All signed');
  expect(await completed()).toHaveLength(3);
});

it('keeps one from a ZIP and one from a .pfx, and signs with whichever fits', async () => {
  const { signer, signPaths, completed } = await signerWithEnvelopes(OWN, CLIENT);
  const own = await signer.credential();
  const files = [
    await zipOf({ 'FIEL/a.cer': own.certificate, 'FIEL/a.key': own.key }),
    pfxOf(await signer.issueCredential({ taxId: CLIENT }), 'piñata'),
  ];
  const passwords = [own.password, 'piñata'];
  let app = await launchApp({ as: signer, path: '/credential' });
  for (const [index, file] of files.entries()) {
    await app.pickFiles('Choose the files', file);
    await app.type('Key password', passwords[index]);
    await app.press('Save e.firma');
    await app.press('Add another e.firma');
  }

  for (const [index, path] of signPaths.entries()) {
    app = app.restart(path);
    await signWith(app, passwords[index]);
    await app.see('Back to the envelope');
  }
  expect(await completed()).toHaveLength(2);
  await app.restart('/profile').see('2 e.firmas on this device');
});

it('saves several people’s e.firmas from one visit to the picker', async () => {
  const { signer } = await signerWithEnvelopes();
  const holders = [signer.taxId, CLIENT, 'CACX7605101P8'];
  const credentials = await Promise.all(
    holders.map(taxId => signer.issueCredential({ taxId, name: taxId, password: taxId })),
  );
  const app = await launchApp({ as: signer, path: '/credential' });
  await app.pickFiles('Choose the files', ...credentials.flatMap(filesOf));
  for (const taxId of holders) {
    await app.choose(new RegExp(taxId));
    await app.type('Key password', taxId);
    await app.press('Save e.firma');
    await app.see(taxId === holders.at(-1) ? 'Remove from' : `Saved the e.firma of ${taxId}`);
  }
  await app.restart('/profile').see('3 e.firmas on this device');
});

it('goes on with the e.firma and the wrong passwords that version 1.0.0 stored', async () => {
  const { signer, signPaths, completed } = await signerWithEnvelopes(OWN);
  const credential = await signer.credential();
  const earlier = await launchApp({ as: signer });
  await earlier.see('Arrendamiento 2027');
  const stored = JSON.stringify({
    format: 1,
    facts: {
      holderName: 'ESCUELA KEMPER URGATE',
      taxId: signer.taxId,
      representativeTaxId: null,
      serial: '30001000000500003415',
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter: new Date(Date.now() + 20 * DAY_MS),
      isEfirma: true,
    },
    certificateDer: credential.certificate.toString('base64'),
    encryptedKey: credential.key.toString('base64'),
  });
  const { keychain, storage } = earlier.device;
  stored.match(/.{1,1500}/g).forEach((part, index) => keychain.set(`credential.a.${index}`, part));
  keychain.set('credential.slot', 'a');
  storage.set('lacre.v1.state', '{"keyLockout":{"failures":4,"lockedAt":null},"commentDrafts":{}}');

  const app = earlier.restart(signPaths[0]);
  await app.see('1 attempt left');
  await app.see('Renew it with SAT before then');
  await signWith(app, credential.password);
  await app.see('Back to the envelope');
  expect(await completed()).toHaveLength(1);
});

it('warns in the Inbox during an e.firma’s last month, and not before', async () => {
  const { signer } = await signerWithEnvelopes(OWN);
  let app = await launchApp({ as: signer, path: '/credential' });
  await saveCredential(app, await signer.credential());
  await app.skipAhead((4 * 365 - 40) * DAY_MS);
  await app.press('Back');
  await app.see('Arrendamiento 2027');
  expect(await app.button('See e.firma')).toBe('absent');

  await app.skipAhead(20 * DAY_MS);
  app = app.restart();
  await app.see(`The e.firma of ${signer.name.toUpperCase()} expires on`);
  await app.press('See e.firma');
  await app.see('Renew it with SAT before then to keep signing');
});

it('counts wrong passwords on Sign and on the setup together', async () => {
  const { signer, signPaths } = await signerWithEnvelopes(OWN);
  const credential = await signer.credential();
  const earlier = await launchApp({ as: signer, path: signPaths[0] });
  await addCredential(earlier, credential);
  for (let attempt = 0; attempt < 4; attempt++) {
    await signWith(earlier, `guess ${attempt}`);
    await earlier.see('Incorrect key password');
  }
  await earlier.see('1 attempt left');

  const app = earlier.restart('/credential');
  await app.pickFiles('Choose the files', ...filesOf(credential));
  await app.type('Key password', 'last guess');
  await app.press('Save e.firma');
  await app.see('Too many wrong passwords');
  expect(await app.button('Save e.firma')).toBe('disabled');
});

it('remembers after a restart that an e.firma is revoked', async () => {
  const { signer, signPaths } = await signerWithEnvelopes(OWN);
  const revoked = await signer.issueCredential({ kind: 'revoked' });
  const earlier = await launchApp({ as: signer, path: signPaths[0] });
  await addCredential(earlier, revoked);
  await signWith(earlier, revoked.password);
  await earlier.see(/\sRevoked$/);

  const app = earlier.restart(signPaths[0]);
  await app.see('The certificate has been revoked');
  expect(await app.button('Sign 1 document')).toBe('absent');
});

it('never signs for a company that its legal representative did not choose', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const signer = await signIn(sandbox);
  const { id } = await sendEnvelope(signer, {
    participants: [signatory(signer, 'legal_representative')],
  });
  const pfxFor = async request =>
    pfxOf(
      await signer.issueCredential({ representativeTaxId: signer.taxId, ...request }),
      'shared',
    );
  const app = await launchApp({ as: signer, path: `/envelope/${id}/sign` });
  await app.pickFiles(
    'Add your e.firma',
    await pfxFor({ taxId: 'EKU9003173C9', kind: 'revoked' }),
    await pfxFor({ taxId: 'H&E951128469' }),
  );
  await signWith(app, 'shared');
  await app.press('Choose an e.firma');
  await app.choose(/EKU9003173C9/);
  await signWith(app, 'shared');
  await app.press('Confirm and sign');
  await app.see('Not signed');
  await app.press('Dismiss');
  await app.see(/\sRevoked$/);
  expect(await app.button('Sign 1 document')).toBe('absent');
  expect((await signer.api('getEnvelope', { id })).signatures).toHaveLength(0);
});

it('loses no saved e.firma when secure storage refuses another, which still signs', async () => {
  const { signer, signPaths, completed } = await signerWithEnvelopes(CLIENT);
  const other = await signer.issueCredential({ name: 'ANOTHER HOLDER', taxId: CLIENT });
  const fillKeychain = ({ device }) => {
    device.keychain.set = () => {
      throw new Error('The keychain is full');
    };
  };
  let app = await launchApp({ as: signer, path: '/credential' });
  await saveCredential(app, await signer.credential());
  fillKeychain(app);
  await app.press('Add another e.firma');
  await app.pickFiles('Choose the files', ...filesOf(other));
  await app.type('Key password', other.password);
  await app.press('Save e.firma');
  await app.see('secure storage did not accept');

  app = app.restart(signPaths[0]);
  await app.pickFiles('Use another e.firma', ...filesOf(other));
  fillKeychain(app);
  await signWith(app, other.password);
  await app.see('Back to the envelope');
  await app.see('you will need its files next time');
  expect(await completed()).toHaveLength(1);

  app = app.restart('/credential');
  await app.see(signer.name.toUpperCase());
  expect(await app.button('Remove from this device')).toBe('enabled');
});
