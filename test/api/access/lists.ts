import { BULK_SENDS } from './bulk-sends';
import { cast, team } from './cast';
import { ENVELOPES } from './envelopes';
import { TEMPLATES } from './templates';

const teamId = team.id;
const teams = await ENVELOPES.make(cast.leaver, 'completed', teamId);
const teamsDraft = await ENVELOPES.make(cast.leaver, 'draft', teamId);
const admins = await ENVELOPES.make(cast.admin, 'to sign');
const closedAccounts = await ENVELOPES.make(cast.closed, 'in review');
const template = await TEMPLATES.make(cast.leaver, 'saved', teamId);
const batch = await BULK_SENDS.make(cast.leaver, 'done', teamId);

const TAKING_PART = ['observer', 'reviewer', 'signatory'];
const OVERSEERS = ['manager', 'admin', 'teamToken'];
const TEAM = ['member', 'otherMember', ...OVERSEERS];

/** Each way to list an envelope, with and without naming the team. */
function listingsOf(what, { id, guest }, alone, withTeam) {
  const lists = ['listEnvelopes', 'listSummaries', 'exportIndex', 'exportArchive'].flatMap(call =>
    [{ ids: id }, { q: guest.email }].flatMap(query => [
      [call, what, { query }, id, alone],
      [call, `${what}, in the team`, { query: { ...query, teamId } }, id, withTeam],
    ]),
  );
  const readers = [...new Set([...alone, ...withTeam])];
  return [...lists, ['getSummaries', what, { query: { ids: id } }, id, readers]];
}

function contactOf(what, { guest: { email } }, shownTo, query = {}) {
  return ['listContacts', what, { query: { ...query, q: email } }, email, shownTo];
}

/** A call, what is looked for, the input, the text that gives it away, and all who are shown it. */
export const LISTS = [
  ...listingsOf(
    'a leaver’s envelope',
    teams,
    [...TAKING_PART, 'member', 'teamToken'],
    ['member', ...OVERSEERS],
  ),
  ...listingsOf('a leaver’s draft', teamsDraft, ['member'], ['member']),
  ...listingsOf('an admin’s own envelope', admins, [...TAKING_PART, 'admin'], []),
  ...listingsOf('a closed account’s envelope', closedAccounts, TAKING_PART, []),
  ['exportAccount', 'a leaver’s envelope', {}, teams.id, [...TAKING_PART, 'member']],
  ['exportAccount', 'a closed account’s envelope', {}, closedAccounts.id, TAKING_PART],
  ['listEvents', 'a leaver’s envelope', { query: { since: 0 } }, teams.id, TAKING_PART],
  ['listEvents', 'an admin’s own', { query: { since: 0 } }, admins.id, [...TAKING_PART, 'admin']],
  ['listSenders', 'a leaver', { query: { teamId } }, cast.leaver.id, ['member', ...OVERSEERS]],
  contactOf('whom a leaver sent to', teams, ['member', ...OVERSEERS], { teamId }),
  contactOf('whom an admin sent to alone', admins, ['admin'], { teamId }),
  contactOf('whom a closed account sent to', closedAccounts, []),
  ['listTemplates', 'a team’s template', {}, template.id, TEAM],
  ['listBulkSends', 'a leaver’s batch', {}, batch.id, OVERSEERS],
  ['listTeams', 'a team', {}, teamId, [...TEAM, 'invited']],
  ['listMembers', 'who is invited', team, cast.invited.email, ['admin', 'teamToken']],
  ['listApiTokens', 'a team’s token as one’s own', {}, cast.teamToken.tokenId, []],
  ['getOwnUsage', 'a closed account’s usage', {}, cast.closed.id, []],
];
