import { DAY_MS } from '@server/platform/time';
import { formOf } from '@test/support/client';
import { download, sign, signatory, whenSealed } from '@test/support/envelopes';
import { intercept } from '@test/support/intercept';
import { BLUE, GREEN, logoPng, RED } from '@test/support/logos';
import { pageTextsOf, runTool, saveIn } from '@test/support/pdf-tools';
import { folderForTest } from '@test/support/platform';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { afterAll, expect, it } from 'vitest';
import { openOffice, PDF, send, signInAll, withReason } from './office';

const OPERATOR = { operatorName: 'Firmas del Bajío', privacyUrl: 'https://example.com/aviso' };
const office = await openOffice({
  env: { LACRE_OPERATOR_NAME: OPERATOR.operatorName, LACRE_PRIVACY_URL: OPERATOR.privacyUrl },
});
afterAll(() => office.close());
const [admin, signer] = await signInAll(office, 'Ana Ruiz', 'Signer');

const NAME = 'Peña & <Hijos>';
const newTeam = () => admin.api('createTeam', { body: { name: NAME } });
const uploadOf = ({ id }, file) => ({ id, form: formOf({}, file, 'logo.jpg') });
const setLogo = async (team, color) =>
  (await admin.api('uploadLogo', uploadOf(team, logoPng(color)))).logoUrl;
const bytesAt = async url => Buffer.from(await (await fetch(url)).arrayBuffer());

it('names the operator to anyone', async () => {
  expect(await office.nobody.api('getCapabilities')).toMatchObject(OPERATOR);
});

it('shows the team as it was at sending, with the sender’s address, in every mail and the invitation', async () => {
  const team = await newTeam();
  const teamLogoUrl = await setLogo(team, RED);
  const envelope = await send(admin, [signatory(signer)], { teamId: team.id });
  await admin.api('updateTeam', { id: team.id, body: { name: 'Renamed' } });
  await setLogo(team, BLUE);
  await admin.api('voidEnvelope', withReason(envelope));

  const mails = await office.mailAbout(envelope, signer);
  expect(mails.map(({ subject }) => subject)).toEqual([
    `Ana Ruiz for ${NAME} asks you to sign “Lease”`,
    '“Lease” was voided',
  ]);
  for (const { text, html } of mails) {
    expect(text).toContain(`Ana Ruiz for ${NAME} (${admin.email})`);
    expect(html).toContain(`Ana Ruiz for Peña &amp; &lt;Hijos&gt; (${admin.email})`);
    expect(html).toContain((await bytesAt(teamLogoUrl)).toString('base64'));
  }
  const token = envelope.participants[0].invitationUrl.split('/').at(-1);
  expect(await office.nobody.api('getInvitation', { token })).toMatchObject({
    senderName: 'Ana Ruiz',
    senderEmail: admin.email,
    teamName: NAME,
    teamLogoUrl,
  });
});

it('seals the team and its logo as the sender’s word, in the same bytes at a retry', async () => {
  const team = await newTeam();
  const logo = await bytesAt(await setLogo(team, RED));
  const envelope = await send(admin, [signatory(signer)], { teamId: team.id });
  const hashes = [];
  intercept(office, 'sealer', 'seal', async seal => {
    const files = await seal();
    if (hashes.push(files.signed.sha256) > 1) return files;
    await admin.api('updateTeam', { id: team.id, body: { name: 'Renamed' } });
    await admin.api('removeLogo', team);
    throw new Error('The first attempt is lost');
  });
  const [{ id }] = (await whenSealed(admin, await sign(signer, envelope))).documents;
  expect(hashes).toEqual([hashes[0], hashes[0]]);

  const [signed, evidence] = await Promise.all(
    ['signed', 'evidence'].map(copy => download(signer, id, copy)),
  );
  const manifest = JSON.parse(
    await (await JSZip.loadAsync(evidence)).file('manifest.json').async('text'),
  );
  expect(manifest.envelope).toMatchObject({
    creator: { name: 'Ana Ruiz', email: admin.email },
    teamName: NAME,
  });
  expect((await office.nobody.api('verifyFile', { form: formOf({}, signed) })).verdict).toBe(
    'valid',
  );

  const folder = folderForTest();
  const file = await saveIn(folder, signed);
  const [page] = await pageTextsOf(file, 3);
  for (const words of [`Ana Ruiz en nombre de ${NAME}`, admin.email, 'nadie verificó su nombre'])
    expect(page).toContain(words);
  await runTool('pdfimages', ['-png', file, `${folder}/image`]);
  expect(
    PNG.sync.read(readFileSync(`${folder}/image-000.png`)).data.equals(PNG.sync.read(logo).data),
  ).toBe(true);
});

it('removes a logo that neither a team nor an envelope has', async () => {
  const [team, other] = [await newTeam(), await newTeam()];
  const sentUnder = await setLogo(team, GREEN);
  await send(admin, [signatory(signer)], { teamId: team.id });
  const unused = await setLogo(team, [9, 9, 9, 255]);
  await setLogo(team, [90, 0, 90, 255]);
  const shared = await setLogo(other, [90, 0, 90, 255]);
  await admin.api('removeLogo', team);
  await office.advance(DAY_MS);
  const statuses = [sentUnder, unused, shared].map(async url => (await fetch(url)).status);
  expect(await Promise.all(statuses)).toEqual([200, 404, 200]);
});

it('takes a logo from an admin alone, and keeps the last when a file is no picture', async () => {
  const team = await newTeam();
  const logoUrl = await setLogo(team, RED);
  const attempts = () =>
    Promise.all([
      signer.outcome('uploadLogo', uploadOf(team, logoPng())),
      signer.outcome('removeLogo', team),
    ]);
  await admin.api('inviteMember', { id: team.id, body: { email: signer.email, role: 'manager' } });
  expect(await attempts()).toEqual(Array(2).fill('404 not_found'));
  await signer.api('joinTeam', team);
  expect(await attempts()).toEqual(Array(2).fill('403 forbidden'));
  await expect(admin.api('uploadLogo', uploadOf(team, PDF))).rejects.toMatchObject({
    problem: 'logo_not_picture',
  });
  expect((await signer.api('listTeams')).items).toMatchObject([{ logoUrl }]);
});
