import { accountCommand } from '@server/commands/account';
import {
  ENVELOPES_LEFT_AT_ONCE,
  leaveRemainingEnvelopes,
} from '@server/features/accounts/leave-envelopes';
import { loadAuditTrail } from '@server/features/sealing/load-audit-trail';
import { HOUR_MS } from '@server/platform/time';
import { reinstateAccount, suspendAccount } from '@server/store/accounts/suspension';
import { loadEnvelope } from '@server/store/envelopes/stored-envelope';
import { clientOf } from '@test/support/client';
import { download, observer, sha256, sign, signatory, whenSealed } from '@test/support/envelopes';
import { intercept } from '@test/support/intercept';
import { folderForTest } from '@test/support/platform';
import { runCommand } from '@test/support/run-command';
import { addMember } from '@test/support/teams';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  draft,
  feedOf,
  openOffice,
  PDF,
  send,
  settled,
  signInAll,
  signingOf,
  withReason,
} from './office';

const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });
afterAll(() => office.close());
const { database } = office.services;

const tokenOf = ({ invitationUrl }) => ({ token: invitationUrl.split('/').at(-1) });
const nextHolderOf = ({ email }) => office.signIn('Next Holder', { email });
const endOf = async ({ token }) =>
  (await office.nobody.api('endSession', { body: { tokenHash: sha256(Buffer.from(token)) } }))
    .cause;

async function tablesHolding(text) {
  const holding = [];
  for (const { name } of await database.introspection.getTables()) {
    const rows = await database.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) holding.push(name);
  }
  return holding.sort();
}

/** One more than closing takes at once, and their draft. */
async function copies(sender, signer) {
  const model = await draft(sender, [signatory(signer)]);
  const sent = [];
  while (sent.length < ENVELOPES_LEFT_AT_ONCE + 1)
    sent.push(await sender.api('sendEnvelope', await sender.api('duplicateEnvelope', model)));
  return sent;
}

async function filesIn(zip) {
  const files = Object.values((await JSZip.loadAsync(zip, { checkCRC32: true })).files);
  return new Map(
    await Promise.all(files.map(async file => [file.name, await file.async('nodebuffer')])),
  );
}

