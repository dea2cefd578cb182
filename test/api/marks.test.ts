import { MAX_MARKS, MIN_MARK_SIDE } from '@core/limits';
import { observer, reviewer, signatory } from '@test/support/envelopes';
import { markIn } from '@test/support/marks';
import { afterAll, expect, it } from 'vitest';
import { ANNEX, draft, openOffice, PDF } from './office';

const office = await openOffice();
afterAll(() => office.close());
const creator = await office.signIn('Creator');
const person = name => ({ name, email: `${name}@example.com`, taxId: 'CACX7605101P8' });
const people = [signatory(person('ana')), reviewer(person('beto')), observer(person('caro'))];
const other = await draft(creator, people, { files: [PDF, ANNEX] });

const aDraft = () => creator.api('duplicateEnvelope', other);
const setMarks = ({ id }, marks) => creator.api('setMarks', { id, body: { marks } });
const marksOf = async envelope => (await creator.api('getEnvelope', envelope)).marks;
const idOf = ({ participants }, role) => participants.find(one => one.role === role).id;

/** The signatory's on the first document, and the reviewer's on the second. */
const twoMarksIn = envelope => [
  markIn(envelope),
  markIn(envelope, {
    participantId: idOf(envelope, 'reviewer'),
    documentId: envelope.documents[1].id,
  }),
];

async function markedDraft() {
  const envelope = await aDraft();
  return setMarks(envelope, twoMarksIn(envelope));
}

it('replaces all the marks, keeps one of two that are the same, and takes the extremes', async () => {
  const envelope = await markedDraft();
  expect(await marksOf(envelope)).toEqual(twoMarksIn(envelope));

  const [side, edge] = [MIN_MARK_SIDE, 10_000 - MIN_MARK_SIDE];
  const page = envelope.documents[0].pageCount;
  const corner = markIn(envelope, { page, x: edge, y: edge, width: side, height: side });
  const whole = markIn(envelope, { x: 0, y: 0, width: 10_000, height: 10_000 });
  expect((await setMarks(envelope, [corner, whole, corner])).marks).toEqual([corner, whole]);
  expect((await setMarks(envelope, [])).marks).toEqual([]);
});

it.each([
  ['participantId', /signatory or a reviewer/, own => idOf(own, 'observer')],
  ['participantId', /signatory or a reviewer/, () => idOf(other, 'signatory')],
  ['documentId', /within a page/, () => other.documents[0].id],
  ['page', /within a page/, own => own.documents[0].pageCount + 1],
  ['page', /not valid/, () => 0],
  ['x', /within a page/, () => 6401],
  ['x', /not valid/, () => 0.5],
  ['y', /within a page/, () => 9301],
  ['y', /not valid/, () => -1],
  ['width', /at least 2%/, () => MIN_MARK_SIDE - 1],
  ['height', /at least 2%/, () => 0],
  ['rotation', /not valid/, () => 90],
])('refuses a wrong %s with %s, and keeps the marks', async (field, message, valueIn) => {
  const envelope = await markedDraft();
  const marks = [markIn(envelope), markIn(envelope, { [field]: valueIn(envelope) })];
  const input = { id: envelope.id, body: { marks } };
  const response = await creator.request('setMarks', input, { 'accept-language': 'en' });
  expect((await response.json()).error).toMatchObject({
    code: 'invalid_request',
    field: `marks.1.${field}`,
    message: expect.stringMatching(message),
  });
  expect(await marksOf(envelope)).toEqual(envelope.marks);
});

it('takes as many marks as the limit says, and no more', async () => {
  const envelope = await aDraft();
  const marks = Array.from({ length: MAX_MARKS + 1 }, (_, y) => markIn(envelope, { y }));
  expect((await setMarks(envelope, marks.slice(1))).marks).toHaveLength(MAX_MARKS);
  await expect(setMarks(envelope, marks)).rejects.toMatchObject({ problem: 'too_many_marks' });
});

it('does not send a draft whose marks changed after it was last seen', async () => {
  const { id, revision } = await markedDraft();
  await setMarks({ id }, []);
  const outcome = await creator.outcome('sendEnvelope', { id, body: { revision } });
  expect(outcome).toBe('409 draft_changed');
});

it('removes a document’s marks with it', async () => {
  const envelope = await markedDraft();
  await creator.api('deleteDocument', envelope.documents[0]);
  expect(await marksOf(envelope)).toEqual([envelope.marks[1]]);
});

it('removes a participant’s marks with them', async () => {
  const envelope = await markedDraft();
  const participantId = idOf(envelope, 'reviewer');
  await creator.api('removeParticipant', { id: envelope.id, participantId });
  expect(await marksOf(envelope)).toEqual([envelope.marks[0]]);
});

it('keeps the marks of someone who is renamed, until they become an observer', async () => {
  const envelope = await markedDraft();
  const who = { id: envelope.id, participantId: idOf(envelope, 'reviewer') };
  await creator.api('updateParticipant', { ...who, body: { name: 'Alberto' } });
  expect(await marksOf(envelope)).toEqual(envelope.marks);
  await creator.api('updateParticipant', { ...who, body: { role: 'observer' } });
  expect(await marksOf(envelope)).toEqual([envelope.marks[0]]);
});

it('carries a sent envelope’s marks to its copy, under the copy’s ids', async () => {
  const sent = await creator.api('sendEnvelope', await markedDraft());
  const copy = await creator.api('duplicateEnvelope', sent);
  expect(copy.marks).toEqual(twoMarksIn(copy));
  expect(await marksOf(sent)).toEqual(twoMarksIn(sent));
});
