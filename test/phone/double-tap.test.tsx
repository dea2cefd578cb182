import { addCredential, filesOf } from '../acceptance/driver';
import { holdAnswers } from '../support/hold-answers';
import { backend, launchApp } from './launch';

/** Every tap is on one spot, at the time that the touch says. */
async function tap({ screen }, name, timestamp) {
  const { fireEvent } = require('@testing-library/react-native');
  const wanted = { name, busy: false, disabled: false };
  fireEvent.press(await screen.findByRole('button', wanted, { timeout: 45_000 }), {
    nativeEvent: { timestamp, pageX: 190 + timestamp / 100, pageY: 790 },
  });
}

it('takes a second tap on Approve for Confirm only after half a second', async () => {
  const { sandbox, signIn, sendEnvelope, reviewer, signatory } = await backend();
  const [sender, approver] = await Promise.all([signIn(sandbox), signIn(sandbox, 'fernando')]);
  const { id } = await sendEnvelope(sender, {
    participants: [reviewer(approver), signatory(sender)],
  });
  const app = await launchApp({ as: approver, path: `/envelope/${id}/approve` });

  await app.drawAutograph();
  await tap(app, 'Approve', 0);
  for (const timestamp of [130, 400]) {
    await tap(app, 'Confirm', timestamp);
    expect((await approver.api('getEnvelope', { id })).myAction).toBe('approve');
  }
  await tap(app, 'Confirm', 600);
  await app.see('Approved');
});

it('keeps a failure in view after a double tap on Sign', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const signer = await signIn(sandbox);
  const { id } = await sendEnvelope(signer, { participants: [signatory(signer)] });
  const expired = await signer.issueCredential({ kind: 'expired' });
  const app = await launchApp({ as: signer, path: `/envelope/${id}/sign` });
  await addCredential(app, expired);
  await app.type('Key password', expired.password);

  await tap(app, 'Sign 1 document', 0);
  await app.see('Not signed');
  const sheet = {
    screen: require('@testing-library/react-native').within(app.screen.getByTestId('modal')),
  };
  // A sheet that was closed stays on screen while it slides away.
  const isOpen = () => app.screen.UNSAFE_queryAllByProps({ isVisible: true }).length > 0;
  for (const timestamp of [130, 400, 600]) {
    await tap(sheet, 'Close', timestamp);
    expect(isOpen()).toBe(timestamp < 500);
  }
});

it('does not take a double tap on "Sign 5 envelopes" for Stop', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const signer = await signIn(sandbox);
  const envelopes = await Promise.all(
    [...'ABCDE'].map(title => sendEnvelope(signer, { title, participants: [signatory(signer)] })),
  );
  const credential = await signer.credential();
  const app = await launchApp({
    as: signer,
    path: `/batch-sign?ids=${envelopes.map(({ id }) => id)}`,
  });
  await app.pickFiles('Add your e.firma', ...filesOf(credential));
  await app.type('Key password', credential.password);

  const { release } = holdAnswers(sandbox, 'conservation');
  await tap(app, 'Sign 5 envelopes', 0);
  await tap(app, 'Stop', 400).finally(release);
  await app.see('5 of 5 signed');
});
