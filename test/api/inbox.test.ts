import { observer as asObserver, signatory as asSignatory, sign } from '@test/support/envelopes';
import { afterAll, describe, expect, it } from 'vitest';
import {
  draft,
  openOffice,
  OTHER_TAX_ID,
  PDF,
  send,
  signInAll,
  uploadOf,
  withReason,
} from './office';

const office = await openOffice();
afterAll(() => office.close());

const titlesFor = async (person, query) =>
  (await person.api('listEnvelopes', { query })).items.map(({ title }) => title);

describe('the Inbox', () => {
  it('files each envelope under one filter for each person', async () => {
    const [creator, first, second] = await signInAll(office, 'Creator', 'First', 'Second');
    const both = [asSignatory(first), asSignatory(second)];
    await draft(creator, both, { title: 'draft' });
    await send(creator, both, { title: 'new' });
    await sign(first, await send(creator, both, { title: 'half' }));
    await sign(first, await send(creator, [both[0]], { title: 'done' }));
    await creator.api('voidEnvelope', withReason(await send(creator, both, { title: 'void' })));

    const filed = person =>
      Promise.all(
        ['to_act', 'waiting', 'completed', 'drafts', 'voided'].map(async filter =>
          (await titlesFor(person, { filter })).join(),
        ),
      );
    expect(await filed(creator)).toEqual(['', 'half,new', 'done', 'draft', 'void']);
    expect(await filed(first)).toEqual(['new', 'half', 'done', '', 'void']);
    expect(await filed(second)).toEqual(['half', 'new', '', '', 'void']);
    expect(await titlesFor(first, { filter: '', cursor: '' })).toEqual([
      'void',
      'done',
      'half',
      'new',
    ]);
    expect((await second.api('listEnvelopes', { query: { filter: 'voided' } })).toActCount).toBe(1);
  });

  it('pages through everything once', async () => {
    const creator = await office.signIn('Creator');
    const titles = Array.from({ length: 50 }, (_, at) => `Lease ${at}`);
    await Promise.all(titles.map(title => draft(creator, [], { title, files: [] })));
    const one = await creator.api('listEnvelopes');
    const two = await creator.api('listEnvelopes', { query: { cursor: one.nextCursor } });
    expect([...one.items, ...two.items].map(({ title }) => title).sort()).toEqual(titles.sort());
    expect(two.nextCursor).toBeNull();
    expect(await creator.outcome('listEnvelopes', { query: { cursor: 'x' } })).toBe(
      '400 invalid_request',
    );
  });
});

describe('search', async () => {
  const [creator, stranger] = await signInAll(office, 'Creator', 'Stranger');
  const holder = { name: 'Fernando Castillo Ñabarro', email: 'fernando@example.com' };
  const LOAN = 'Crédito al 10%';
  const loan = await draft(creator, [asSignatory(holder, 'party', OTHER_TAX_ID)], {
    title: LOAN,
    files: [],
  });
  await creator.api('uploadDocument', uploadOf(loan, PDF, 'Pagaré_final.pdf'));
  const crowd = Array.from({ length: 20 }, (_, at) =>
    asObserver({ name: `member${at}x`.repeat(12), email: `member${at}@example.com` }),
  );
  await draft(creator, crowd, { title: 'Minutes', files: [] });

  it.each([
    ['CREDITO', [LOAN]],
    ['cre\u0301d', [LOAN]],
    ['pagare', [LOAN]],
    ['nabarro  fernando', [LOAN]],
    ['cañf-770131-pa3', [LOAN]],
    ['fernando@example.com', [LOAN]],
    ['%', [LOAN]],
    ['_', [LOAN]],
    ['!', []],
    ['credito minutes', []],
    ['member19@', ['Minutes']],
    [' ', ['Minutes', LOAN]],
  ])('%j finds %j, and nothing for a stranger', async (q, titles) => {
    expect(await titlesFor(creator, { q })).toEqual(titles);
    expect(await titlesFor(stranger, { q })).toEqual([]);
  });
});

