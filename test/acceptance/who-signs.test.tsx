import { backend, launchApp } from '../phone/launch';
import { whoSignsChecks } from './who-signs';

whoSignsChecks({ it, expect, backend, open: launchApp });

it('keeps the drawing and the mailed code when the app is closed on the way to the mail', async () => {
  const { sandbox, signIn, sendEnvelope, signatory, codeFrom } = await backend();
  const signer = await signIn(sandbox);
  const { id } = await sendEnvelope(signer, {
    participants: [{ ...signatory(signer), method: 'autograph' }],
  });
  await sandbox.advance(16 * 60_000);
  const path = `/envelope/${id}/sign`;
  const earlier = await launchApp({ as: signer, path });
  await earlier.drawAutograph();
  await earlier.press('Continue');
  const code = await codeFrom(sandbox, signer.email, () => earlier.press('Accept and sign'));
  await earlier.see('You have not signed yet');

  const app = earlier.restart(path);
  await app.press('Continue');
  await app.press('Accept and sign');
  await app.type('Code', code);
  await app.see('Completed · 1 of 1 signed');
  expect(app.device.storage.get('lacre.v1.state')).toContain('"unsentAutograph":null');
});
