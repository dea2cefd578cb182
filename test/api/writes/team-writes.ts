import { formOf } from '@test/support/client';
import { signatory } from '@test/support/envelopes';
import { logoPng } from '@test/support/logos';
import { addMember, foundTeam } from '@test/support/teams';
import { randomUUID } from 'node:crypto';
import { draft, send, signInAll, withReason } from '../office';
import { office, type Writes } from './office';

export const firm = await signInAll(office, 'Admin', 'Manager', 'Member', 'Recruit', 'Borrower');
export const [admin, manager, member, recruit, borrower] = firm;
export const team = await foundTeam(admin);
const { id } = team;
await addMember(admin, team, manager, 'manager');
const heir = await addMember(admin, team, member);

const OFFER = { id, body: { email: recruit.email, role: 'manager' } };
const TOKEN = { body: { name: 'ERP', teamId: id } };
const sentBy = (sender, to = borrower) => send(sender, [signatory(to)], { teamId: id });

let shade = 0;
const newLogo = () => ({ id, form: formOf({}, logoPng([++shade, 0, 0, 255]), 'logo.png') });

async function dismissRecruit() {
  const { items } = await admin.api('listMembers', team);
  const place = items.find(({ email }) => email === recruit.email);
  if (place) await admin.api('removeMember', { id, memberId: place.id });
}

async function invite() {
  await dismissRecruit();
  return { id, memberId: (await admin.api('inviteMember', OFFER)).id };
}

async function hire() {
  const place = await invite();
  await recruit.api('joinTeam', team);
  return place;
}

export const TEAM_WRITES: Writes = {
  createTeam: async () => [borrower, { body: { name: 'Casas y Asociados' } }],
  async updateTeam() {
    await draft(member, [], { teamId: id });
    return [admin, { id, body: { name: randomUUID() } }];
  },
  async uploadLogo() {
    await draft(member, [], { teamId: id });
    return [admin, newLogo()];
  },
  async removeLogo() {
    await admin.api('uploadLogo', newLogo());
    return [admin, team];
  },
  async inviteMember() {
    await dismissRecruit();
    return [admin, OFFER];
  },
  declineTeam: async () => [recruit, await invite()],
  'removeMember who is only invited': async () => [admin, await invite()],
  async joinTeam() {
    await sentBy(member);
    return [recruit, await invite()];
  },
  async updateMember() {
    const place = await hire();
    await sentBy(member);
    return [admin, { ...place, body: { role: 'member' } }];
  },
  async removeMember() {
    const place = await hire();
    await sentBy(recruit);
    await draft(recruit, [], { teamId: id });
    return [admin, { ...place, query: { heirId: heir.id } }];
  },
  'removeMember who leaves': async () => [recruit, await hire()],
  async moveEnvelopes() {
    const own = await send(member, [signatory(borrower)]);
    return [member, { id, body: { envelopeId: own.id } }];
  },
  'voidEnvelope of a colleague': async () => [manager, withReason(await sentBy(member))],
  'createApiToken for a team': async () => [admin, TOKEN],
  'revokeApiToken of a team': async () => [admin, await admin.api('createApiToken', TOKEN)],
};

/** These end the session that a repeat would come with. */
export const ENDINGS: Writes = {
  signOut: async () => [await office.signIn('Traveller')],
  signOutEverywhere: async () => [await office.signIn('Traveller')],
  async closeAccount() {
    const closing = await office.signIn('Closing');
    await addMember(admin, team, closing);
    await sentBy(closing);
    await sentBy(member, closing);
    await send(closing, [signatory(borrower)]);
    return [closing];
  },
};
