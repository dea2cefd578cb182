import { addMonths, monthOf } from '@core/mexico-city';
import { EXPORT_TEXTS } from '@/lang/export';
import { USAGE_TEXTS } from '@/lang/usage';
import { text } from '../../support/browser';
import { sendEnvelope, sign, signatory, whenSealed } from '../../support/envelopes';
import { addMember, foundTeam } from '../../support/teams';
import type { Stage } from '../scene';

const EARLIER_MONTHS = [38, 52, 31, 44, 27, 12, 19, 6];

export default async function exports({ sandbox, people, open, say, shoot }: Stage) {
  const { xochilt, fernando } = people;
  const { database, storage } = sandbox.server.services;
  const team = await foundTeam(xochilt, { monthlyRecordLimit: 1500 });
  await addMember(xochilt, team, fernando);
  const contents = {
    teamId: team.id,
    documents: ['Contrato.pdf', 'Pagaré.pdf'],
    participants: [signatory(xochilt)],
  };
  await sendEnvelope(xochilt, contents);
  const envelope = await whenSealed(
    xochilt,
    await sign(xochilt, await sendEnvelope(fernando, contents)),
  );
  // Moving the clock back through a year would end everyone's session.
  const earlier = EARLIER_MONTHS.map((records, back) => ({
    anEnvelopeId: envelope.id,
    teamId: team.id,
    senderId: fernando.user.id,
    month: addMonths(monthOf(envelope.sentAt), -1 - back),
    envelopes: 0,
    timestamps: records,
    records,
  }));
  await database.insertInto('usageTotals').values(earlier).execute();

  const page = await open({ as: xochilt, path: `/account/usage?teamId=${team.id}` });
  await text(page, say(USAGE_TEXTS.budget)).waitFor();
  await shoot(page, 'usage');
  await text(page, say(USAGE_TEXTS.footnote)).scrollIntoViewIfNeeded();
  await shoot(page, 'usage-senders');
  await text(page, say(USAGE_TEXTS.budget)).click();
  await shoot(page, 'usage-budget');

  const { lend } = storage;
  let goOn;
  const held = new Promise(resolve => (goOn = resolve));
  storage.lend = async function* (key, spare) {
    if (key === envelope.documents[1].signedStorageKey) await held;
    yield* lend(key, spare);
  };
  await page.goto(`/envelope/${envelope.id}/package`);
  await text(page, say(EXPORT_TEXTS.downloadAll)).click();
  await text(page, say(EXPORT_TEXTS.filesOf(2, 5))).waitFor();
  await shoot(page, 'export-progress');
  storage.lend = lend;
  goOn();
  await text(page, say(EXPORT_TEXTS.ready)).waitFor();
  await shoot(page, 'export-ready');
}
