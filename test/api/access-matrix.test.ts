import { routeOf } from '@core/api/call';
import { issueToken } from '@server/store/accounts/tokens';
import { clientOf } from '@test/support/client';
import { afterAll, describe, expect, it } from 'vitest';
import { ACCOUNTS, ENDINGS } from './access/accounts';
import { LETTERS } from './access/area';
import { BULK_SENDS } from './access/bulk-sends';
import { API_TOKENS, cast, depart, office, SIGNED_OUT } from './access/cast';
import { ENVELOPES, INVITATION_CODES } from './access/envelopes';
import { LISTS } from './access/lists';
import { TEAMS } from './access/teams';
import { TEMPLATES } from './access/templates';

afterAll(() => office.close());

const AREAS = [ACCOUNTS, ENVELOPES, INVITATION_CODES, TEMPLATES, BULK_SENDS, TEAMS, ENDINGS];

/** A person must make these, so an API token is refused whatever its standing. */
const SESSION_ONLY = [
  ...['viewEnvelope', 'approveEnvelope', 'signSimple', 'rejectEnvelope'],
  ...['postComment', 'deleteComment', 'markEventsRead'],
  ...['updateMe', 'exportAccount', 'getClosingEffects', ...Object.keys(ENDINGS.rows)],
  ...['listApiTokens', 'createApiToken', 'revokeApiToken'],
  ...['listWebhooks', 'createWebhook', 'deleteWebhook'],
  ...['createTeam', 'updateTeam', 'uploadLogo', 'removeLogo', 'moveEnvelopes'],
  ...['joinTeam', 'declineTeam', 'inviteMember', 'updateMember', 'getHoldings', 'removeMember'],
];

const callOf = row => row.split(' ')[0];

const scenes = [];
for (const area of AREAS) {
  for (const [title, owner] of Object.entries(area.owners)) {
    for (const state of area.states) {
      const thing = await area.make(cast[owner.author], state, owner.teamId);
      scenes.push([title, state, { area, owner, state, thing }]);
    }
  }
}
await depart();
const CALLERS = Object.keys(cast);

function expectedOf(name, row, { area, owner, state }) {
  if (API_TOKENS.includes(name) && SESSION_ONLY.includes(callOf(row))) return 'f';
  const standings = Object.entries({ nobody: SIGNED_OUT, ...owner.standings });
  const [standing] = standings.find(([, names]) => names.includes(name)) ?? ['stranger'];
  return area.rows[row].split(' ')[area.states.indexOf(state)][area.standings.indexOf(standing)];
}

async function newSessionOf(name) {
  if ([...SIGNED_OUT, ...API_TOKENS].includes(name)) return cast[name];
  const session = { userId: cast[name].id, kind: 'session', name: '', createdAt: office.inMs(0) };
  return clientOf(office, (await issueToken(office.services.database, session)).token);
}

async function attempt(name, row, { area, thing }) {
  const caller = area === ENDINGS ? await newSessionOf(name) : cast[name];
  const outcome = await caller.outcome(callOf(row), await area.inputOf(row, thing, caller));
  return LETTERS[outcome] ?? outcome;
}

async function attemptAllowedWrite(name, row, scene) {
  const { area, owner, state } = scene;
  await office.services.database.deleteFrom('rateLimits').execute();
  const thing = area.harmless.test(row)
    ? scene.thing
    : await area.make(cast[owner.standIn ?? owner.author], state, owner.teamId);
  const letter = await attempt(name, row, { area, thing });
  await area.restore?.(row, cast[name]);
  return letter;
}

describe('the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${office.url}/openapi.json`)).json();
  const operations = Object.values(paths).flatMap(methods => Object.values(methods));
  const namesOf = some => new Set(some.map(({ operationId }) => operationId));

  it('has exactly the calls that the matrix lists', () => {
    const listed = AREAS.flatMap(({ rows }) => Object.keys(rows).map(callOf));
    expect(namesOf(operations)).toEqual(new Set(listed));
  });

  it('says which of them refuse an API token', () => {
    const personal = operations.filter(({ security }) => security.length === 1);
    expect(namesOf(personal)).toEqual(new Set(SESSION_ONLY));
  });
});

it.each(LISTS)('%s shows %s to just those who may see it', async (...list) => {
  const [call, , input, text, expected] = list;
  const replies = await Promise.all(
    CALLERS.map(async name => (await cast[name].request(call, input)).text()),
  );
  const shownTo = CALLERS.filter((_, index) => replies[index].includes(text));
  expect(shownTo.sort()).toEqual(expected.toSorted());
});

describe.each(scenes)('%s, %s', (_title, _state, scene) => {
  it.each(Object.keys(scene.area.rows))('%s', async row => {
    const expected = Object.fromEntries(CALLERS.map(name => [name, expectedOf(name, row, scene)]));
    const isWrite = routeOf(callOf(row)).method !== 'GET';
    const writers = CALLERS.filter(name => isWrite && expected[name] === '+');
    const others = CALLERS.filter(name => !writers.includes(name));

    const found = {};
    await Promise.all(others.map(async name => (found[name] = await attempt(name, row, scene))));
    for (const name of writers) found[name] = await attemptAllowedWrite(name, row, scene);
    expect(found).toEqual(expected);
  });
});
