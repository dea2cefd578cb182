import { backend, launchApp } from './launch';

it('shows the list beside the envelope, and a turn keeps what was typed and the tabs of an iPad', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const person = await signIn(sandbox);
  await sendEnvelope(person, { title: 'Minutes', participants: [signatory(person)] });
  const { id } = await sendEnvelope(person, { participants: [signatory(person)] });
  const size = { width: 820, height: 1180 };
  const app = await launchApp({ as: person, path: `/envelope/${id}`, size });
  await app.see('Minutes');
  await app.press('Reject');
  await app.type('Reason', 'The amount is wrong');

  const { Dimensions, Platform } = require('react-native');
  const { act } = require('@testing-library/react-native');
  const turned = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: turned, screen: turned }));
  expect(app.screen.getByDisplayValue('The amount is wrong')).toBeTruthy();
  const hasRail = Platform.OS === 'android';
  expect(app.screen.UNSAFE_root.findAllByProps({ role: 'navigation' }).length > 0).toBe(hasRail);
  expect(app.screen.UNSAFE_root.findAllByProps({ tabBarHidden: true }).length > 0).toBe(hasRail);
});
