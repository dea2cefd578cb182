import { MAX_DOCUMENTS, MAX_PDF_BYTES } from '@core/limits';
import { expect, it } from 'vitest';
import { button, field, pickFiles, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { createDraft, fileOf, signatory, type Contents } from '../support/envelopes';
import { signIn } from '../support/people';
import { TEST_LOGINS } from '@dev/test-logins';

const { sandbox, open } = await startBrowserSuite();
const { xochilt, fernando } = TEST_LOGINS;

async function openEditor(contents?: Contents) {
  const creator = await signIn(sandbox, 'kemper');
  const id = contents ? (await createDraft(creator, contents)).id : 'new';
  const page = await open({ as: creator, path: `/draft/${id}` });
  const stored = async () => (await creator.api('listEnvelopes', { query: {} })).items;
  return {
    id,
    page,
    creator,
    row: (name: string) => page.getByRole('button', { name }),
    add: (...files) => pickFiles(button(page, 'Add documents'), ...files),
    expectStored: (...drafts: object[]) =>
      expect.poll(stored, { timeout: 45_000 }).toMatchObject(drafts),
  };
}

const named = (...names: string[]) => names.map(fileName => ({ fileName }));

it('saves a new draft by itself, and a reload opens the same one', async () => {
  const { page, add, expectStored, creator } = await openEditor();
  await add(await fileOf('Convenio.pdf'), await fileOf('Anexo "ñ".pdf'));
  await field(page, 'Message (optional)').fill('Para el lunes');
  await page.getByRole('radio', { name: 'All at once' }).click();
  await button(page, 'Add me').click();
  await field(page, 'Tax ID (RFC)').fill(' eku-900317-3c9 ');
  await button(page, 'Add').click();
  await expectStored({
    title: 'Convenio',
    message: 'Para el lunes',
    ordering: 'parallel',
    documents: named('Convenio.pdf', 'Anexo "ñ".pdf'),
    participants: [{ email: creator.email, character: 'party', expectedTaxId: 'EKU9003173C9' }],
  });

  await page.reload();
  expect(await field(page, 'Title').inputValue()).toBe('Convenio');
  await field(page, 'Title').fill('Typed just before leaving');
  await button(page, 'Close').click();
  await text(page, 'Inbox').waitFor();
  await expectStored({ title: 'Typed just before leaving' });
});

it('follows a title typed on another device instead of undoing it', async () => {
  const { page, creator, id, expectStored } = await openEditor({});
  await field(page, 'Title').waitFor();
  await creator.api('updateEnvelope', { id, body: { title: 'Desde el teléfono' } });
  await page.context().setOffline(true);
  await text(page, 'You are offline').waitFor();
  await page.context().setOffline(false);
  await expect
    .poll(() => field(page, 'Title').inputValue(), { timeout: 45_000 })
    .toBe('Desde el teléfono');
  await text(page, 'Draft saved').waitFor();
  await expectStored({ title: 'Desde el teléfono' });
});

it('names each refused file with its cause, and leaves no empty draft behind', async () => {
  const { page, add, expectStored } = await openEditor();
  await add(
    { name: 'Foto.pdf', bytes: Buffer.from('not a PDF') },
    { name: 'Escaneo.pdf', bytes: Buffer.alloc(MAX_PDF_BYTES + 1, '%PDF-1.7\n') },
    { name: 'Roto.pdf', bytes: Buffer.from('%PDF-1.7\n') },
  );
  await text(page, '3 files were not added. Foto.pdf: Only PDF files can be added').waitFor();
  await button(page, 'See all').click();
  const list = page.getByRole('dialog');
  await text(list, 'Roto.pdf').waitFor();
  expect(await list.innerText()).toMatch(
    /Escaneo.pdf\s+A PDF can be at most 25 MB.*Roto.pdf\s+This PDF is damaged/s,
  );
  await page.keyboard.press('Escape');
  await list.waitFor({ state: 'hidden' });
  await button(page, 'Close').click();
  await button(page, 'Create envelope').waitFor();
  await expectStored();
});

it('takes documents up to the limit and refuses the next', async () => {
  const { bytes } = await fileOf('Hoja.pdf');
  const documents = Array.from({ length: MAX_DOCUMENTS - 1 }, (_, n) => ({
    name: `${n}.pdf`,
    bytes,
  }));
  const { page, add, row } = await openEditor({ documents });
  await add({ name: 'Cabe.pdf', bytes }, { name: 'Sobra.pdf', bytes });
  await text(page, 'Sobra.pdf: An envelope holds at most 20 documents').waitFor();
  await row('Cabe.pdf 2 pages').waitFor();
});

it('reorders by dragging and with buttons, edits and removes', async () => {
  const { page, row, expectStored } = await openEditor({
    documents: ['A.pdf', 'B.pdf', 'C.pdf'],
    participants: [signatory(xochilt), signatory(fernando)],
  });
  const handle = page.getByTestId('drag-handle').first();
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 160, { steps: 12 });
  await page.mouse.up();
  await expectStored({ documents: named('B.pdf', 'C.pdf', 'A.pdf') });

  for (const [name, action] of [
    ['A.pdf', 'Move up'],
    ['B.pdf', 'Remove'],
    [xochilt.name, 'Move down'],
    [fernando.name, 'Edit'],
  ]) {
    await row(name).click();
    await button(page, action).click();
  }
  await page.getByRole('radio', { name: 'Witness' }).click();
  await button(page, 'Save').click();
  await expectStored({
    documents: named('A.pdf', 'C.pdf'),
    participants: [{ name: fernando.name, character: 'witness' }, { name: xochilt.name }],
  });
});

it('explains a participant’s faults beside the field, and asks before discarding', async () => {
  const { page, expectStored } = await openEditor({ participants: [signatory(xochilt)] });
  async function expectFault(label: string, typed: string, fault: string) {
    await field(page, label).fill(typed);
    await button(page, 'Add').click();
    await text(page, fault).waitFor();
  }
  await button(page, 'Add participant').click();
  await field(page, 'Name').fill('Contabilidad');
  await expectFault('E-mail', 'contabilidad', 'Enter an e-mail such as');
  await expectFault('Tax ID (RFC)', 'EKU', '13 characters for a person');
  await field(page, 'E-mail').fill('contabilidad@example.com');
  await page.getByRole('radio', { name: 'Legal Representative' }).click();
  await expectFault('Tax ID (RFC)', 'EKU9003173C9', 'Enter the representative’s own tax ID');
  await field(page, 'Tax ID (RFC)').fill('EKU');
  await page.getByRole('radio', { name: 'Observer' }).click();
  await expectFault('E-mail', xochilt.email.toUpperCase(), 'already in the envelope');

  await button(page, 'Dismiss').click();
  await button(page, 'Keep editing').click();
  await field(page, 'E-mail').fill('contabilidad@example.com');
  await button(page, 'Add').click();
  await expectStored({ participants: [{}, { name: 'Contabilidad', role: 'observer' }] });
});

it('offline, asks before losing what was typed, and saves it once connected', async () => {
  const { page, expectStored } = await openEditor({});
  await field(page, 'Title').waitFor();
  await page.context().setOffline(true);
  await text(page, 'Connect to the internet to do this').waitFor();
  expect(await button(page, 'Send').isDisabled()).toBe(true);
  await field(page, 'Title').fill('Escrito sin red');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.context().setOffline(false);
  await expectStored({ title: 'Escrito sin red' });

  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await button(page, 'Create envelope').waitFor();
  await expectStored();
});
