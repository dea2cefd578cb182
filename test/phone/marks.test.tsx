import { markIn } from '../support/marks';
import { documentPath, marksPath } from '../support/viewer-screen';
import { backend, launchApp } from './launch';

it('places, moves and removes marks by buttons, and saves them on leaving', async () => {
  const { sandbox, signIn, createDraft, signatory, reviewer } = await backend();
  const [sender, other] = [await signIn(sandbox), await signIn(sandbox, 'fernando')];
  const draft = await createDraft(sender, { participants: [signatory(sender), reviewer(other)] });
  const app = await launchApp({ as: sender, path: marksPath(draft.documents[0]) });
  await app.press(/^Page 1 \/ /);
  await app.press('Next page');
  await app.see('2 / 2');

  await app.press('Add signature');
  await app.press(new RegExp(other.name));
  await app.see(`${other.name}, Approval`);
  await app.press('Remove this signature');
  await app.press('Add signature');
  await app.press(new RegExp(sender.name));
  await app.press('Move right');
  await app.press('Done');

  await app.see('Add participant');
  expect((await sender.api('getEnvelope', { id: draft.id })).marks).toEqual([
    markIn(draft, { page: 2, x: 3100, y: 4500, width: 4000, height: 1000 }),
  ]);
});

it('leads a signer to their mark', async () => {
  const { sandbox, signIn, createDraft, signatory } = await backend();
  const signer = await signIn(sandbox);
  const { id, ...draft } = await createDraft(signer, { participants: [signatory(signer)] });
  await signer.api('setMarks', { id, body: { marks: [markIn(draft, { page: 2 })] } });
  await signer.api('sendEnvelope', { id });

  const app = await launchApp({ as: signer, path: documentPath(draft.documents[0]) });
  await app.see('1 / 2');
  await app.press('Document options');
  await app.press(/e\.firma · page 2/);
  await app.see(`${signer.name}, e.firma`);
});
