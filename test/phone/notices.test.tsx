import { feedEvent, scriptedChannel } from '../support/scripted-channel';
import { waitFor } from '../support/wait-for';
import { backend, launchApp } from './launch';

let mockChannel: ReturnType<typeof scriptedChannel>;
let mockTapped: object | null = null;

jest.mock('@/api/live-channel', () => ({ liveChannel: mockChannel }));
jest.mock('expo-notifications', () => ({
  ...require('./native/notifications'),
  getLastNotificationResponse: () =>
    mockTapped && { notification: { request: { content: mockTapped } } },
  clearLastNotificationResponse: () => (mockTapped = null),
}));

async function launchWith(permission: 'granted' | 'denied', path: string) {
  const { sandbox, signIn } = await backend();
  const person = await signIn(sandbox);
  mockChannel = scriptedChannel(permission);
  return { person, app: await launchApp({ as: person, path }) };
}

it("raises a notice and the tab's badge for others' acts, and a tap opens the envelope", async () => {
  const { sendEnvelope, signatory } = await backend();
  const { person, app } = await launchWith('granted', '/profile');
  const { id } = await sendEnvelope(person, { participants: [signatory(person)] });
  const seeBadge = (badgeValue: string) =>
    waitFor('the badge', () => app.screen.UNSAFE_root.findAllByProps({ badgeValue }).length > 0);
  await app.see('Default tax ID');

  mockChannel.emit(feedEvent({ actorId: person.user.id, unread: false }));
  mockChannel.emit(feedEvent({ envelopeId: id, yourTurn: true }));
  await seeBadge('1');
  expect(app.device.notices).toMatchObject([
    { title: 'Office lease', body: 'Xochilt Casas Chavez signed. It is your turn' },
  ]);

  const { fireEvent } = require('@testing-library/react-native');
  fireEvent(app.screen.UNSAFE_getByType(require('react-native').Switch), 'valueChange', false);
  mockChannel.emit(feedEvent());
  await seeBadge('2');
  expect(app.device.notices).toHaveLength(1);

  [mockTapped] = app.device.notices;
  await app.restart().see('Contrato.pdf');
});

it('lists events and raises no notice when permission is denied', async () => {
  const { app } = await launchWith('denied', '/notifications');
  await app.see('No news yet');
  mockChannel.emit(feedEvent({ type: 'commented', page: 2 }));
  await app.see('Xochilt Casas Chavez commented on page 2');
  expect(app.device.notices).toEqual([]);
});
