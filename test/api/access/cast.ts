import { clientOf } from '@test/support/client';
import { addMember, foundTeam, teamClient } from '@test/support/teams';
import { openOffice } from '../office';

export const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });

const NAMES = [
  ...['stranger', 'observer', 'reviewer', 'signatory'],
  ...['member', 'otherMember', 'manager', 'admin'],
  ...['invited', 'leaver', 'closed', 'otherAdmin'],
];
const people = Object.fromEntries(
  await Promise.all(NAMES.map(async name => [name, await office.signIn(name)])),
);
const { admin, otherAdmin, leaver, closed, invited } = people;

export const team = await foundTeam(admin);
const heir = await addMember(admin, team, people.member);
await addMember(admin, team, people.otherMember);
await addMember(admin, team, people.manager, 'manager');
// These three have the highest role, so that any access that they keep or gain will show.
const leaversPlace = await addMember(admin, team, leaver, 'admin');
await addMember(admin, team, closed, 'admin');
export const invite = () =>
  admin.api('inviteMember', { id: team.id, body: { email: invited.email, role: 'admin' } });
await invite();

/** Everyone who makes each call. */
export const cast = {
  nobody: office.nobody,
  ...people,
  teamToken: await teamClient(office, admin, team),
  leaversToken: await teamClient(office, leaver, team),
  otherTeamsToken: await teamClient(office, otherAdmin, await foundTeam(otherAdmin)),
  strangersToken: clientOf(
    office,
    (await people.stranger.api('createApiToken', { body: { name: 'ERP' } })).token,
  ),
};

export const SIGNED_OUT = ['nobody', 'closed', 'leaversToken'];
export const API_TOKENS = ['teamToken', 'otherTeamsToken', 'strangersToken'];

/** The leaver is removed, `closed` closes their account, and someone else gets its address. */
export async function depart() {
  const query = { heirId: heir.id };
  await admin.api('removeMember', { id: team.id, memberId: leaversPlace.id, query });
  await closed.api('closeAccount');
  cast.laterHolder = await office.signIn('laterHolder', { email: closed.email });
}
