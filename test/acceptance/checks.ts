import type { Backend } from '../phone/backend';
import type { Person } from '../support/people';
import { addCredential, signWith, exhaustPasswordAttempts, type Driver } from './driver';

export interface Runner extends Pick<typeof import('vitest'), 'it' | 'expect'> {
  backend(): Promise<Backend>;
  open(options: { as: Person; path?: string }): Promise<Driver>;
}

/** The twelve acceptance checks, written once for the browser and for both phones. */
export function acceptanceChecks({ it, expect, backend, open }: Runner) {
  const openEnvelope = (as: Person, { id }: { id: string }) =>
    open({ as, path: `/envelope/${id}` });

  /** Until the envelope has come, its screen shows the Inbox's summary and no actions. */
  const seeWhole = (app: Driver) => app.see(/^Progress$/);

  function check(
    name: string,
    steps: (given: Backend & { a: Person; b: Person }) => Promise<void>,
  ) {
    it(name, async () => {
      const server = await backend();
      const [a, b] = await Promise.all([
        server.signIn(server.sandbox, 'xochilt'),
        server.signIn(server.sandbox, 'fernando'),
      ]);
      await steps({ ...server, a, b });
    });
  }

  check('1. New user: the Inbox offers "Create envelope"', async ({ a }) => {
    const app = await open({ as: a });
    await app.press('Create envelope');
    await app.see('Add documents');
  });

  check('2. Incomplete draft: Send asks for a signatory', async ({ a, createDraft }) => {
    const { id } = await createDraft(a);
    const app = await open({ as: a, path: `/draft/${id}` });
    await app.press('Send');
    await app.see(/^Add at least one signatory$/);
    expect(await app.button('Send now')).toBe('absent');
    expect((await a.api('getEnvelope', { id })).status).toBe('draft');
  });

  check('3. Non-PDF file: a .docx is refused', async ({ a, createDraft }) => {
    const { id } = await createDraft(a, { documents: [] });
    const app = await open({ as: a, path: `/draft/${id}` });
    await app.pickFiles('Add documents', {
      name: 'Contrato.docx',
      bytes: Buffer.from('PK\x03\x04word/document.xml'),
    });
    await app.see('Contrato.docx: Only PDF files can be added');
    expect((await a.api('getEnvelope', { id })).documents).toHaveLength(0);
  });

  check(
    '4. Sequential order: only A is notified, and B cannot sign',
    async ({ a, b, ...given }) => {
      const creator = await given.signIn(given.sandbox, 'kemper');
      const draft = await given.createDraft(creator, {
        participants: [given.signatory(a), given.signatory(b)],
      });
      const creators = await open({ as: creator, path: `/draft/${draft.id}` });
      await creators.press('Send');
      await creators.press('Send now');
      await creators.see('Party · Notified');
      await creators.see('Party · Pending');
      const feedOf = async (person: Person) =>
        (await person.api('listEvents', { query: {} })).items;
      expect(await feedOf(a)).toMatchObject([{ type: 'sent', yourTurn: true }]);
      expect(await feedOf(b)).toHaveLength(0);

      for (const [person, sign] of [
        [a, 'enabled'],
        [b, 'absent'],
      ] as const) {
        const app = await openEnvelope(person, draft);
        await app.see('0 of 2 signed');
        await seeWhole(app);
        expect(await app.button('Sign')).toBe(sign);
      }
    },
  );

  check(
    '5. Tax ID mismatch: the error appears and nothing is signed',
    async ({ a, b, sendEnvelope, signatory }) => {
      const { id } = await sendEnvelope(b, { participants: [signatory(a)] });
      const app = await openEnvelope(a, { id });
      await app.press('Sign');
      await addCredential(app, await b.credential());
      await app.see('Certificate does not belong to the expected signer');
      expect(await app.button('Sign 1 document')).not.toBe('enabled');
      expect((await a.api('getEnvelope', { id })).signatures).toHaveLength(0);
    },
  );

  check(
    '6. Wrong password: the sixth attempt is blocked for 60 s',
    async ({ a, b, sendEnvelope, signatory }) => {
      const app = await openEnvelope(a, await sendEnvelope(b, { participants: [signatory(a)] }));
      const credential = await a.credential();
      await app.press('Sign');
      await addCredential(app, credential);
      await app.stopClock();
      await exhaustPasswordAttempts(app);
      await app.see('Try again in 60 s');
      expect(await app.button('Sign 1 document')).toBe('disabled');

      await app.skipAhead(60_000);
      await signWith(app, credential.password);
      await app.see('Back to the envelope');
    },
  );

  check(
    '7. Expired certificate: it fails at "Checking certificate"',
    async ({ a, b, sendEnvelope, signatory }) => {
      const { id } = await sendEnvelope(b, { participants: [signatory(a)] });
      const expired = await a.issueCredential({ kind: 'expired' });
      const app = await openEnvelope(a, { id });
      await app.press('Sign');
      await addCredential(app, expired);
      await signWith(app, expired.password);
      await app.seeStep('Checking certificate', 'Stopped');
      await app.see('The certificate has expired');
      expect((await a.api('getEnvelope', { id })).signatures).toHaveLength(0);
    },
  );

  check(
    '8. Reviewer approval: an autograph marks the reviewer done',
    async ({ a, b, sendEnvelope, reviewer, signatory }) => {
      const { id } = await sendEnvelope(b, { participants: [signatory(b), reviewer(a)] });
      const app = await openEnvelope(a, { id });
      await app.press('Approve');
      await app.drawAutograph();
      await app.press('Approve');
      await app.press('Confirm');
      await app.seeStep(`${a.name} (you)`, 'Finished');
      expect((await a.api('getEnvelope', { id })).signatures).toMatchObject([
        { kind: 'autograph' },
      ]);
    },
  );

  check(
    '9. Completion: every signature has its evidence, and the signed PDF opens',
    async ({ a, b, ...given }) => {
      const envelope = await given.sendEnvelope(b, {
        participants: [given.signatory(b), given.signatory(a, 'witness')],
      });
      await given.sign(b, envelope);
      const credential = await a.credential();
      const app = await openEnvelope(a, envelope);
      await app.press('Sign');
      await addCredential(app, credential);
      await signWith(app, credential.password);
      await app.press('Back to the envelope');
      await app.see('Completed · 2 of 2 signed');

      await app.press('Signed documents');
      await app.choose('Evidence');
      const { signatures } = await given.whenSealed(a, envelope);
      expect(signatures).toHaveLength(2);
      for (const { timestampAt, conservationRecordId } of signatures) {
        await app.see(new RegExp(`\\d{4}, \\d\\d:\\d\\d:${timestampAt.slice(17, 19)} `));
        await app.see(conservationRecordId);
      }
      await app.choose('Documents');
      await app.press(/View signed PDF/);
      // The original has two pages; the evidence pages follow.
      await app.see(/^1 \/ [3-9]$/);
      await app.seeInDocument('Contrato');
    },
  );

  check(
    '10. Offline viewing: an opened envelope still opens, with the banner',
    async ({ a, ...given }) => {
      const envelope = await given.sendEnvelope(a, { participants: [given.signatory(a)] });
      await given.whenSealed(a, await given.sign(a, envelope));
      const app = await open({ as: a });
      async function readIt() {
        await app.press(/Arrendamiento 2027/);
        await app.see('Completed · 1 of 1 signed');
        await app.press(/Contrato\.pdf/);
        await app.seeInDocument('Contrato');
      }
      await readIt();
      await app.press('Back');
      await app.see('Completed · 1 of 1 signed');
      await app.press('Back');

      await app.setAirplaneMode(true);
      await readIt();
      await app.see('You are offline');
    },
  );

  check('11. No deletion: a completed envelope has no delete action', async ({ a, ...given }) => {
    const envelope = await given.sendEnvelope(a, { participants: [given.signatory(a)] });
    const { id } = await given.sign(a, envelope);
    const app = await openEnvelope(a, envelope);
    await app.see('Completed · 1 of 1 signed');
    await seeWhole(app);
    expect(await app.button(/delete|remove|void/i)).toBe('absent');
    await app.press('Envelope options');
    await app.see('Use again');
    expect(await app.button(/delete|remove|void/i)).toBe('absent');
    await expect(a.api('deleteEnvelope', { id })).rejects.toMatchObject({ code: 'not_draft' });
  });

  check(
    '12. Comment: the count rises, and another participant sees it on page 2',
    async ({ a, b, sendEnvelope, signatory }) => {
      const envelope = await sendEnvelope(b, { participants: [signatory(a), signatory(b)] });
      async function openCommentsOfPageTwo(app: Driver) {
        await app.press(/Contrato\.pdf/);
        await app.see('1 / 2');
        // A wide window has the tools out already.
        if ((await app.button('Next page')) === 'absent') await app.press(/^Page 1 \/ /);
        await app.press('Next page');
        await app.see('2 / 2');
        await app.press(/^Comments: \d/);
        await app.see('Comments on page 2');
      }
      const author = await openEnvelope(a, envelope);
      await author.see('No comments');
      await openCommentsOfPageTwo(author);
      await author.type('Add a comment', 'Check clause 4');
      await author.press('Post comment');
      await author.see('All 1');
      await author.press('Back');
      await author.see('2 pages · 1 comment');

      const reader = await openEnvelope(b, envelope);
      await openCommentsOfPageTwo(reader);
      await reader.see('Check clause 4');
    },
  );
}
