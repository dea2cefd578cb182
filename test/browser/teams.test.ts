import { expect, it } from 'vitest';
import { button, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, signatory, upload } from '../support/envelopes';
import { goWithoutSignals, loseReplies } from '../support/lost-replies';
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

it('takes a colleague’s envelopes from a demoted manager’s filter, selection and sheet', async () => {
  const [boss, manager] = [await signIn(sandbox, 'fernando'), await signIn(sandbox, 'xochilt')];
  const { id: teamId } = await foundTeam(boss, { name: 'Jurídico' });
  const { id: memberId } = await addMember(boss, { id: teamId }, manager, 'manager');
  const participants = [signatory(signer)];
  const { id } = await sendEnvelope(boss, { title: 'Lease', teamId, participants });
  await boss.api('remindEnvelope', { id });
  const desk = await open({ as: manager });
  const press = async (...names) => {
    for (const name of names) await button(desk, name).click();
  };
  await press('Switch team: Mine');
  await choose(desk, /^Jurídico/);
  await text(desk, 'Lease').waitFor();
  await press('Inbox options', 'Filter envelopes');
  await choose(desk, boss.email);
  await press('Show envelopes', 'Inbox options', 'Select envelopes', 'Select all', 'Remind');
  await text(desk, '• Lease').waitFor();

  await boss.api('updateMember', { id: teamId, memberId, body: { role: 'member' } });
  await sheetGone(desk);
  await text(desk, '0 selected').waitFor();
  await text(desk, 'No envelopes for this team yet').waitFor();
  expect(await button(desk, /^Clear filter/).count()).toBe(0);
});

it('lets an admin step down and then leave, though both replies are lost', async () => {
  const [boss, partner] = [await signIn(sandbox, 'fernando'), await signIn(sandbox, 'xochilt')];
  const { id } = await foundTeam(boss);
  await addMember(boss, { id }, partner, 'admin');
  await sendEnvelope(partner, { teamId: id, participants: [signatory(signer)] });
  const desk = await open({ as: partner, path: '/health' });
  const replies = [await loseReplies(desk, 'updateMember', 1)];
  await goWithoutSignals(desk, `/team/${id}`);
  await button(desk, new RegExp(`^${partner.name}`)).click();
  await choose(desk, /^Member/);
  await button(desk, 'Save').click();
  await sheetGone(desk);
  await button(desk, 'Invite someone').waitFor({ state: 'hidden' });

  replies.push(await loseReplies(desk, 'removeMember', 1));
  let answerHoldings;
  const held = new Promise(resolve => (answerHoldings = resolve));
  await desk.route('**/holdings', route => held.then(() => route.continue()));
  await button(desk, 'Leave the team').click();
  expect(await button(desk, 'Leave').isDisabled()).toBe(true);
  answerHoldings();
  await text(desk, 'Who takes over 1 envelope?').waitFor();
  await button(desk, 'Leave').click();
  await text(desk, 'No envelopes yet').waitFor();
  await button(desk, /^Switch team/).waitFor({ state: 'hidden' });
  expect(replies.map(({ lost }) => lost)).toEqual([1, 1]);
});
