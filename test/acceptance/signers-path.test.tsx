import { backend, launchApp } from '../phone/launch';
import { SHORTEST_PATH, walkSignersPath } from './signers-path';

it('takes a newcomer from the mail to a signature in five taps', async () => {
  const walked = await walkSignersPath(await backend(), path => launchApp({ path }));
  expect(walked).toEqual(SHORTEST_PATH);
});