describe('closing an account', () => {
  it('removes all that is its own, and leaves a row that names nobody', async () => {
    const [leaver, admin] = await signInAll(office, 'Zenaida Quiroz', 'Admin');
    const team = await admin.api('createTeam', { body: { name: 'Legal' } });
    await admin.api('inviteMember', { id: team.id, body: { email: leaver.email, role: 'member' } });
    const unsent = await draft(leaver, [signatory(leaver)]);
    await leaver.api('createTemplate', {
      body: { name: 'Lease', envelopeId: unsent.id, slots: {} },
    });
    await leaver.api('createWebhook', { body: { url: `${office.url}/hook` } });
    const { token } = await leaver.api(
      'createApiToken',
      { body: { name: 'ERP' } },
      { 'idempotency-key': 'a' },
    );
    const program = clientOf(office, token);
    await office.codeFor(leaver.email);
    await office.runDueJobs();
    expect(await program.outcome('closeAccount')).toBe('403 forbidden');

    expect(await leaver.outcome('closeAccount')).toBe('204');
    expect(await tablesHolding(leaver.email)).toEqual(['team_log']);
    expect(await tablesHolding('Zenaida')).toEqual([]);
    expect(await tablesHolding(leaver.id)).toEqual(['users']);
    for (const client of [leaver, program])
      expect(await client.outcome('getMe')).toBe('401 unauthenticated');
    expect([await endOf(leaver), await endOf(admin)]).toEqual(['account_closed', null]);
  });

  it('leaves others’ evidence whole, and the address’s next holder nothing', async () => {
    const [leaver, other, third] = await signInAll(office, 'Leaver', 'Other', 'Third');
    const signed = await send(other, [signatory(leaver)]);
    const [document] = signed.documents;
    await leaver.api('postComment', { id: document.id, body: { page: 1, body: 'Agreed' } });
    await whenSealed(other, await sign(leaver, signed));
    const neverOpened = await send(other, [signatory(leaver)]);
    await other.api('voidEnvelope', withReason(neverOpened));
    const watched = await send(other, [signatory(third), observer(leaver)]);
    const turnToCome = await send(other, [signatory(third), signatory(leaver)]);
    const own = await send(leaver, [signatory(other), signatory(leaver)]);
    const evidence = await download(other, document.id, 'evidence');
    await office.runDueJobs();
    expect(await leaver.api('getClosingEffects')).toEqual({
      draftCount: 0,
      voidedCount: 1,
      awaitedCount: 1,
      teams: [],
    });

    await leaver.api('closeAccount');
    const heir = await nextHolderOf(leaver);
    const mailBefore = await office.mailTo(heir.email);
    await sign(third, turnToCome);
    await whenSealed(other, await sign(third, watched));
    await other.api('voidEnvelope', withReason(turnToCome));
    await office.runDueJobs();

    expect((await download(other, document.id, 'evidence')).equals(evidence)).toBe(true);
    expect((await other.api('listComments', document)).items).toMatchObject([
      { authorName: 'Leaver' },
    ]);
    expect(await other.api('getEnvelope', own)).toMatchObject({
      status: 'voided',
      voidReason: 'The sender’s account was closed',
      ownerName: 'Leaver',
      ownerEmail: leaver.email,
    });
    expect((await office.mailAbout(own, other)).at(-1).subject).toBe('“Lease” was voided');

    expect(await office.mailTo(heir.email)).toEqual(mailBefore);
    for (const list of ['listEnvelopes', 'listEvents', 'listTeams', 'listTemplates'])
      expect((await heir.api(list)).items).toEqual([]);
    for (const envelope of [signed, neverOpened, watched, turnToCome, own]) {
      const link = tokenOf(envelope.participants.at(-1));
      const outcomes = await Promise.all([
        heir.outcome('getEnvelope', envelope),
        heir.outcome('viewEnvelope', envelope),
        heir.outcome('listComments', envelope.documents[0]),
        office.nobody.outcome('getInvitation', link),
        office.nobody.outcome('requestInvitationCode', link),
      ]);
      expect(outcomes).toEqual(Array(5).fill('404 not_found'));
    }
    expect([...(await filesIn(await heir.api('exportAccount'))).values()].join()).not.toContain(
      'Lease',
    );

    const fresh = await send(other, [signatory(heir)]);
    expect((await sign(heir, fresh)).status).toBe('completed');
    expect(await heir.outcome('closeAccount')).toBe('204');
  });

  it('tells a sender whose signer has gone, who can invite that address again', async () => {
    const [leaver, sender] = await signInAll(office, 'Leaver', 'Sender');
    const envelope = await send(sender, [signatory(leaver)]);
    await leaver.api('closeAccount');
    const [place] = (await sender.api('getEnvelope', envelope)).participants;
    expect(place).toMatchObject({ warnings: ['account_closed'], invitationUrl: null });
    expect((await feedOf(sender, envelope)).at(-1)).toMatchObject({
      type: 'account_closed',
      subjectName: 'Leaver',
      unread: true,
    });

    const back = await nextHolderOf(leaver);
    const invite = () => sender.api('inviteAgain', { id: envelope.id, participantId: place.id });
    await Promise.all([invite(), invite()]);
    expect(await office.mailAbout(envelope, back)).toHaveLength(2);
    expect(await feedOf(back, envelope)).toMatchObject([{ type: 'corrected', yourTurn: true }]);
    expect((await sign(back, envelope)).status).toBe('completed');
  });

  it('signals each finished envelope whose link has died, under a new revision', async () => {
    const [leaver, sender, watcher] = await signInAll(office, 'Leaver', 'Sender', 'Watcher');
    const people = [signatory(leaver), observer(watcher)];
    const signed = await whenSealed(sender, await sign(leaver, await send(sender, people)));
    const voided = await sender.api('voidEnvelope', withReason(await send(sender, people)));
    await office.runDueJobs();
    const saved = await Promise.all([signed, voided].map(each => sender.api('getEnvelope', each)));
    const readers = [sender, watcher];
    const feeds = await Promise.all(readers.map(reader => reader.api('listEvents')));

    await leaver.api('closeAccount');
    for (const [at, reader] of readers.entries()) {
      const query = { since: feeds[at].cursor, changesSince: feeds[at].changeCursor };
      const { items, changes } = await reader.api('listEvents', { query });
      expect([items, changes.length]).toEqual([[], 2]);
      for (const { id, revision } of saved)
        expect(changes).toContainEqual({
          subject: 'envelope',
          envelopeId: id,
          revision: revision + 1,
        });
    }
    for (const { id, revision, updatedAt } of saved) {
      expect(await sender.api('getEnvelope', { id })).toMatchObject({
        revision: revision + 1,
        updatedAt,
        participants: [{ invitationUrl: null }, {}],
      });
    }
  });

  it('shuts all its places at once, and ends each of many envelopes once', async () => {
    const [leaver, other] = await signInAll(office, 'Leaver', 'Other');
    const [own, awaiting] = [await copies(leaver, other), await copies(other, leaver)];
    await office.runDueJobs();

    await leaver.api('closeAccount');
    const openPlaces = database
      .selectFrom('participants')
      .select('envelopeId')
      .where('email', '=', leaver.email)
      .where('accountClosed', '=', 0);
    // All but the one in the other's draft.
    expect(await openPlaces.execute()).toHaveLength(1);
    await office.runDueJobs();
    for (const envelope of own) {
      expect(await other.api('getEnvelope', envelope)).toMatchObject({
        status: 'voided',
        voidedByName: 'Leaver',
      });
      const mail = await office.mailAbout(envelope, other);
      expect(mail.filter(({ subject }) => subject.endsWith('was voided'))).toHaveLength(1);
    }
    const notices = await database
      .selectFrom('events')
      .select(['envelopeId', 'actorName'])
      .where('actorId', '=', leaver.id)
      .where('type', '=', 'account_closed')
      .execute();
    expect(notices.map(({ envelopeId }) => envelopeId).sort()).toEqual(
      awaiting.map(({ id }) => id).sort(),
    );
    expect(notices.every(({ actorName }) => actorName === 'Leaver')).toBe(true);
    const drafts = database
      .selectFrom('envelopes')
      .select('id')
      .where('ownerId', '=', leaver.id)
      .where('status', '=', 'draft');
    expect(await drafts.execute()).toEqual([]);
    expect(await tablesHolding(leaver.id)).not.toContain('closing_steps');
    expect((await (await nextHolderOf(leaver)).api('listEnvelopes')).items).toEqual([]);
  });

  it('lets nobody sign, and sends no held mail, between its steps', async () => {
    const [leaver, other] = await signInAll(office, 'Leaver', 'Other');
    await office.runDueJobs();
    let isPuttingOff = true;
    intercept(office, 'jobs', 'enqueue', (proceed, transaction, kind, payload, options) =>
      isPuttingOff && !options?.runAt
        ? office.services.jobs.enqueue(transaction, kind, payload, {
            ...options,
            runAt: new Date(office.inMs(kind === 'leave-envelopes' ? 2 * HOUR_MS : HOUR_MS)),
          })
        : proceed(),
    );
    const sent = await copies(leaver, other);
    await leaver.api('closeAccount');
    isPuttingOff = false;
    const heir = await nextHolderOf(leaver);
    await office.advance(HOUR_MS);

    const now = await Promise.all(sent.map(each => other.api('getEnvelope', each)));
    const waiting = now.find(({ status }) => status === 'in_progress');
    expect(waiting.myPermissions).toEqual(['read']);
    await expect(sign(other, waiting)).rejects.toMatchObject({ code: 'not_in_progress' });
    expect(await office.mailAbout(waiting, other)).toEqual([]);
    expect(await heir.outcome('getEnvelope', waiting)).toBe('404 not_found');

    await office.advance(HOUR_MS);
    expect(await office.mailAbout(waiting, other)).toMatchObject([
      { subject: '“Lease” was voided' },
    ]);
    for (const list of ['listEnvelopes', 'listEvents'])
      expect((await heir.api(list)).items).toEqual([]);
    expect(await office.mailAbout(waiting, heir)).toEqual([]);
  });

  it('is never named for what the address’s next holder does as a manager', async () => {
    const [leaver, admin, other] = await signInAll(office, 'Leaver', 'Admin', 'Other');
    const team = await admin.api('createTeam', { body: { name: 'Legal' } });
    const envelope = await send(admin, [signatory(leaver), signatory(other)], { teamId: team.id });
    await sign(leaver, envelope);
    await leaver.api('closeAccount');
    const manager = await nextHolderOf(leaver);
    await addMember(admin, team, manager, 'manager');
    await manager.api('remindEnvelope', envelope);
    expect((await feedOf(other, envelope)).at(-1).actorName).toBe('Next Holder');

    await whenSealed(admin, await sign(other, envelope));
    const trail = await loadAuditTrail(database, await loadEnvelope(database, envelope.id));
    expect(trail.slice(1, 3)).toMatchObject([
      { type: 'signed', actor: { name: 'LEAVER' } },
      { type: 'reminded', actor: { name: 'Next Holder' } },
    ]);
  });

  it('loses its contacts, and gives way to the next holder in others’', async () => {
    const [leaver, sender] = await signInAll(office, 'Leaver', 'Sender');
    await send(leaver, [signatory(sender)]);
    await send(sender, [signatory(leaver)]);
    await leaver.api('closeAccount');
    expect(await tablesHolding(leaver.id)).not.toContain('contacts');

    const next = { name: 'Next Holder', email: leaver.email };
    await send(sender, [signatory(sender), observer(next)]);
    const { items } = await sender.api('listContacts', { query: { q: next.email } });
    expect(items).toEqual([{ ...next, taxId: null }]);
  });

  it('keeps its place closed in a corrected copy', async () => {
    const [leaver, sender, other] = await signInAll(office, 'Leaver', 'Sender', 'Other');
    const { id, participants } = await send(sender, [signatory(leaver), signatory(other)]);
    await leaver.api('closeAccount');
    const body = { name: 'Another', reason: 'Wrong name' };
    const copy = await sender.api('correctAndResend', {
      id,
      participantId: participants[1].id,
      body,
    });
    const heir = await nextHolderOf(leaver);
    expect(await heir.outcome('getEnvelope', copy)).toBe('404 not_found');
    expect(await office.mailAbout(copy, heir)).toEqual([]);
    expect((await settled(sender, copy)).participants[0].warnings).toContain('account_closed');
  });

  it('stores nothing of a signature that was under way', async () => {
    const [leaver, sender] = await signInAll(office, 'Leaver', 'Sender');
    const envelope = await send(sender, [signatory(leaver)]);
    await office.runDueJobs();
    intercept(office, 'authorities', 'conserve', async conserve => {
      await leaver.api('closeAccount');
      return conserve();
    });
    expect(await leaver.outcome('signEnvelope', await signingOf(leaver, envelope))).toBe(
      '401 unauthenticated',
    );
    expect((await sender.api('getEnvelope', envelope)).signatures).toEqual([]);
  });

  it('lets no sign-in that races it into the closed account', async () => {
    const leaver = await office.signIn('Leaver');
    const body = { email: leaver.email, code: await office.codeFor(leaver.email) };
    await Promise.all([office.nobody.outcome('verifyCode', { body }), leaver.api('closeAccount')]);
    expect(await tablesHolding(leaver.id)).toEqual(['users']);
  });

  it('has a team’s last admin hand over first, and passes its envelopes on', async () => {
    const [admin, colleague, signer] = await signInAll(office, 'Admin', 'Colleague', 'Signer');
    const team = await admin.api('createTeam', { body: { name: 'Legal' } });
    const member = await addMember(admin, team, colleague);
    const envelope = await send(admin, [signatory(signer)], { teamId: team.id });
    const own = await send(admin, [signatory(signer)]);
    expect((await admin.api('getClosingEffects')).teams).toMatchObject([
      { outcome: 'needs_admin' },
    ]);
    expect(await admin.outcome('closeAccount')).toBe('409 last_admin');
    expect((await admin.api('getEnvelope', own)).status).toBe('in_progress');

    await admin.api('updateMember', { id: team.id, memberId: member.id, body: { role: 'admin' } });
    await admin.api('closeAccount');
    expect(await colleague.api('getEnvelope', envelope)).toMatchObject({
      status: 'in_progress',
      assignee: { id: colleague.id },
    });
    expect(await (await nextHolderOf(admin)).outcome('getEnvelope', envelope)).toBe(
      '404 not_found',
    );

    expect(await colleague.api('getClosingEffects')).toMatchObject({
      voidedCount: 1,
      teams: [{ outcome: 'ends' }],
    });
    await colleague.api('closeAccount');
    expect(await signer.api('getEnvelope', envelope)).toMatchObject({
      status: 'voided',
      teamName: 'Legal',
    });
  });
});

