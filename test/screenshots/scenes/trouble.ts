import { COMMENT_TEXTS } from '@/lang/comments';
import { COMMON_TEXTS as COMMON } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { EDITOR_TEXTS } from '@/lang/editor';
import { ENVELOPE_TEXTS, REMINDER_TEXTS } from '@/lang/envelope';
import { EMPTY_INBOX_TITLES, INBOX_TEXTS } from '@/lang/inbox';
import { INTEGRATION_STATE_TEXTS } from '@/lang/integrations';
import { NOTIFICATIONS_TEXTS } from '@/lang/notifications';
import { PROFILE_TEXTS } from '@/lang/profile';
import { DAY_MS } from '@server/platform/time';
import { X509Certificate } from 'node:crypto';
import { filesOf } from '../../acceptance/driver';
import { button, field, pickFiles, text } from '../../support/browser';
import { createDraft, fileOf, sendEnvelope, signatory } from '../../support/envelopes';
import { signerOn } from '../../support/signing-pages';
import type { Scenes } from '../scene';

const LONG_NAME = 'Contrato_Arrendamiento_Local_2027';

/** What the screens say on a bad network, with a second device, or while the server is held up. */
const scenes: Scenes = async ({ people: { xochilt, fernando }, locale, say, open, shoot }) => {
  const contents = {
    title: LONG_NAME,
    documents: [`${LONG_NAME}.pdf`],
    participants: [signatory(fernando)],
  };
  const draft = await createDraft(xochilt, contents);
  const page = await open({ as: xochilt, path: `/draft/${draft.id}` });
  async function shootOnceItSays(words, scene: string) {
    await text(page, say(words)).scrollIntoViewIfNeeded();
    await shoot(page, scene);
  }

  await button(page, say(EDITOR_TEXTS.send)).click();
  await button(page, say(EDITOR_TEXTS.sendNow)).waitFor();
  await xochilt.api('updateEnvelope', { id: draft.id, body: { ordering: 'parallel' } });
  await shootOnceItSays(EDITOR_TEXTS.changed, 'trouble-draft-changed');
  await button(page, say(EDITOR_TEXTS.review)).click();

  await page.route('**/documents', route => route.abort());
  await pickFiles(
    button(page, say(EDITOR_TEXTS.addDocuments)),
    await fileOf(`${LONG_NAME}_v2.pdf`),
  );
  await text(page, say(EDITOR_TEXTS.uploadFailed)).waitFor();
  await page.reload();
  await shootOnceItSays(EDITOR_TEXTS.chooseAgain, 'trouble-upload');
  await xochilt.api('deleteEnvelope', { id: draft.id });
  await shootOnceItSays(COMMON.notAvailable, 'trouble-gone');

  const { id, documents } = await sendEnvelope(xochilt, contents);
  await page.goto(`/envelope/${id}/document/${documents[0].id}?page=1`);
  await text(page, say(COMMENT_TEXTS.noneOnPage)).waitFor();
  await page.route('**/comments', () => undefined);
  await field(page, say(COMMENT_TEXTS.add)).fill('La cláusula cuarta no coincide con lo pactado.');
  await button(page, say(COMMENT_TEXTS.post)).click();
  await shootOnceItSays(COMMON.sending, 'trouble-comment-sending');
  await page.route('**/comments', route => route.continue());
  await page.reload();
  await shootOnceItSays(COMMON.unconfirmed, 'trouble-comment-unconfirmed');

  // Other walks share this server, so its outages are drawn from altered replies.
  const reminded = await xochilt.api('remindEnvelope', { id });
  const heldUp = {
    ...reminded,
    status: 'completed',
    sealingHeldUp: true,
    participants: [
      { ...reminded.participants[0], status: 'done', actedAt: reminded.sentAt, lastMail: null },
    ],
  };
  for (const [reply, words, scene] of [
    [reminded, REMINDER_TEXTS.waiting, 'trouble-mail-waiting'],
    [heldUp, ENVELOPE_TEXTS.sealingHeldUp, 'trouble-sealing'],
  ]) {
    await page.route(/\/envelopes/, route =>
      route.request().url().endsWith(id) ? route.fulfill({ json: reply }) : undefined,
    );
    await page.goto(`/envelope/${id}`);
    await shootOnceItSays(words, scene);
  }
  const failed = { id, url: 'https://erp.example.com/lacre', lastAttemptAt: reminded.sentAt };
  await page.route(/:\d+\/webhooks$/, route =>
    route.fulfill({ json: { items: [{ ...failed, lastAttemptFailure: 'certificate' }] } }),
  );
  await page.goto('/account/webhooks');
  await shootOnceItSays(INTEGRATION_STATE_TEXTS.certificate, 'trouble-webhook');
  await page.unrouteAll();

  for (let n = 0; n < 55; n++) {
    await fernando.api('postComment', { id: documents[0].id, body: { page: 2, body: `${n}` } });
  }
  await page.goto('/notifications');
  await shootOnceItSays(NOTIFICATIONS_TEXTS.markAllRead, 'trouble-older-unread');

  await page.goto('/');
  await text(page, LONG_NAME).waitFor();
  await page.route(/\/(envelopes|events|capabilities)\b/, route => route.abort());
  await button(page, say(INBOX_TEXTS.search)).click();
  await page.getByRole('searchbox').fill('pagaré');
  await shootOnceItSays(EMPTY_INBOX_TITLES.not_saved, 'trouble-no-server');

  const user = await fernando.api('updateMe', { body: { locale: locale === 'es' ? 'en' : 'es' } });
  const profile = await open({ as: { ...fernando, user }, path: '/profile' });
  await text(profile, say(PROFILE_TEXTS.mailInOtherLanguage)).waitFor();
  await shoot(profile, 'trouble-mail-language');

  const credential = await xochilt.credential();
  const holder = await open({ as: xochilt, path: '/credential' });
  const expiry = Date.parse(new X509Certificate(credential.certificate).validTo);
  await holder.clock.setSystemTime(expiry - 10 * DAY_MS);
  const signer = signerOn(holder, locale);
  await signer.pick('chooseFiles', ...filesOf(credential));
  await signer.password.fill(credential.password);
  await signer.save.click();
  await text(holder, say(CREDENTIAL_TEXTS.remove)).waitFor();
  await button(holder, say(COMMON.back)).click();
  await button(holder, say(CREDENTIAL_TEXTS.see)).waitFor();
  await shoot(holder, 'trouble-expiry');
};

export default scenes;
