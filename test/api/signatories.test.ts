import { signatory as asSignatory } from '@test/support/envelopes';
import { afterAll, expect, it } from 'vitest';
import { draft, openOffice, OTHER_TAX_ID, send, signInAll } from './office';

const office = await openOffice();
afterAll(() => office.close());
const [creator, first, second] = await signInAll(office, 'Creator', 'First', 'Second');

const COMPANY = { representedTaxId: 'EKU9003173C9', representedName: 'Kemper <SA>' };
const representative = fields => ({ ...asSignatory(first, 'legal_representative'), ...fields });
const add = async body => creator.api('addParticipant', { ...(await draft(creator)), body });

it.each([
  [{ representedTaxId: OTHER_TAX_ID }, 'representedTaxId: Enter the company’s tax ID'],
  [{ representedName: 'Kemper' }, 'representedTaxId: Enter the company’s tax ID'],
  [{ representedTaxId: 'EKU9O03173C9' }, 'representedTaxId: Character 5 is the letter O'],
  [{ method: 'stamp' }, 'method: This value is not valid'],
  [{ name: ' ' }, 'name: This is required'],
])('refuses %j', async (fields, message) => {
  await expect(add(representative(fields))).rejects.toThrow(message);
});

it('drops the company with the character, and the method with the role', async () => {
  const added = await add(representative({ ...COMPANY, method: 'autograph' }));
  expect(added).toMatchObject({ ...COMPANY, method: 'autograph' });
  const change = body =>
    creator.api('updateParticipant', { id: added.envelopeId, participantId: added.id, body });
  expect(await change({ character: 'party' })).toMatchObject({
    method: 'autograph',
    representedTaxId: null,
    representedName: null,
  });
  expect((await change({ role: 'reviewer' })).method).toBeNull();
});

it('takes a name from the address unless one is given, and mails an accented domain', async () => {
  const pasted = { ...asSignatory(first), email: 'Muñoz, Ana <Ana@MUÑOZ.example>' };
  expect((await add(pasted)).name).toBe('First');
  const envelope = await send(creator, [{ ...pasted, name: undefined }]);
  expect(envelope.participants).toMatchObject([
    { name: 'Muñoz, Ana', email: 'ana@xn--muoz-hqa.example', lastMail: { status: 'sent' } },
  ]);
  const ana = await office.signIn('Ana', { email: 'ana@muñoz.example' });
  expect((await ana.api('getEnvelope', envelope)).myAction).toBe('sign');
});

it('warns the creator alone of likely mistakes, and sends all the same', async () => {
  const another = (name, taxId) => asSignatory({ email: `${name}@example.com`, name, taxId });
  const envelope = await send(creator, [
    representative(COMPANY),
    { ...asSignatory(second, 'legal_representative'), representedTaxId: 'EKU9003173C8' },
    another('company', COMPANY.representedTaxId),
    another('mistyped', 'CACX7605011P8'),
    another('right', OTHER_TAX_ID),
  ]);
  expect(envelope.participants.map(({ warnings }) => warnings)).toEqual([
    ['shared_tax_id'],
    ['company_check_digit', 'shared_tax_id'],
    ['shared_tax_id'],
    ['tax_id_check_digit'],
    [],
  ]);
  const { participants } = await first.api('getEnvelope', envelope);
  expect(participants.flatMap(({ warnings }) => warnings)).toEqual([]);
});

it.each([
  ['en', 'as Legal Representative on behalf of Kemper <SA> (EKU9003173C9)', 'simple signature'],
  ['es', 'en representación de Kemper <SA> (EKU9003173C9)', 'firma simple'],
])(
  'mail in %s names the company, and asks no e.firma for an autograph',
  async (locale, company, simple) => {
    for (const person of [first, second]) await person.api('updateMe', { body: { locale } });
    const people = [representative(COMPANY), { ...asSignatory(second), method: 'autograph' }];
    const envelope = await send(creator, people, { ordering: 'parallel' });
    const [toRepresentative] = await office.mailAbout(envelope, first);
    expect(toRepresentative.text).toContain(company);
    expect(toRepresentative.html).toContain('Kemper &lt;SA&gt;');
    const [toWorker] = await office.mailAbout(envelope, second);
    expect(toWorker.text).toContain(simple);
    expect(toWorker.text).not.toMatch(/e\.firma|\.cer/);
  },
);
