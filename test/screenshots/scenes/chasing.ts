import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';
import { FILTER_TEXTS } from '@/lang/inbox-filters';
import { CHASE_TEXTS, SELECTION_TEXTS } from '@/lang/inbox-selection';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import { TEAM_SWITCH_TEXTS } from '@/lang/team-switch';
import { button, field } from '../../support/browser';
import { createDraft, sendEnvelope, sign, signatory } from '../../support/envelopes';
import { addMember, foundTeam } from '../../support/teams';
import type { Stage } from '../scene';

async function fillTeam({ people: { xochilt, fernando, kemper }, say, sandbox }: Stage) {
  const { id: teamId } = await foundTeam(kemper);
  await addMember(kemper, { id: teamId }, fernando);
  const loan = (n: number) => ({
    title: `${say({ en: 'Loan', es: 'Crédito' })} 0${131 + n}`,
    teamId,
  });
  const loans = [];
  for (let n = 0; n < 12; n++) {
    const participants = [signatory(xochilt)];
    loans.unshift(await sendEnvelope(n % 2 ? fernando : kemper, { ...loan(n), participants }));
  }
  await xochilt.api('viewEnvelope', { id: loans[0].id });
  await sign(xochilt, loans[2]);
  await sandbox.server.runDueJobs();
  await sandbox.server.services.database
    .updateTable('participants')
    .set({ mailUndelivered: 1, mailStatus: 'failed' })
    .where('envelopeId', '=', loans[1].id)
    .execute();
  return createDraft(kemper, loan(12));
}

export default async function chasing(stage: Stage) {
  const { people, open, say, shoot } = stage;
  const draft = await fillTeam(stage);
  const page = await open({ as: people.kemper });
  const press = words => button(page, say(words)).click();
  await press(TEAM_SWITCH_TEXTS.label(say(TEAM_SWITCH_TEXTS.mine)));
  await page.getByRole('radio', { name: 'Kemper Urgate' }).click();
  await button(page, /0142/).waitFor();
  await shoot(page, 'inbox-team');

  await press(INBOX_TEXTS.options);
  await press(FILTER_TEXTS.title);
  await page.getByRole('radio', { name: say(FILTER_TEXTS.lastWeek) }).click();
  await page.getByRole('radio', { name: people.fernando.email }).click();
  await shoot(page, 'inbox-filter');
  await press(FILTER_TEXTS.apply);

  await press(INBOX_TEXTS.options);
  await press(INBOX_TEXTS.select);
  await press(SELECTION_TEXTS.selectAll);
  await page.getByRole('checkbox', { checked: true }).nth(2).click();
  await shoot(page, 'inbox-selection');
  await press(SELECTION_TEXTS.download);
  await shoot(page, 'inbox-export');
  await press(COMMON_TEXTS.dismiss);
  await press(SELECTION_TEXTS.void);
  await shoot(page, 'inbox-void');
  await press(COMMON_TEXTS.dismiss);
  await press(SELECTION_TEXTS.remind);
  await press(CHASE_TEXTS.remindConfirm(4));
  await button(page, say(COMMON_TEXTS.done)).waitFor();
  await shoot(page, 'inbox-reminded');

  await page.goto(`/draft/${draft.id}`);
  await press(PARTICIPANT_FORM_TEXTS.add);
  await field(page, say(PARTICIPANT_FORM_TEXTS.email)).fill('casas');
  await page.getByRole('group', { name: say(PARTICIPANT_FORM_TEXTS.suggestions) }).waitFor();
  await shoot(page, 'editor-suggestions');
}
