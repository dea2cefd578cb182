import { onePagePdf } from '@test/support/pdfs';
import { afterAll, expect, it } from 'vitest';
import { draft, openOffice, PDF } from './office';

const office = await openOffice();
afterAll(() => office.close());

const SIGNED = onePagePdf({
  catalog: '/AcroForm << /Fields [<< /FT /Sig /V << /ByteRange [0 1 2 3] /Contents <00> >> >>] >>',
});

it('a document tells its earlier signatures, in a copy too, and SQL cannot hide them', async () => {
  const creator = await office.signIn('Creator');
  const envelope = await draft(creator, [], { files: [PDF, SIGNED] });
  const copy = await creator.api('duplicateEnvelope', envelope);
  for (const { documents } of [envelope, copy])
    expect(documents.map(each => each.earlierSignatureCount)).toEqual([0, 1]);

  const hiding = office.services.database
    .updateTable('documents')
    .set({ earlierSignatureCount: 0 });
  await expect(hiding.execute()).rejects.toThrow();
});
