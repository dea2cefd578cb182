import type { Backend } from '../phone/backend';
import { addCredential, signWith, type Driver } from './driver';

/** Someone who has never used Lacre, from the link in their mail to a signature. */
export async function walkSignersPath(backend: Backend, open: (path: string) => Promise<Driver>) {
  const { sandbox, signIn, sendEnvelope, signatory, codeFrom } = backend;
  const sender = await signIn(sandbox, 'kemper');
  const signer = { email: `new.${sender.email}`, name: 'Xochilt Casas', taxId: 'CACX7605101P8' };
  const password = 'contraseña';
  const credential = { ...(await sandbox.issueCredential({ ...signer, password })), password };
  const { id } = await sendEnvelope(sender, { participants: [signatory(signer)] });
  await sandbox.server.runDueJobs();
  const [mail] = await sandbox.mailTo(signer.email);

  const effort = { taps: 1, typedEntries: 0, pickers: 0 };
  const device = await open(new URL(/^http\S+/m.exec(mail.text)[0]).pathname);
  const counted =
    (step, ...kinds) =>
    (...args) => {
      for (const kind of kinds) effort[kind]++;
      return step(...args);
    };
  const app = {
    see: device.see,
    press: counted(device.press, 'taps'),
    type: counted(device.type, 'typedEntries'),
    pickFiles: counted(device.pickFiles, 'taps', 'pickers'),
  };

  await app.see(`${sender.name} asks you to sign`);
  const code = await codeFrom(sandbox, signer.email, () => app.press('Send me the code'));
  await app.type('Code', code);
  await device.seeInDocument('Contrato');
  await app.press('Sign');
  await addCredential(app, credential);
  await signWith(app, password);
  await app.see('Back to the envelope');

  const { status, participants } = await sender.api('getEnvelope', { id });
  return { ...effort, status, hasViewed: participants[0].viewedAt !== null };
}

export const SHORTEST_PATH = {
  taps: 5,
  typedEntries: 2,
  pickers: 1,
  status: 'completed',
  hasViewed: true,
};
