import { mkdirSync, writeFileSync } from 'node:fs';
import { backend, launchApp } from './launch';
import saved from './storage-1.0.0.json';
import savedByVersion2 from './storage-2.0.0.json';

/** An offline phone that holds what an earlier version of the app left in its storage. */
async function upgradedPhone(stored: object = saved) {
  const earlier = await launchApp();
  await earlier.see('Send me a code');
  await earlier.setAirplaneMode(true);
  const { keychain, storage } = earlier.device;
  keychain.set('lacre.v1.token', 'never-sent');
  for (const [key, value] of Object.entries(stored)) storage.set(key, JSON.stringify(value));
  return earlier;
}

const lease = saved['lacre.v1.reads'].clientState.queries
  .map(query => query.state.data)
  .find(data => data.title === 'Arrendamiento 2027');

it('opens the saved Inbox, and the later of two copies of an envelope', async () => {
  const app = (await upgradedPhone()).restart();
  await app.see('Poder');
  await app.press(/^Adenda/);
  await app.see('voided this envelope: Wrong year');
  await app.press('Back');

  await app.press(/^Acta/);
  await app.press('Envelope options');
  await app.see('Correct a participant');
});

it('opens the saved notifications, comments and unsent comment', async () => {
  const app = (await upgradedPhone()).restart('/notifications');
  await app.see('Fernando Castillo Ñabarro commented on page 1');

  const [{ id }] = lease.documents;
  const folder = `${app.device.disk}/document/documents-v1`;
  mkdirSync(folder);
  writeFileSync(`${folder}/${id}.original.pdf`, (await (await backend()).fileOf('Contrato')).bytes);
  const reader = app.restart(`/envelope/${lease.id}/document/${id}?page=1`);
  await reader.see('Check clause 4');
  expect(reader.screen.getByDisplayValue('A private draft')).toBeTruthy();
});

it('opens the Inbox that version 2.0.0 saved, and an envelope that it had only listed', async () => {
  const app = (await upgradedPhone(savedByVersion2)).restart();
  await app.see('Poder');
  await app.press(/^Acta/);
  await app.see(/Contrato\.pdf/);
  await app.press('Envelope options');
  await app.see('Correct a participant');
});
