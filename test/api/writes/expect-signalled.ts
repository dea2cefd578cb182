import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { office } from './office';

async function detailsOf(reader, { id, role }) {
  const forAdmins = role === 'admin' ? ['listTeamLog'] : [];
  return Promise.all(['listMembers', ...forAdmins].map(name => reader.api(name, { id })));
}

/** All that a reader can see, by the subject that a signal would name. */
async function viewOf(reader, since: string) {
  const [feed, teams] = await Promise.all([reader.api('listEvents'), reader.api('listTeams')]);
  const administered = teams.items.filter(({ role }) => role === 'admin');
  const integrations = name =>
    Promise.all([{}, ...administered].map(({ id }) => reader.api(name, { query: { teamId: id } })));
  const seen = {
    account: await reader.api('getMe'),
    api_tokens: (await integrations('listApiTokens')).flatMap(({ items }) => items),
    webhooks: (await integrations('listWebhooks')).flatMap(({ items }) => items),
    teams: [teams, await Promise.all(teams.items.map(team => detailsOf(reader, team)))],
    templates: await reader.api('listTemplates'),
    bulk_sends: await reader.api('listBulkSends'),
  };
  for (const { id: teamId } of [{}, ...teams.items]) {
    const { items } = await reader.unchecked('listEnvelopes', { query: { teamId } });
    for (const envelope of items.filter(({ createdAt }) => createdAt >= since)) {
      const comments = envelope.documents.map(document => reader.api('listComments', document));
      seen[envelope.id] = { ...envelope, revision: 0, comments: await Promise.all(comments) };
    }
  }
  return { reader, feed, seen };
}

/** Any of these signals has a client read the subject again. */
function signalsFor(subject: string, envelope): string[] {
  if (envelope?.documents) return [subject, 'access', envelope.bulkSendId && 'bulk_sends'];
  return ['account', 'feed'].includes(subject) ? [subject] : [subject, 'teams'];
}

function changedSubjects(before, now): string[] {
  const changed = Object.keys({ ...before.seen, ...now.seen }).filter(
    subject => !isDeepStrictEqual(before.seen[subject], now.seen[subject]),
  );
  const wasMarked = now.feed.items.some(
    ({ id, unread }) => !unread && before.feed.items.some(old => old.id === id && old.unread),
  );
  return wasMarked ? [...changed, 'feed'] : changed;
}

/**
 * Makes a change, and expects each of these people to be woken and told of all that looks different
 * to them, or else to be told nothing. Envelopes made before `since` are left out.
 */
export async function expectSignalled(people, since: string, change) {
  const views = await Promise.all(people.map(person => viewOf(person, since)));
  const stopWaiting = new AbortController();
  const waits = views.map(({ reader, feed }) => {
    const query = `since=${feed.cursor}&changesSince=${feed.changeCursor}&wait=25`;
    const answer = reader.send(`/events?${query}`, { signal: stopWaiting.signal });
    return answer.then(response => response.json()).catch(() => null);
  });
  await change();
  await office.runDueJobs();

  let changesSeen = 0;
  for (const [index, before] of views.entries()) {
    const { reader, feed } = before;
    const now = await viewOf(reader, since);
    const changed = changedSubjects(before, now);
    changesSeen += changed.length;

    const query = { changesSince: feed.changeCursor };
    const { changes } = await reader.api('listEvents', { query });
    const told = changes.map(({ subject, envelopeId }) => envelopeId ?? subject);
    const missed = changed.filter(subject => {
      const signals = signalsFor(subject, now.seen[subject] ?? before.seen[subject]);
      return !signals.some(signal => told.includes(signal));
    });
    expect(missed, reader.name).toEqual([]);
    if (changed.length === 0) expect(told, reader.name).toEqual([]);
    else expect((await waits[index]).changes, reader.name).not.toEqual([]);
    for (const { envelopeId, revision } of changes.filter(signal => signal.envelopeId)) {
      expect(revision === null, reader.name).toBe(!(envelopeId in now.seen));
    }
  }
  stopWaiting.abort();
  expect(changesSeen).toBeGreaterThan(0);
}
