import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { waitFor } from '../support/wait-for';
import { backend, launchApp } from './launch';

it('keeps a large PDF only on request, removes it singly, and knows which it has after a restart offline', async () => {
  const { sandbox, signIn, sendEnvelope, signatory, scannedPdf } = await backend();
  const reader = await signIn(sandbox);
  const large = ['Plans.pdf', 'Photos.pdf'].map(name => ({ name, bytes: scannedPdf(6) }));
  const { id, documents } = await sendEnvelope(reader, {
    documents: [...large, 'Contrato.pdf'],
    participants: [signatory(reader)],
  });
  const app = await launchApp({ as: reader, path: `/envelope/${id}` });
  const onDisk = () =>
    documents
      .filter(each => readdirSync(app.device.disk, { recursive: true }).join().includes(each.id))
      .map(each => each.fileName);
  await app.see(/2 pages\s+On this device/);
  expect(onDisk()).toEqual(['Contrato.pdf']);

  await app.press('Keep Plans.pdf on this device');
  await app.see(/6 pages\s+On this device/);
  expect(onDisk()).toEqual(['Plans.pdf', 'Contrato.pdf']);

  await waitFor('the saved envelope', () =>
    app.device.storage.get('lacre.v1.reads')?.includes('Photos.pdf'),
  );
  await app.setAirplaneMode(true);
  const again = app.restart(`/envelope/${id}`);
  await again.see(/6 pages\s+On this device/);
  await again.see(/Not on this device · Connect to read it/);
  await again.press('Remove Plans.pdf from this device');
  await again.press('Remove');
  await waitFor('the file to go', () => onDisk().length === 1);
  expect(onDisk()).toEqual(['Contrato.pdf']);

  const third = app.restart(`/envelope/${id}`);
  await third.see(/2 pages\s+On this device/);
  await third.press(/^Plans\.pdf/);
  await third.see(/Connect to the internet and it will download/);
});

it('leaves no half of a file after a failure, nor one from before the app was killed', async () => {
  const { sandbox, signIn } = await backend();
  const app = await launchApp({ as: await signIn(sandbox) });
  await app.see('No envelopes yet');
  const { disk } = app.device;
  const sizes = () =>
    readdirSync(disk, { recursive: true })
      .map(name => statSync(path.join(disk, name)))
      .flatMap(entry => (entry.isFile() ? entry.size : []));
  function keep(size: number, end: () => Promise<null>) {
    const chunks = [new Uint8Array(size)];
    const next = async () => chunks.pop() ?? end();
    return require('@/device/files').keepFile({ name: 'a.pdf', mediaType: '', next });
  }

  void keep(1, () => new Promise(() => {}));
  await expect(keep(2, () => Promise.reject(new Error('cut')))).rejects.toThrow('cut');
  expect([...sizes()]).toEqual([1]);

  await app.restart().see('No envelopes yet');
  await keep(3, async () => null);
  expect([...sizes()]).toEqual([3]);
});
