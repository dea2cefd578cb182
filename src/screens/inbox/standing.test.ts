import { afterAll, expect, it, vi } from 'vitest';
import { summarize } from '@core/rules/summary';
import { standingOf } from './standing';

vi.useFakeTimers({ now: new Date(2027, 0, 8, 0, 30) });
afterAll(() => vi.useRealTimers());

const ME = { id: 'me', email: 'me@example.com' };
const viewedOn = (day, hour) => ({ viewedAt: new Date(2027, 0, day, hour).toISOString() });

function lineOf(people, fields = {}) {
  const participants = people.map((person, orderIndex) => ({
    name: ['Ana', 'Luis', 'Rosa'][orderIndex],
    email: `${orderIndex}@example.com`,
    role: 'signatory',
    status: 'notified',
    warnings: [],
    orderIndex,
    ...person,
  }));
  const envelope = { status: 'in_progress', ordering: 'sequential', myPermissions: ['track'] };
  const sender = { ownerName: 'Eva', ownerEmail: 'eva@example.com', teamName: 'Kemper' };
  const summary = summarize({ ...envelope, ...sender, participants, ...fields }, ME);
  return Object.values(standingOf(summary, 'en')).join(' · ');
}

const AT_ONCE = { ordering: 'parallel' };
const RECEIVED = { myPermissions: [] };

it.each([
  ['Ana · not opened · with Luis', [{}, {}]],
  ['Ana · not opened · with Luis', [{ role: 'reviewer' }, {}, { role: 'observer' }]],
  ['Ana, Luis and 1 more', [{}, {}, {}], { status: 'completed' }],
  ['Luis', [ME, { email: 'eva@example.com' }]],
  ['Ana · viewed yesterday', [{ mailUndelivered: true, ...viewedOn(7, 12) }]],
  ['Luis · viewed 3 days ago · with Ana', [{ status: 'done' }, viewedOn(5, 12)]],
  ['Ana · viewed yesterday', [viewedOn(7, 23)]],
  ['Ana · viewed today', [viewedOn(9, 1)]],
  ['Ana, Luis · not opened by 1', [viewedOn(5, 12), {}], AT_ONCE],
  ['Luis · mail not delivered · true', [{}, { mailUndelivered: true }], AT_ONCE],
  ['Ana · not opened', [{}, { role: 'observer', mailUndelivered: true }]],
  ['Luis · account closed · true', [{}, { warnings: ['account_closed'] }]],
  ['Luis · rejected it', [{ mailUndelivered: true }, { status: 'rejected' }], { status: 'voided' }],
  ['Luis', [ME, {}]],
  ['From Eva for Kemper', [ME], RECEIVED],
  ['From Eva for Kemper · waiting for Ana', [{}, ME], RECEIVED],
])('says “%s”', (line, people, fields?) => {
  expect(lineOf(people, fields)).toBe(line);
});
