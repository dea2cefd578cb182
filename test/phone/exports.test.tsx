import { waitFor } from '../support/wait-for';
import { backend, launchApp } from './launch';

it('writes an envelope’s ZIP to disk as it arrives, and opens the share sheet on it', async () => {
  const { sandbox, signIn, sendEnvelope, signatory, sign, whenSealed } = await backend();
  const creator = await signIn(sandbox);
  const contents = { title: 'Renta 1/2', participants: [signatory(creator)] };
  const { id } = await whenSealed(
    creator,
    await sign(creator, await sendEnvelope(creator, contents)),
  );

  const app = await launchApp({ as: creator, path: `/envelope/${id}/package` });
  await app.press(/^Download all/);
  await app.see('Your file is ready');
  const { name, bytes } = await waitFor('the share sheet', () => app.device.shared[0]);
  expect([name, bytes.length]).toEqual([
    'Renta 1_2.zip',
    (await creator.api('exportArchive')).length,
  ]);
});
