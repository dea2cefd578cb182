import { MAX_BULK_RECIPIENTS_AN_HOUR } from '@core/limits';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { button, field, pickFiles, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import {
  checkLoans,
  envelopesOfBatch,
  loansOf,
  saveLoanTemplate,
  sheetOf,
  textOfPdf,
  whenAtRest,
} from '../support/bulk-sends';
import { formOf } from '../support/client';
import { dropFiles } from '../support/drop';
import { download, sign, whenSealed } from '../support/envelopes';
import { signIn } from '../support/people';
import { viewerIn } from '../support/viewer-screen';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const csv = (loans, name = 'Enero.csv') => ({ name, bytes: Buffer.from(sheetOf(loans)) });
const batchesOf = async sender => (await sender.api('listBulkSends')).items;

it('sends 80 envelopes from the Inbox in 8 taps, and one is signed with its own values', async () => {
  const [sender, borrower] = [await signIn(sandbox, 'kemper'), await signIn(sandbox)];
  const other = await saveLoanTemplate(sender);
  await sender.api('updateTemplate', { id: other.id, body: { name: 'Arrendamiento' } });
  await saveLoanTemplate(sender);
  const loans = loansOf('eighty', 80);
  loans[41].email = borrower.email;

  const page = await open({ as: sender });
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await button(page, 'New envelope').click();
  await button(page, /^Start from a template/).click();
  await button(page, /^Préstamo 1 document/).click();
  await button(page, 'Send to many').click();
  await pickFiles(button(page, 'Choose a spreadsheet'), csv(loans));
  await button(page, 'Send 80 envelopes').click();
  await button(page, 'Send now').click();
  await text(page, '80 of 80 sent').waitFor();
  const inFilePicker = 1;
  expect((await page.evaluate('taps')) + inFilePicker).toBe(8);

  const [batch] = await batchesOf(sender);
  const envelopes = await envelopesOfBatch(sender, batch);
  expect(envelopes.map(({ title, participants }) => [title, participants[0].email])).toEqual(
    loans.map(({ folio, email }) => [`Préstamo ${folio}`, email]),
  );
  await whenSealed(borrower, await sign(borrower, envelopes[41]));
  const signed = await download(borrower, envelopes[41].documents[0].id, 'signed');
  expect(await borrower.api('verifyFile', { form: formOf({}, signed) })).toMatchObject({
    verdict: 'valid',
  });
  expect(textOfPdf(signed)).toMatch(/^F-0042 42\.50 /);

  await button(page, 'See them in the Inbox').click();
  await page.waitForURL(`**/?bulkSendId=${batch.id}*`);
  await text(page, 'Préstamo F-0042').waitFor();
});

it('names problems a few at a time, previews any row, and takes a corrected sheet', async () => {
  const sender = await signIn(sandbox, 'kemper');
  const { id } = await saveLoanTemplate(sender);
  const faulty = loansOf('faulty', 1200).map(loan => ({ ...loan, amount: '' }));
  const page = await open({ as: sender, path: `/template/${id}/send` });
  await pickFiles(button(page, 'Choose a spreadsheet'), csv(faulty));
  await text(page, '1,200 rows to fix').waitFor();
  expect(await page.getByText(/^Row \d+ · Monto$/).count()).toBe(5);
  await button(page, /^Show more/).click();
  await text(page, 'Row 56 · Monto').waitFor();
  expect(await button(page, 'Send 1,200 envelopes').isDisabled()).toBe(true);

  const loans = loansOf('mended', 3);
  await pickFiles(button(page, 'Replace'), csv([...loans, loans[0]], 'Enero 2.csv'));
  await text(page, 'Leave out 1 row').waitFor();
  await button(page, 'Row 2 of 5').click();
  await field(page, 'Row number').fill('9');
  await button(page, 'Show').click();
  await text(page, 'nothing to send in that row').waitFor();
  await field(page, 'Row number').fill('4');
  await button(page, 'Show').click();
  await button(page, /^Préstamo F-0003/).click();
  await viewerIn(page).getByText('F-0003').waitFor({ state: 'attached' });
  await button(page, 'Back').click();

  // Its second half falls where the sheet puts Send now.
  await button(page, 'Send 3 envelopes').dblclick();
  await button(page, 'Cancel').click();
  const kept = await waitFor('the first sheet to be discarded', async () => {
    const batches = (await batchesOf(sender)).filter(({ status }) => status !== 'discarded');
    return batches.length === 1 && batches[0];
  });
  expect(kept).toMatchObject({ fileName: 'Enero 2.csv', status: 'ready' });
  await button(page, 'Send 3 envelopes').click();
  await button(page, 'Send now').click();
  await text(page, '3 of 3 sent').waitFor();
  await text(page, '1 row left out').waitFor();
});

it('takes its own sample sheet back, filled in and dropped', async () => {
  const sender = await signIn(sandbox, 'kemper');
  const { id } = await saveLoanTemplate(sender);
  const page = await open({ as: sender, path: `/template/${id}/send` });
  const saving = page.waitForEvent('download');
  await button(page, /^Download the sample sheet/).click();
  const sample = await saving;
  await button(page, 'Done').click();

  const workbook = await JSZip.loadAsync(readFileSync(await sample.path()));
  const [sheet] = workbook.file(/worksheets\/sheet1\.xml$/);
  const typed = ['Íñigo Muñoz', 'inigo@example.com', 'CACX7605101P8', '00142', 'mil'];
  const cells = (await sheet.async('string')).replace(
    /<c (r="[A-E]2"[^>]*?)\/>/g,
    (_, place) => `<c ${place} t="inlineStr"><is><t>${typed.shift()}</t></is></c>`,
  );
  const bytes = await workbook.file(sheet.name, cells).generateAsync({ type: 'uint8array' });
  const filled = { name: sample.suggestedFilename(), bytes };
  await dropFiles(page, 'Drop the spreadsheet', filled);
  await text(page, 'Préstamo 00142').waitFor();

  await sender.api('updateTemplate', { id, body: { title: 'Mutuo {{Folio}}' } });
  await text(page, 'would go without the change').waitFor();
  await pickFiles(button(page, 'Replace'), filled);
  await text(page, 'Mutuo 00142').waitFor();
  await text(page, 'Préstamo.xlsx').waitFor();
  expect(await text(page, 'would go without the change').count()).toBe(0);
  expect(await button(page, 'Send 1 envelope').isEnabled()).toBe(true);
});

/** A batch of five that the hourly limit has halted after two. */
async function haltedBatch(tag) {
  const sender = await signIn(sandbox, 'kemper');
  const limit = uses =>
    sandbox.server.services.limiter.count(`bulk:${sender.user.id}`, 3_600_000, { uses });
  await limit(MAX_BULK_RECIPIENTS_AN_HOUR - 2);
  const batch = await checkLoans(sender, await saveLoanTemplate(sender), loansOf(tag, 5));
  await sender.api('startBulkSend', { id: batch.id });
  return { sender, batch: await whenAtRest(sender, batch), makeRoom: () => limit(-100) };
}

it('finds a batch again, says why it has halted, stops it and discards the rest', async () => {
  const { sender, batch } = await haltedBatch('halted');
  const page = await open({ as: sender, path: '/template' });
  await button(page, /^Enero\.csv On hold · 2 of 5 sent/).click();
  await text(page, batch.haltMessage).waitFor();
  await button(page, 'Stop').click();
  await button(page, 'Discard the rest').click();
  await button(page, 'Discard').click();
  await text(page, '3 rows discarded without being sent').waitFor();
  expect(await envelopesOfBatch(sender, batch)).toHaveLength(2);
});

it('asks before sending the rest, and warns that a later fix is not in them', async () => {
  const { sender, batch, makeRoom } = await haltedBatch('resumed');
  const page = await open({ as: sender, path: `/bulk-send/${batch.id}` });
  await button(page, 'Stop').click();
  await button(page, 'Send the rest').waitFor();
  await sender.api('updateTemplate', { id: batch.templateId, body: { message: 'Corregido' } });
  await makeRoom();

  await button(page, 'Send the rest').click();
  await text(page.getByLabel('Send 3 envelopes?'), 'would go without the change').waitFor();
  await button(page, 'Send now').click();
  await button(page, 'Send now').waitFor({ state: 'hidden' });
  await page.reload();
  await text(page, '5 of 5 sent').waitFor();
  expect(await envelopesOfBatch(sender, batch)).toHaveLength(5);
});
