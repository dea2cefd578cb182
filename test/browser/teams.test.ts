import { expect, it } from 'vitest';
import { button, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, signatory, upload } from '../support/envelopes';
import { signIn } from '../support/people';
import { addMember, foundTeam } from '../support/teams';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const signer = await signIn(sandbox, 'kemper');

const stored = page => page.evaluate(() => JSON.stringify(localStorage));
const choose = (page, name) => page.getByRole('radio', { name }).click();
const sheetGone = page => page.getByRole('dialog').waitFor({ state: 'detached' });

it('founds a team, sends for it, and takes its work from a leaver’s open screen', async () => {
  const [boss, assistant] = [await signIn(sandbox, 'fernando'), await signIn(sandbox, 'xochilt')];
  const office = await open({ as: boss, path: '/profile' });
  await button(office, /^Team Send together/).click();
  await button(office, 'Create a team').click();
  await field(office, 'Team name').fill('Jurídico');
  await button(office, 'Create team').dblclick();
  await button(office, 'Invite someone').click();
  await field(office, 'E-mail').fill(assistant.email.toUpperCase());
  await button(office, 'Send invitation').click();
  await text(office, 'Has not accepted yet').waitFor();
  expect((await boss.api('listTeams')).items).toHaveLength(1);

  const [path] = await waitFor('the invitation', async () =>
    /\/team\/\S+/.exec((await sandbox.mailTo(assistant.email))[0].text),
  );
  const desk = await open({ as: assistant, path });
  await button(desk, 'Join the team').click();
  await button(desk, 'Leave the team').waitFor();
  await desk.goto('/');
  await button(desk, 'Switch team: Jurídico').waitFor();
  await button(desk, 'New envelope').first().click();
  await button(desk, 'Send as Jurídico').waitFor();
  await field(desk, 'Title').fill('Loan 0142');
  const { id } = await waitFor('the draft', async () =>
    (await assistant.api('listEnvelopes')).items.find(({ title }) => title === 'Loan 0142'),
  );
  await upload(assistant, id, 'Pagaré.pdf');
  await assistant.api('addParticipant', { id, body: signatory(signer) });
  expect((await assistant.api('sendEnvelope', { id })).teamName).toBe('Jurídico');
  await desk.goto(`/envelope/${id}`);
  await text(desk, 'Pagaré.pdf').waitFor();
  await waitFor('the saved copy', async () => (await stored(desk)).includes('Pagaré.pdf'));

  await button(office, new RegExp(`^${assistant.name}`)).click();
  await button(office, 'Remove from the team').click();
  await text(office, 'Who takes over 1 envelope?').waitFor();
  await button(office, 'Remove').click();
  await text(desk, 'Not available').waitFor();
  await waitFor('no saved copy', async () => !/Loan 0142|Jurídico/.test(await stored(desk)), 15000);

  await button(office, 'Activity log').click();
  await text(office, `1 envelope passed to ${boss.name}`).waitFor();
  await office.goto('/');
  await button(office, 'Switch team: Jurídico').waitFor();
  await text(office, 'Loan 0142').waitFor();
});

it('shows a manager an envelope once it is moved in, and no longer once demoted', async () => {
  const [boss, manager] = [await signIn(sandbox, 'fernando'), await signIn(sandbox, 'xochilt')];
  const team = await foundTeam(boss, { name: 'Jurídico' });
  const { id: memberId } = await addMember(boss, team, manager, 'manager');
  const { id } = await sendEnvelope(boss, { title: 'Lease', participants: [signatory(signer)] });
  const desk = await open({ as: manager });
  await button(desk, 'Switch team: Mine').click();
  await choose(desk, /^Jurídico/);

  const office = await open({ as: boss, path: `/envelope/${id}` });
  await button(office, /options/i).click();
  await button(office, 'Move to team').click();
  await button(office, 'Move').click();
  await sheetGone(office);
  await text(desk, 'Lease').waitFor();

  await boss.api('updateMember', { id: team.id, memberId, body: { role: 'member' } });
  await text(desk, 'Lease').waitFor({ state: 'hidden' });
  await waitFor('no saved copy', async () => !(await stored(desk)).includes('Lease'), 15000);

  await desk.goto(`/team/${team.id}`);
  await button(desk, 'Leave the team').click();
  await button(desk, 'Leave').click();
  await desk.getByRole('heading', { name: 'Inbox' }).waitFor();
  await button(desk, /^Switch team/).waitFor({ state: 'hidden' });
  expect((await manager.api('listTeams')).items).toEqual([]);
});