describe('comments and the feed', () => {
  it('shows a comment to the others on its page, until its author deletes it', async () => {
    const [creator, signer] = await signInAll(office, 'Creator', 'Signer');
    const envelope = await send(creator, [asSignatory(signer)]);
    const [{ id }] = envelope.documents;
    const { cursor } = await creator.api('listEvents');
    const waiting = creator.api('listEvents', { query: { since: cursor, wait: '25' } });

    const comment = await signer.api('postComment', {
      id,
      body: { page: 2, body: 'Check clause 4' },
    });
    expect((await waiting).items).toMatchObject([
      { type: 'commented', documentId: id, page: 2, unread: true },
    ]);
    expect(await creator.api('listComments', { id })).toEqual({ items: [comment] });
    expect((await creator.api('getEnvelope', envelope)).commentCount).toBe(1);
    for (const body of [
      { page: 3, body: 'a' },
      { page: 1, body: ' ' },
      { page: 1, body: 'a'.repeat(1001) },
    ]) {
      expect(await signer.outcome('postComment', { id, body })).toBe('400 invalid_request');
    }

    await signer.api('deleteComment', { id: comment.id });
    expect(await signer.outcome('deleteComment', { id: comment.id })).toBe('404 not_found');
    expect(await creator.api('listComments', { id })).toEqual({ items: [] });
    expect((await creator.api('getEnvelope', envelope)).commentCount).toBe(0);
  });

  it('takes a 500th comment and no more', async () => {
    const creator = await office.signIn('Creator');
    const [{ id }] = (await draft(creator)).documents;
    const posting = { id, body: { page: 1, body: 'a' } };
    const comment = await creator.api('postComment', posting);
    const copies = Array.from({ length: 498 }, () => ({ ...comment, id: crypto.randomUUID() }));
    await office.services.database.insertInto('comments').values(copies).execute();
    expect(await creator.outcome('postComment', posting)).toBe('200');
    expect(await creator.outcome('postComment', posting)).toBe('409 too_many_comments');
  });

  it('counts others’ acts as unread until they are marked', async () => {
    const [creator, signer] = await signInAll(office, 'Creator', 'Signer');
    await sign(signer, await send(creator, [asSignatory(signer)]));
    await office.runDueJobs();
    const feed = await creator.api('listEvents');
    expect(feed.items.map(({ type, unread }) => `${type} ${unread}`)).toEqual([
      'sent false',
      'signed true',
      'completed true',
      'sealed false',
    ]);

    const counts = [feed.unreadCount];
    for (const cursor of ['2', '1', '999']) {
      await creator.api('markEventsRead', { body: { cursor } });
      counts.push((await creator.api('listEvents')).unreadCount);
    }
    expect(counts).toEqual([2, 1, 1, 0]);
    for (const query of [
      { since: feed.cursor, wait: '0.1' },
      { since: '999', wait: '25' },
    ]) {
      expect(await creator.api('listEvents', { query })).toMatchObject({
        items: [],
        cursor: feed.cursor,
      });
    }
  });

  it('pages a long feed both ways', async () => {
    const creator = await office.signIn('Creator');
    const [{ id }] = (await send(creator, [asSignatory(creator)])).documents;
    for (let count = 0; count < 59; count++)
      await creator.api('postComment', { id, body: { page: 1, body: 'a' } });
    const page = query => creator.api('listEvents', { query });

    const latest = await page({});
    const older = await page({ before: latest.olderCursor });
    const oldest = await page({ since: '0' });
    const newer = await page({ since: oldest.cursor });
    expect([latest.items.length, older.items.length, older.olderCursor]).toEqual([50, 10, null]);
    expect([...older.items, ...latest.items]).toEqual([...oldest.items, ...newer.items]);
  });
});
