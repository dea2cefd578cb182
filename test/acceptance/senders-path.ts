import type { Backend } from '../phone/backend';
import type { Person } from '../support/people';
import type { Driver } from './driver';

interface Stage {
  backend: Backend;
  open(options: { as: Person; path: string }): Promise<Driver>;
  expect;
}

const signInAll = ({ sandbox, signIn }: Backend) =>
  Promise.all((['kemper', 'xochilt', 'fernando'] as const).map(login => signIn(sandbox, login)));

async function chooseToCorrect(app: Driver, name: RegExp) {
  await app.press('Envelope options');
  await app.press('Correct a participant');
  await app.press(name);
}

/** What a sender does beyond the plain flow. Each runs in the browser and on both phones. */
export const SENDERS_PATHS: Record<string, (stage: Stage) => Promise<void>> = {
  async 'names a company and a signatory by autograph, past typos'({ backend, open, expect }) {
    const [sender, xochilt] = await signInAll(backend);
    const { id } = await backend.createDraft(sender);
    const app = await open({ as: sender, path: `/draft/${id}` });
    await app.press('Add participant');
    await app.type('E-mail', 'Ana Muñoz <Ana@Muñoz.example>');
    await app.choose('Legal Representative');
    await app.type('Tax ID (RFC)', 'CACX76O5101P8');
    await app.press('Add');
    await app.see('Character 7 is the letter O and must be a digit');
    await app.type('Tax ID (RFC)', xochilt.taxId);
    await app.press('Name the company');
    await app.type('Company they represent', 'Kemper SA');
    await app.type('Company’s tax ID', 'EKU9003173C8');
    await app.see('The company’s tax ID may be mistyped');
    await app.type('Company’s tax ID', 'eku-900317-3c9');
    await app.press('Add');
    await app.see('On behalf of Kemper SA (EKU9003173C9)');

    await app.press('Add participant');
    await app.type('Name', 'Luis');
    await app.type('E-mail', 'Taller <luis@example.com>');
    await app.type('Tax ID (RFC)', xochilt.taxId);
    await app.see('one person could sign as two');
    await app.press('No e.firma?');
    await app.choose('Autograph');
    await app.see('It does not prove who they are');
    await app.press('Add');
    await app.see('Party · Simple signature');
    await app.press('Send');
    await app.see('Ana Muñoz, Luis');
    await app.press('Send now');
    await app.see(`ana@muñoz.example · ${xochilt.taxId}`);
    expect((await sender.api('getEnvelope', { id })).participants).toMatchObject([
      { email: 'ana@xn--muoz-hqa.example', method: 'efirma', representedTaxId: 'EKU9003173C9' },
      { email: 'luis@example.com', name: 'Luis', method: 'autograph' },
    ]);
  },

  async 'removes an observer, then corrects a tax ID that a signature rests on'({
    backend,
    open,
    expect,
  }) {
    const { sendEnvelope, signatory, observer, sign } = backend;
    const [sender, xochilt, stranger] = await signInAll(backend);
    const representative = {
      ...signatory(sender, 'legal_representative', sender.representativeTaxId),
      name: 'Adriana Valdés',
      representedTaxId: sender.taxId,
    };
    const participants = [
      representative,
      signatory(xochilt, 'party', stranger.taxId),
      observer(stranger),
    ];
    const { id } = await sign(sender, await sendEnvelope(sender, { participants }));
    const app = await open({ as: sender, path: `/envelope/${id}` });
    await app.see('ESCUELA KEMPER URGATE SA DE CV (EKU9003173C9), represented by VADA800927DJ3');

    await chooseToCorrect(app, /^Fernando/);
    await app.press('Remove observer');
    await app.press('Remove');
    await chooseToCorrect(app, /^Xochilt/);
    await app.type('Tax ID (RFC)', xochilt.taxId);
    await app.press('Correct and send again');
    await app.see('ask Adriana Valdés to sign or approve again');
    await app.press('Void and send again');
    await app.see('0 of 2 signed');

    const { replacedById } = await sender.api('getEnvelope', { id });
    expect((await sender.api('getEnvelope', { id: replacedById })).participants).toMatchObject([
      { representedTaxId: sender.taxId },
      { expectedTaxId: xochilt.taxId },
    ]);
  },

  async 'is told at upload that a PDF is already signed'({ backend, open }) {
    const { sandbox, signIn, sendEnvelope, signatory, sign, whenSealed, download } = backend;
    const sender = await signIn(sandbox);
    const earlier = await sendEnvelope(sender, { participants: [signatory(sender)] });
    const { documents } = await whenSealed(sender, await sign(sender, earlier));
    const bytes = await download(sender, documents[0].id, 'signed');
    const app = await open({ as: sender, path: '/draft/new' });
    await app.pickFiles('Add documents', await backend.fileOf('Anexo.pdf'), {
      name: 'Firmado.pdf',
      bytes,
    });
    await app.see(/^Firmado.pdf already has digital signatures/);
  },
};
