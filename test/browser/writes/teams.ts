import { expect } from 'vitest';
import { button, field, pickFiles } from '../../support/browser';
import { formOf } from '../../support/client';
import { sendEnvelope, signatory } from '../../support/envelopes';
import { logoPng } from '../../support/logos';
import { addMember, foundTeam } from '../../support/teams';
import type { Stage, Writes } from './stage';

/** The screen of a team that `me` has founded, once `prepare` has run. */
async function ownTeam({ me, signedIn }: Stage, prepare?: (id: string) => Promise<unknown>) {
  const { id } = await foundTeam(me);
  await prepare?.(id);
  return {
    ...(await signedIn(`/team/${id}`)),
    logged: async (type: string) =>
      (await me.api('listTeamLog', { id })).items.filter(entry => entry.type === type),
  };
}

const teamOfTwo = (stage: Stage) =>
  ownTeam(stage, id => addMember(stage.me, { id }, stage.fernando));

async function invitation({ me, fernando, signedIn }: Stage) {
  const { id } = await foundTeam(fernando);
  await fernando.api('inviteMember', { id, body: { email: me.email, role: 'member' } });
  const screen = await signedIn('/team');
  await screen.press(/invites you$/);
  return screen;
}

export const TEAM_WRITES: Writes = {
  async createTeam({ me, signedIn }) {
    const { page, press, see } = await signedIn('/team');
    await press('Create a team');
    await field(page, 'Team name').fill('Jurídico');
    await press('Create team');
    await see('Invite someone');
    expect((await me.api('listTeams')).items).toMatchObject([{ name: 'Jurídico' }]);
  },
  async updateTeam(stage) {
    const { page, press, see, seeNoSheet, logged } = await ownTeam(stage);
    await press(/^Team name/);
    await page.getByRole('textbox').fill('Cobranza');
    await press('Save');
    await seeNoSheet();
    await see('Cobranza');
    expect(await logged('renamed')).toHaveLength(1);
  },
  async joinTeam(stage) {
    const { press, see } = await invitation(stage);
    await press('Join the team');
    await see('Leave the team');
    expect(await stage.me.api('listTeams')).toMatchObject({ items: [{}], invitations: [] });
  },
  async declineTeam(stage) {
    const { press, confirm, see } = await invitation(stage);
    await press('Decline');
    await confirm('Decline');
    await see('Work as a team');
    expect(await stage.me.api('listTeams')).toMatchObject({ items: [], invitations: [] });
  },
  async inviteMember(stage) {
    const { page, press, see, seeNoSheet, logged } = await ownTeam(stage);
    await press('Invite someone');
    await field(page, 'E-mail').fill('juridico@example.com');
    await press('Send invitation');
    await seeNoSheet();
    await see('Has not accepted yet');
    expect(await logged('invited')).toHaveLength(1);
  },
  async updateMember(stage) {
    const { page, press, seeNoSheet, logged } = await teamOfTwo(stage);
    await press(/^Fernando/);
    await page.getByRole('radio', { name: /^Manager/ }).click();
    await press('Save');
    await seeNoSheet();
    await button(page, /^Fernando.* Manager/).waitFor();
    expect(await logged('role_changed')).toHaveLength(1);
  },
  async removeMember(stage) {
    const { press, see, seeNo, seeNoSheet, logged } = await teamOfTwo(stage);
    await press(/^Fernando/, 'Remove from the team');
    await see('There are no envelopes to pass on');
    await press('Remove');
    await seeNoSheet();
    await seeNo(stage.fernando.name);
    expect(await logged('removed')).toHaveLength(1);
  },
  async moveEnvelopes(stage) {
    await sendEnvelope(stage.me, { participants: [signatory(stage.fernando)] });
    const { press, see, seeNoSheet, logged } = await ownTeam(stage);
    await press('Move my envelopes here', 'Move all');
    await seeNoSheet();
    await see('1 envelope moved to the team');
    expect(await logged('envelopes_moved')).toHaveLength(1);
  },
  async uploadLogo(stage) {
    const { page, press, logged } = await ownTeam(stage);
    await press(/^Logo/);
    await pickFiles(button(page, 'Choose a picture'), { name: 'logo.png', bytes: logoPng() });
    await page.getByRole('dialog').locator('img').waitFor();
    expect(await logged('logo_changed')).toHaveLength(1);
  },
  async removeLogo(stage) {
    const { press, see, logged } = await ownTeam(stage, id =>
      stage.me.api('uploadLogo', { id, form: formOf({}, logoPng(), 'logo.png') }),
    );
    await press(/^Logo/, 'Remove the logo');
    await see('Choose a picture');
    expect(await logged('logo_removed')).toHaveLength(1);
  },
};