it('signs out every session, and neither an API token nor anyone else', async () => {
  const [phone, other] = await signInAll(office, 'Ana', 'Other');
  const laptop = await office.signIn('Ana', { email: phone.email });
  const program = clientOf(
    office,
    (await phone.api('createApiToken', { body: { name: 'ERP' } })).token,
  );
  const body = { email: phone.email, code: await office.codeFor(phone.email) };
  await phone.api('signOutEverywhere');
  expect(
    await Promise.all([phone, laptop, program, other].map(each => each.outcome('getMe'))),
  ).toEqual(['401 unauthenticated', '401 unauthenticated', '200', '200']);
  expect(await office.nobody.outcome('verifyCode', { body })).toBe('401 invalid_code');
  expect(await endOf(laptop)).toBe('signed_out_everywhere');
});

it('exports what is held of a person, with no secret and nothing that they cannot see', async () => {
  const [person, admin] = await signInAll(office, 'Begoña Núñez', 'Admin');
  const team = await admin.api('createTeam', { body: { name: 'Legal' } });
  await addMember(admin, team, person);
  await send(admin, [signatory(admin)], { title: 'Unseen merger', teamId: team.id });
  await draft(admin, [signatory(person)], { title: 'Unseen draft' });
  const signed = await send(person, [signatory(person), observer(admin)], { title: '../Loan: 1' });
  const [document] = signed.documents;
  await person.api('postComment', {
    id: document.id,
    body: { page: 2, body: 'Revisa la cláusula 4' },
  });
  await whenSealed(person, await sign(person, signed));
  const unsent = await draft(person, [signatory(admin)], { title: 'Unsent' });
  await person.api('createTemplate', {
    body: { name: 'Pagaré', envelopeId: unsent.id, slots: {} },
  });
  const { token } = await person.api('createApiToken', { body: { name: 'Payroll' } });
  const { secret } = await person.api('createWebhook', {
    body: { url: `${office.url}/hook?key=hunter2` },
  });

  const files = await filesIn(await person.api('exportAccount', {}, { 'accept-language': 'en' }));
  const contents = [...files.values()];
  const copiesOf = bytes => contents.filter(file => file.equals(bytes)).length;
  const sealed = await Promise.all(
    ['signed', 'evidence'].map(copy => download(person, document.id, copy)),
  );
  // The original is in the signed envelope, the draft and the template.
  expect([PDF, ...sealed].map(copiesOf)).toEqual([3, 1, 1]);
  expect([...files.keys()].filter(name => /(^|\/)\.\.\/|:/.test(name))).toEqual([]);
  for (const held of ['Begoña Núñez', person.email, 'Payroll', '/hook', 'Legal', 'Pagaré'])
    expect(String(files.get('README.txt'))).toContain(held);
  const all = contents.join();
  expect(all).toContain('contract.pdf, page 2 · Revisa la cláusula 4');
  const secrets = [token, person.token, sha256(Buffer.from(token)), secret, 'hunter2'];
  for (const hidden of [...secrets, tokenOf(signed.participants[1]).token, 'Unseen'])
    expect(all.includes(hidden), hidden).toBe(false);
});

