import { routeOf } from '@core/api/call';
import { CALLS } from '@core/api/calls';
import { sign } from '@test/support/envelopes';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  creator,
  ENVELOPE_WRITES,
  first,
  inReview,
  parties,
  second,
  toSign,
} from './writes/envelope-writes';
import { expectSignalled } from './writes/expect-signalled';
import { office, rowsAddedBy, stored } from './writes/office';
import { ENDINGS, firm, TEAM_WRITES } from './writes/team-writes';
import { POSTED_READS, TEMPLATE_WRITES } from './writes/template-writes';

afterAll(() => office.close());

const WRITES = Object.keys({ ...ENVELOPE_WRITES, ...TEAM_WRITES, ...TEMPLATE_WRITES });
const ROWS = {
  ...ENVELOPE_WRITES,
  ...TEAM_WRITES,
  ...TEMPLATE_WRITES,
  ...ENDINGS,
  ...POSTED_READS,
};

/** A row is a call's name, and any words that tell its variants apart. */
const callOf = row => row.split(' ')[0];

it('has a row for every signed-in write', () => {
  const writes = Object.keys(CALLS).filter(
    name => routeOf(name).method !== 'GET' && CALLS[name].access !== 'open',
  );
  expect(new Set(Object.keys(ROWS).map(callOf))).toEqual(new Set(writes));
});

/** Each use of what it returns makes the same request, under the same key. */
async function prepare(row, method = 'api') {
  await office.services.database.deleteFrom('rateLimits').execute();
  const [caller, input] = await ROWS[row]();
  await office.runDueJobs();
  const headers = { 'idempotency-key': randomUUID() };
  return () => caller[method](callOf(row), input, headers);
}

describe('repeating a write under its key', () => {
  it.each(WRITES)('%s is done once', async row => {
    const write = await prepare(row);
    let reply;
    const addedByOne = await rowsAddedBy(async () => (reply = await write()));
    const before = await stored();
    expect(await write()).toEqual(reply);
    expect(await stored()).toEqual(before);

    const another = await prepare(row);
    let replies;
    const addedByFour = await rowsAddedBy(async () => {
      replies = await Promise.all([another(), another(), another(), another()]);
    });
    expect(replies).toEqual(Array(4).fill(replies[0]));
    // These keep one row for each subject or address, so only the first change of a kind adds one.
    const ignored = { change_signals: 0, feeds: 0, contacts: 0, usage_totals: 0 };
    expect({ ...addedByFour, ...ignored }).toEqual({ ...addedByOne, ...ignored });
  });

  it.each(Object.keys(ENDINGS))('%s succeeds, and is then refused', async row => {
    const write = await prepare(row, 'outcome');
    const atOnce = await Promise.all([write(), write(), write()]);
    const before = await stored();
    const later = await write();
    expect(later).toBe('401 unauthenticated');
    expect(new Set([...atOnce, later])).toEqual(new Set(['204', later]));
    expect(await stored()).toEqual(before);
  });

  it.each(Object.keys(POSTED_READS))('%s stores nothing', async row => {
    const read = await prepare(row);
    const before = await stored();
    await read();
    expect(await stored()).toEqual(before);
  });
});

describe('whoever can see a change hears of it, and nobody else', () => {
  let startedAt;
  beforeEach(() => void (startedAt = office.inMs(0)));
  const expectHeard = (change, people = parties) => expectSignalled(people, startedAt, change);

  it.each([...WRITES, 'closeAccount'])('%s', async row => {
    await expectHeard(await prepare(row), row in ENVELOPE_WRITES ? parties : firm);
  });

  it('a deadline that is moved, and then passes', async () => {
    const { id } = await inReview();
    const body = { deadlineAt: office.inMs(60_000) };
    await expectHeard(() => creator.api('updateEnvelope', { id, body }));
    await expectHeard(() => office.advance(60_000));
  });

  it('mail that goes out late', async () => {
    office.setFault('mail', { down: true });
    await inReview();
    await office.runDueJobs();
    await expectHeard(() => {
      office.setFault('mail', {});
      return office.advance(10 * 60_000);
    });
  });

  it('completion and sealing', async () => {
    const envelope = await sign(first, await toSign());
    await expectHeard(() => sign(second, envelope));
  });
});
