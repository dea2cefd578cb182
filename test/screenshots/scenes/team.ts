import type { Translated } from '@core/locale';
import { COMMON_TEXTS } from '@/lang/common';
import { API_TOKEN_TEXTS } from '@/lang/integrations';
import { MOVE_TEXTS, REMOVAL_TEXTS, TEAM_TEXTS as T } from '@/lang/team';
import { TEAM_SWITCH_TEXTS } from '@/lang/team-switch';
import { field, text } from '../../support/browser';
import { createDraft, sendEnvelope, signatory } from '../../support/envelopes';
import { addMember, foundTeam, teamClient } from '../../support/teams';
import type { Stage } from '../scene';

export default async function team({ sandbox, people, open, say, shoot }: Stage) {
  const { xochilt, fernando, kemper } = people;
  const page = await open({ as: xochilt, path: '/team' });
  const press = (name: Translated | string) =>
    page.getByRole('button', { name: typeof name === 'string' ? name : say(name) }).click();
  await text(page, say(T.pitchTitle)).waitFor();
  await shoot(page, 'team-none');

  const firm = await foundTeam(fernando, { name: 'Escuela Kemper Urgate' });
  const { id } = firm;
  await addMember(fernando, firm, kemper, 'manager');
  await teamClient(sandbox, fernando, firm);
  await sendEnvelope(fernando, { teamId: id, participants: [signatory(kemper)] });
  await createDraft(fernando, { teamId: id });
  await fernando.api('inviteMember', { id, body: { email: xochilt.email, role: 'admin' } });
  await press(firm.name);
  await shoot(page, 'team-invitation');

  await press(T.accept);
  await press(T.invite);
  await field(page, say(T.email)).fill('juridico@example.com');
  await shoot(page, 'team-invite');
  await press(T.sendInvitation);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await shoot(page, 'team');

  await press(MOVE_TEXTS.moveAll);
  await shoot(page, 'team-move');
  await press(COMMON_TEXTS.cancel);
  await press(API_TOKEN_TEXTS.title);
  await shoot(page, 'team-tokens');
  await press(COMMON_TEXTS.back);

  await press(fernando.name);
  await shoot(page, 'team-member');
  await press(REMOVAL_TEXTS.remove);
  await text(page, say(REMOVAL_TEXTS.whoTakes(2))).waitFor();
  await shoot(page, 'team-removal');
  await press(REMOVAL_TEXTS.confirmRemoval);
  await press(T.log);
  await shoot(page, 'team-log');

  await page.goto('/');
  await text(page, 'Arrendamiento 2027').waitFor();
  await shoot(page, 'team-inbox');
  await press(TEAM_SWITCH_TEXTS.label(firm.name));
  await shoot(page, 'team-switch');
}