describe('lacre account', () => {
  function lacre(...args) {
    for (const [name, value] of Object.entries(office.env)) vi.stubEnv(name, value);
    const { database, storage } = office.services.settings;
    vi.stubEnv('LACRE_DATABASE_URL', database.url).stubEnv('LACRE_STORAGE_URL', storage.url);
    vi.stubEnv('LACRE_STORAGE_ACCESS_KEY', storage.accessKeyId);
    vi.stubEnv('LACRE_STORAGE_SECRET_KEY', storage.secretAccessKey);
    return runCommand(accountCommand(), ...args).finally(vi.unstubAllEnvs);
  }

  it('signs out, and closes only when told to', async () => {
    const person = await office.signIn('Ana');
    await draft(person);
    await office.runDueJobs();
    await expect(lacre('close', person.email)).rejects.toThrow('add --yes');
    expect(await person.outcome('getMe')).toBe('200');
    await lacre('sign-out', person.email.toUpperCase());
    expect(await person.outcome('getMe')).toBe('401 unauthenticated');
    expect((await lacre('close', person.email, '--yes')).out).toContain('Drafts to delete: 1');
    await expect(lacre('close', person.email, '--yes')).rejects.toThrow(
      'No account, envelope or team',
    );
  });

  it('says what it leaves for the server to do', async () => {
    const person = await office.signIn('Ana');
    await copies(person, person);
    await office.runDueJobs();
    // A server that is running may take the steps before the command has counted them.
    const job = vi.spyOn(leaveRemainingEnvelopes, 'run');
    onTestFinished(() => job.mockRestore());
    job.mockRejectedValue(new Error('No server is running'));
    const { out } = await lacre('close', person.email, '--yes');
    expect(out).toContain('left for the server to delete, void or update: 2');
  });

  it('leaves a suspended address suspended, until it is reinstated', async () => {
    const person = await office.signIn('Ana');
    await suspendAccount(office.services, person.email);
    await lacre('close', person.email, '--yes');
    const held = database.selectFrom('users').selectAll().where('email', '=', person.email);
    expect(await held.execute()).toMatchObject([{ fullName: '', suspendedAt: expect.any(String) }]);
    await reinstateAccount(office.services, person.email);
    expect((await nextHolderOf(person)).id).not.toBe(person.id);
  });

  it('answers for someone who was named in an envelope and never signed in', async () => {
    const sender = await office.signIn('Sender');
    const named = { ...sender, email: 'never.came@example.com', name: 'Nunca Vino' };
    const envelope = await send(sender, [signatory(named)]);
    await office.runDueJobs();
    const path = `${folderForTest()}/data.zip`;
    await lacre('export', named.email, path);
    const text = [...(await filesIn(readFileSync(path))).values()].join();
    expect(text).toContain(`Nunca Vino · ${named.email} · ${named.taxId} · Firmante`);
    expect(text).toContain('PERFIL\nNada');
    await expect(lacre('export', named.email, path)).rejects.toThrow('already exists');

    await lacre('close', named.email, '--yes');
    expect(await (await nextHolderOf(named)).outcome('getEnvelope', envelope)).toBe(
      '404 not_found',
    );
  });
});
