import { MAX_TEAMS } from '@core/limits';
import { reinstateCommand, suspendCommand } from '@server/commands/suspend';
import { signatory } from '@test/support/envelopes';
import { runCommand } from '@test/support/run-command';
import { addMember, foundTeam, teamClient } from '@test/support/teams';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { draft, openOffice, send, signInAll } from './office';

const office = await openOffice({
  env: { LACRE_SENDERS: '@example.com', LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' },
});
afterAll(() => office.close());

const signer = await office.signIn('Signer');
const sendFor = (person, team, fields = {}) =>
  send(person, [signatory(signer)], { teamId: team?.id, ...fields });
const idsOf = ({ items }) => items.map(({ id }) => id);
const invitationOf = ({ id }, { email }, role = 'member') => ({ id, body: { email, role } });

async function newTeam(fields?) {
  const admin = await office.signIn('Ana');
  const team = await foundTeam(admin, fields);
  const [own] = (await admin.api('listMembers', team)).items;
  return { admin, team, own: { id: team.id, memberId: own.id } };
}

async function invitationMailTo({ email }) {
  await office.runDueJobs();
  return (await office.mailTo(email)).filter(({ text }) => text.includes('/team/'));
}

describe('invitations', () => {
  it('show nothing but themselves until accepted, and then let anyone send for the team', async () => {
    const { admin, team } = await newTeam();
    const guest = await office.signIn('Guest', { email: 'guest@elsewhere.example' });
    expect(await guest.outcome('createTeam', { body: { name: 'Mine' } })).toBe(
      '403 sender_not_allowed',
    );
    expect(await guest.outcome('joinTeam', team)).toBe('404 not_found');

    await admin.api(
      'inviteMember',
      invitationOf(team, { email: ' Guest@Elsewhere.example ' }, 'admin'),
    );
    expect(await guest.api('listTeams')).toMatchObject({
      items: [],
      invitations: [{ teamId: team.id, role: 'admin', inviterEmail: admin.email }],
      mayFound: false,
    });
    const forTeam = { body: { title: 'Loan', ordering: 'sequential', teamId: team.id } };
    expect(await guest.outcome('listMembers', team)).toBe('404 not_found');
    expect(await guest.outcome('listTeamLog', team)).toBe('404 not_found');
    expect(await guest.outcome('createEnvelope', forTeam)).toBe('404 not_found');

    expect(await guest.api('joinTeam', team)).toEqual(await guest.api('joinTeam', team));
    expect(await sendFor(guest, team)).toMatchObject({
      status: 'in_progress',
      teamName: team.name,
    });
    const { items } = await guest.api('listTeamLog', team);
    expect(items.map(({ type }) => type)).toEqual(['joined', 'invited', 'founded']);
  });

  it('are mailed with the team’s name as text, and at most ten times a day', async () => {
    const { admin, team } = await newTeam({ name: '<b>Uno</b>\r\nBcc: x@example.com' });
    const invitation = invitationOf(team, { email: 'new@elsewhere.example' });
    await admin.api('inviteMember', invitation);
    const [mail] = await invitationMailTo(invitation.body);
    expect(mail.subject).toBe('Ana invites you to the team “<b>Uno</b> Bcc: x@example.com”');
    expect(mail.text).toContain(`/team/${team.id}`);
    expect(mail.text).toContain(admin.email);
    expect(mail.html).toContain('&lt;b&gt;Uno');
    expect(mail.html).not.toContain('<b>Uno');

    for (let again = 0; again < 9; again++) await admin.api('inviteMember', invitation);
    expect(await admin.outcome('inviteMember', invitation)).toBe('429 rate_limited');
    expect((await admin.api('listMembers', team)).items).toHaveLength(2);
  });

  it('end when declined or withdrawn, or when their admin stops being one', async () => {
    const { admin, team } = await newTeam();
    const [second, guest] = await signInAll(office, 'Second', 'Guest');
    const { id: memberId } = await addMember(admin, team, second, 'admin');
    const endings = [
      () => guest.api('declineTeam', team),
      invited => admin.api('removeMember', { id: team.id, memberId: invited.id }),
      () => admin.api('updateMember', { id: team.id, memberId, body: { role: 'manager' } }),
    ];
    for (const end of endings) {
      await end(await second.api('inviteMember', invitationOf(team, guest)));
      expect((await guest.api('listTeams')).invitations).toEqual([]);
      expect(await guest.outcome('joinTeam', team)).toBe('404 not_found');
    }
    expect(await admin.outcome('inviteMember', invitationOf(team, second))).toBe(
      '409 already_member',
    );
  });
});

describe('the last admin', () => {
  it('can neither leave nor step down, and an invited admin is none', async () => {
    const { admin, team, own } = await newTeam();
    await admin.api('inviteMember', invitationOf(team, signer, 'admin'));
    expect(await admin.outcome('removeMember', own)).toBe('409 last_admin');
    expect(await admin.outcome('updateMember', { ...own, body: { role: 'manager' } })).toBe(
      '409 last_admin',
    );
  });

  it.each([
    ['removeMember', 'each other', undefined],
    ['removeMember', 'themselves', undefined],
    ['updateMember', 'each other', { role: 'member' }],
    ['updateMember', 'themselves', { role: 'member' }],
  ])('remains when two call %s on %s at once', async (call, whom, body) => {
    const { admin, team, own } = await newTeam();
    const second = await office.signIn('Second');
    const other = { id: team.id, memberId: (await addMember(admin, team, second, 'admin')).id };
    const [first, last] = whom === 'themselves' ? [own, other] : [other, own];
    const outcomes = await Promise.all([
      admin.outcome(call, { ...first, body }),
      second.outcome(call, { ...last, body }),
    ]);
    expect(outcomes.filter(outcome => outcome.startsWith('2'))).toHaveLength(1);
    const lists = await Promise.all([admin, second].map(person => person.api('listTeams')));
    expect(lists.filter(({ items }) => items[0]?.role === 'admin')).toHaveLength(1);
  });
});

it('limits the teams that one person is in', async () => {
  const [busy, { admin, team }] = [await office.signIn('Busy'), await newTeam()];
  for (let count = 0; count < MAX_TEAMS; count++) await foundTeam(busy);
  await admin.api('inviteMember', invitationOf(team, busy));
  expect(await busy.outcome('createTeam', { body: { name: 'More' } })).toBe('409 too_many_teams');
  expect(await busy.outcome('joinTeam', team)).toBe('409 too_many_teams');
});

it('pages the log, which holds changes and no repeats', async () => {
  const { admin, team } = await newTeam();
  for (let step = 0; step < 104; step++) {
    await admin.api('updateTeam', { id: team.id, body: { monthlyRecordLimit: step >> 1 } });
  }
  const first = await admin.api('listTeamLog', team);
  const last = await admin.api('listTeamLog', { id: team.id, query: { cursor: first.nextCursor } });
  expect(first.items[0]).toMatchObject({ actorName: 'Ana', details: { limit: '51' } });
  expect(last.items.map(({ details }) => details)).toEqual([
    { limit: '1' },
    { limit: '0' },
    { name: team.name },
  ]);
  expect(last.nextCursor).toBeNull();
});

it('moves one envelope or all, as they were sent, and never out again', async () => {
  const { admin, team } = await newTeam();
  const mover = await office.signIn('Mover');
  await addMember(admin, team, mover);
  const [first, second] = [await sendFor(mover, null), await sendFor(mover, null)];
  const unsent = await draft(mover);
  const move = (body, to = team) => ({ id: to.id, body });
  const teamList = async () =>
    idsOf(await admin.api('listEnvelopes', { query: { teamId: team.id } }));

  expect(await mover.outcome('moveEnvelopes', move({}))).toBe('400 invalid_request');
  expect(await admin.outcome('moveEnvelopes', move({ envelopeId: first.id }))).toBe(
    '404 not_found',
  );
  expect(await mover.api('moveEnvelopes', move({ envelopeId: first.id }))).toEqual({
    moved: 1,
    remaining: 2,
  });
  expect(await teamList()).toEqual([first.id]);
  expect(await mover.api('moveEnvelopes', move({ all: true }))).toEqual({ moved: 2, remaining: 0 });
  expect(await teamList()).toEqual([second.id, first.id]);

  expect(await admin.api('getEnvelope', first)).toMatchObject({
    teamId: team.id,
    teamName: null,
    ownerName: 'Mover',
  });
  expect((await mover.api('getEnvelope', unsent)).teamName).toBe(team.name);
  const elsewhere = move({ envelopeId: first.id }, await foundTeam(mover));
  expect(await mover.outcome('moveEnvelopes', elsewhere)).toBe('403 forbidden');
});

describe('a team’s tokens and webhooks', () => {
  it('are kept by all its admins and nobody else, apart from personal ones', async () => {
    const { admin, team } = await newTeam();
    const [second, manager] = await signInAll(office, 'Second', 'Manager');
    await addMember(admin, team, second, 'admin');
    await addMember(admin, team, manager, 'manager');
    const query = { teamId: team.id };
    for (const [create, list, remove, fields] of [
      ['createApiToken', 'listApiTokens', 'revokeApiToken', { name: 'ERP' }],
      ['createWebhook', 'listWebhooks', 'deleteWebhook', { url: `${office.url}/hook?key=hush` }],
    ]) {
      const personal = await admin.api(create, { body: fields });
      const shared = await admin.api(create, { body: { ...fields, ...query } });
      expect(idsOf(await admin.api(list))).toEqual([personal.id]);
      expect(idsOf(await second.api(list, { query }))).toEqual([shared.id]);
      expect(await manager.outcome(create, { body: { ...fields, ...query } })).toBe(
        '403 forbidden',
      );
      expect(await manager.outcome(list, { query })).toBe('403 forbidden');
      expect(await manager.outcome(remove, shared)).toBe('403 forbidden');
      expect(await signer.outcome(remove, shared)).toBe('404 not_found');
      expect(await second.outcome(remove, personal)).toBe('404 not_found');
      expect(await second.outcome(remove, shared)).toBe('204');
    }
    const log = JSON.stringify(await admin.api('listTeamLog', team));
    expect(log).toMatch(/webhook_deleted.*webhook_created.*token_revoked.*token_created/);
    expect(log).not.toContain('hush');
  });

  it('reach nothing personal of their maker’s, nor another team', async () => {
    const { admin, team } = await newTeam();
    const other = await foundTeam(admin);
    const [shared, ...beyond] = [
      await sendFor(admin, team),
      await sendFor(admin, null),
      await sendFor(admin, other),
    ];
    for (const envelope of [shared, ...beyond]) await signer.api('viewEnvelope', envelope);
    const program = await teamClient(office, admin, team);

    expect(idsOf(await program.api('listTeams'))).toEqual([team.id]);
    expect(idsOf(await program.api('listEnvelopes'))).toEqual([shared.id]);
    expect(await program.outcome('listMembers', other)).toBe('404 not_found');
    expect(await program.outcome('inviteMember', invitationOf(team, signer))).toBe('403 forbidden');
    const feed = await program.api('listEvents', { query: { changesSince: '0' } });
    expect(feed.unreadCount).toBe(1);
    expect([...feed.items, ...feed.changes].map(({ envelopeId }) => envelopeId)).toEqual(
      Array(3).fill(shared.id),
    );

    expect((await admin.api('listEvents')).unreadCount).toBe(3);

    const key = { 'idempotency-key': 'copy' };
    await admin.api('duplicateEnvelope', beyond[0], key);
    expect(await program.outcome('duplicateEnvelope', beyond[0], key)).toBe('404 not_found');
  });
});

it('lets the operator stop a team from sending, and let it go on', async () => {
  vi.stubEnv('LACRE_DATA_DIR', office.dataDir);
  vi.stubEnv('LACRE_DATABASE_URL', office.services.settings.database.url);
  onTestFinished(() => void vi.unstubAllEnvs());
  const { admin, team } = await newTeam({ name: 'Cobranza Dudosa' });
  const sent = await sendFor(admin, team);
  const unsent = await draft(admin, [signatory(signer)], { teamId: team.id });

  await runCommand(suspendCommand(), '--team', ' Cobranza  Dudosa');
  expect(await admin.outcome('sendEnvelope', unsent)).toBe('403 team_suspended');
  expect(await admin.outcome('inviteMember', invitationOf(team, signer))).toBe(
    '403 team_suspended',
  );
  await admin.api('remindEnvelope', sent);
  expect(await office.mailAbout(sent, signer)).toHaveLength(1);
  expect((await sendFor(admin, null)).status).toBe('in_progress');

  await runCommand(reinstateCommand(), '--team', team.id);
  expect(await office.mailAbout(sent, signer)).toHaveLength(2);
  expect(await admin.outcome('sendEnvelope', unsent)).toBe('200');
});

it('lets colleagues send and correct at once, under one budget', async () => {
  const { admin, team } = await newTeam({ monthlyRecordLimit: 1000 });
  const [sender, corrector] = await signInAll(office, 'Sender', 'Corrector');
  for (const person of [sender, corrector]) await addMember(admin, team, person);
  const body = { name: 'Another', reason: 'Wrong name' };

  const outcomes = [];
  for (let round = 0; round < 4; round++) {
    const unsent = await draft(sender, [signatory(signer)], { teamId: team.id });
    const { id, participants } = await sendFor(corrector, team);
    const correction = { id, participantId: participants[0].id, body };
    const correcting = corrector.outcome('correctAndResend', correction);
    // Later in each round, so that the two meet at different points.
    for (let call = 0; call < round; call++) await sender.api('getMe');
    outcomes.push(await sender.outcome('sendEnvelope', unsent), await correcting);
  }
  expect(outcomes).toEqual(Array(8).fill('200'));
});
