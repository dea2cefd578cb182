import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import version1 from '@test/phone/storage-1.0.0.json';
import version2 from '@test/phone/storage-2.0.0.json';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { Envelope } from '@core/schemas/envelope';
import { EnvelopeSummary } from '@core/schemas/summary';
import { listedIn } from './inbox-list';
import { keyOf } from './inbox-view';
import { isKeptOffline, serializeReads } from './offline-reads';
import { queryKeys } from './query-keys';
import { upgradeSavedReads } from './upgrade-saved-reads';

function start(saved, account) {
  const client = new QueryClient();
  hydrate(client, upgradeSavedReads(structuredClone(saved), account).clientState);
  return client;
}

function restart(client, account) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: isKeptOffline });
  return start(JSON.parse(serializeReads({ timestamp: 0, buster: '', clientState })), account);
}

const rowsIn = (client, view = {}) =>
  listedIn(view, client.getQueryData(keyOf(view)), client.getQueryData(queryKeys.summaries));

const titlesIn = (client, view?) => rowsIn(client, view).map(({ title }) => title);

describe.each([
  ['1.0.0', version1, ['Adenda', 'Poder', 'Acta', 'Arrendamiento 2027']],
  ['2.0.0', version2, ['Poder', 'Acta', 'Arrendamiento 2027', 'Convenio', 'Préstamo']],
])('what version %s saved', (_, storage, titles) => {
  const { 'lacre.v1.reads': saved, 'lacre.v1.account': account } = storage;
  const first = start(saved, account);
  const starts = [
    ['first', first],
    ['second', restart(first, account)],
  ];

  it.each(starts)('lists every row and opens it whole at the %s start', (_, client) => {
    expect(titlesIn(client)).toEqual(titles);
    expect(client.getQueryData(queryKeys.summaries).toActCount).toBe(1);
    for (const row of rowsIn(client)) {
      expect(v.parse(EnvelopeSummary, row)).toEqual(row);
      expect(v.parse(Envelope, client.getQueryData(queryKeys.envelope(row.id))).id).toBe(row.id);
    }
  });

  it.each(starts)('has every other read at the %s start', (_, client) => {
    for (const { queryKey } of saved.clientState.queries) {
      expect(client.getQueryData(queryKey), String(queryKey)).toBeDefined();
    }
  });
});

it('changes nothing but the lists of version 2.0.0, and keeps which envelope was opened', () => {
  const saved = version2['lacre.v1.reads'];
  const client = start(saved, version2['lacre.v1.account']);
  expect(titlesIn(client, { filter: 'completed' })).toEqual(['Convenio']);
  for (const { queryKey, state, meta } of saved.clientState.queries) {
    if (queryKey[0] === 'inbox') continue;
    const query = client.getQueryCache().find({ queryKey, exact: true });
    expect([query.state.data, query.meta]).toEqual([state.data, meta]);
  }
});
