import { LacreError } from '@core/errors';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import {
  approve,
  download,
  fileOf,
  reviewer,
  sendEnvelope,
  sha256,
  sign,
  signatory,
  upload,
  whenSealed,
} from '@test/support/envelopes';
import { holdAnswers } from '@test/support/hold-answers';
import { signIn, type Person } from '@test/support/people';
import { eventually } from '@test/support/platform';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { siteForTest } from './support/site-for-test';

const KILLS = Number(process.env.KILLS ?? 5);
const CLIENTS = 3;

/** What the server has said yes to. */
interface Acknowledged {
  id: string;
  documents: EnvelopeDocument[];
  done: string[];
}

/** Clients that take envelopes from start to finish, repeating any call whose connection breaks. */
function startLoad([creator, checker, signer]: [Person, Person, Person]) {
  const ledger: Acknowledged[] = [];
  const inFlight = new Set<{ step: string }>();
  let [running, answers] = [true, 0];

  async function insist<Result>(step: string, call: () => Promise<Result>): Promise<Result> {
    const attempt = { step };
    inFlight.add(attempt);
    try {
      const result = await call().finally(() => inFlight.delete(attempt));
      answers += 1;
      return result;
    } catch (error) {
      if (error instanceof LacreError) throw error;
      return sleep(50).then(() => insist(step, call));
    }
  }

  async function oneEnvelope() {
    const body = { title: 'Contrato', ordering: 'parallel' } as const;
    const { id } = await insist('edit', () => creator.api('createEnvelope', { body }));
    const entry: Acknowledged = { id, documents: [], done: [] };
    ledger.push(entry);
    for (const name of ['A', 'B']) {
      const file = await fileOf(`${name} ${id}.pdf`);
      entry.documents.push(await insist('upload', () => upload(creator, id, file)));
    }
    for (const body of [reviewer(checker), signatory(creator), signatory(signer)]) {
      await insist('edit', () => creator.api('addParticipant', { id, body })).catch(error =>
        expect(error.code).toBe('duplicate_email'),
      );
    }
    const envelope = await insist('send', async (): Promise<Envelope> => {
      const current = await creator.api('getEnvelope', { id });
      return current.status === 'draft' ? creator.api('sendEnvelope', { id }) : current;
    });
    for (const [person, action] of [
      [checker, approve],
      [creator, sign],
      [signer, sign],
    ] as const) {
      await insist(action.name, () => action(person, envelope));
      entry.done.push(person.email);
    }
  }

  const clients = Promise.all(
    Array.from({ length: CLIENTS }, async () => {
      while (running) await oneEnvelope();
    }),
  );
  return {
    answers: () => answers,
    stepsInFlight: () => new Set([...inFlight].map(({ step }) => step)),
    async finish() {
      running = false;
      await clients;
      return ledger;
    },
  };
}

function askDatabase({ dataDir }: { dataDir: string }, query: string) {
  const database = new Sqlite(path.join(dataDir, 'lacre.sqlite'), { readonly: true });
  const values = database.prepare(query).pluck().all() as string[];
  database.close();
  return values;
}

it(
  `loses nothing to ${KILLS} kills under load`,
  { timeout: 240_000 + KILLS * 30_000 },
  async () => {
    const site = await siteForTest();
    let server = await site.serve();
    const creator = await signIn(site, 'xochilt');
    const load = startLoad([creator, await signIn(site, 'kemper'), await signIn(site, 'fernando')]);
    const ask = (query: string) => askDatabase(site, query);

    const interrupted: Record<string, number> = {};
    for (const delay of fc.sample(fc.noBias(fc.nat(1500)), KILLS)) {
      const before = load.answers();
      await eventually(() => expect(load.answers()).toBeGreaterThan(before));
      await sleep(delay);
      const steps = load.stepsInFlight();
      await server.stop('SIGKILL');
      const jobs = ask('select distinct kind from jobs where lease_id is not null');
      for (const work of [...steps, ...jobs]) interrupted[work] = (interrupted[work] ?? 0) + 1;
      server = await site.serve();
    }

    const ledger = await load.finish();
    for (const { id, documents, done } of ledger) {
      const envelope = await whenSealed(creator, { id });
      expect(envelope.participants.map(({ status }) => status)).toEqual(done.map(() => 'done'));
      expect(envelope.signatures).toHaveLength(done.length * envelope.documents.length);
      for (const document of documents) {
        expect(sha256(await download(creator, document.id, 'original'))).toBe(document.sha256);
      }
      const trail = ask(`select type from events where envelope_id = '${id}' order by sequence`);
      expect(trail.filter(type => type !== 'viewed').join()).toBe(
        'sent,approved,signed,signed,completed,sealed',
      );
    }
    expect(ask('pragma integrity_check')).toEqual(['ok']);
    const audit = await site.lacre(['audit']);
    expect(audit).toMatchObject({ code: 0, stdout: expect.stringContaining('problems: 0') });
    console.log(
      `${ledger.length} envelopes sealed. Audit: ${audit.stdout}Kills during:`,
      interrupted,
    );
  },
);

it('pays once for a signature and a seal that are each cut short by a kill', async () => {
  const site = await siteForTest();
  let server = await site.serve();
  const signer = await signIn(site);
  const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });

  // A request that was sent and not yet held would be answered, and counted, once it is mended.
  async function killOnceKept(name: string, count: number, record: { asked: Promise<void> }) {
    await record.asked;
    const query = `select name from purchases where name like '${name}%'`;
    await eventually(() => expect(askDatabase(site, query)).toHaveLength(count));
    await server.stop('SIGKILL');
    site.setFault('conservation', {});
    server = await site.serve();
  }

  const signaturesRecord = holdAnswers(site, 'conservation');
  const cutShort = expect(sign(signer, envelope)).rejects.toThrow();
  await killOnceKept('timestamp', 2, signaturesRecord);
  await cutShort;

  // The signature's record is given, and the seal's is not.
  const sealsRecord = holdAnswers(site, 'conservation', { skip: 1 });
  await sign(signer, envelope);
  await killOnceKept('seal', 1, sealsRecord);

  await whenSealed(signer, envelope);
  expect(site.authorities.counts()).toEqual({ ocsp: 2, timestamp: 3, conservation: 2 });
  expect(await site.lacre(['audit'])).toMatchObject({ code: 0 });
});
