import { backend, launchApp } from './launch';

it('takes a second tap on Approve for Confirm only after half a second', async () => {
  const { sandbox, signIn, sendEnvelope, reviewer, signatory } = await backend();
  const [sender, approver] = await Promise.all([signIn(sandbox), signIn(sandbox, 'fernando')]);
  const { id } = await sendEnvelope(sender, {
    participants: [reviewer(approver), signatory(sender)],
  });
  const app = await launchApp({ as: approver, path: `/envelope/${id}/approve` });
  const { fireEvent } = require('@testing-library/react-native');
  const tap = async (name, timestamp) =>
    fireEvent.press(await app.screen.findByRole('button', { name, busy: false, disabled: false }), {
      nativeEvent: { timestamp, pageX: 190 + timestamp / 100, pageY: 790 },
    });

  await app.drawAutograph();
  await tap('Approve', 0);
  for (const timestamp of [130, 400]) {
    await tap('Confirm', timestamp);
    expect((await approver.api('getEnvelope', { id })).myAction).toBe('approve');
  }
  await tap('Confirm', 600);
  await app.see('Approved');
});
