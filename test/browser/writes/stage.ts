import type { CallName } from '@core/api/call';
import { button, text } from '../../support/browser';
import type { startBrowserSuite } from '../../support/browser-suite';
import { createDraft, sendEnvelope, signatory } from '../../support/envelopes';
import { goWithoutSignals, loseReplies } from '../../support/lost-replies';
import type { Person } from '../../support/people';

type Suite = Awaited<ReturnType<typeof startBrowserSuite>> & { fernando: Person };

/** A screen on which the first reply to `call` is lost, and no change signal makes up for it. */
async function openScreen({ open }: Suite, call: CallName, path: string, as?: Person) {
  const page = await open({ as, path: '/health' });
  const replies = await loseReplies(page, call, 1);
  await goWithoutSignals(page, path);
  return {
    page,
    replies,
    async press(...names: (string | RegExp)[]) {
      for (const name of names) await button(page, name).last().click();
    },
    confirm: (name: string) => button(page.getByRole('dialog'), name).click(),
    see: (words: string | RegExp) => text(page, words).waitFor(),
    seeNo: (words: string) => text(page, words).waitFor({ state: 'hidden' }),
    seeNoSheet: () => page.getByRole('dialog').waitFor({ state: 'detached' }),
  };
}

export function stageFor(suite: Suite, call: CallName, me: Person) {
  const { sandbox, fernando } = suite;
  const screens: Awaited<ReturnType<typeof openScreen>>[] = [];
  const show = async (path: string, as?: Person) =>
    screens[screens.push(await openScreen(suite, call, path, as)) - 1];
  const showEnvelope = async (path: string, id: string) => ({
    ...(await show(path, me)),
    stored: () => me.api('getEnvelope', { id }),
  });
  return {
    sandbox,
    me,
    fernando,
    screens,
    signedIn: (path: string) => show(path, me),
    signedOut: (path: string) => show(path),
    envelopes: async () => (await me.api('listEnvelopes')).items,
    eventsOf: async (type: string) =>
      (await me.api('listEvents')).items.filter(event => event.type === type),
    async draft() {
      const { id } = await createDraft(me, { participants: [signatory(fernando)] });
      return showEnvelope(`/draft/${id}`, id);
    },
    async sent(participants = [signatory(fernando)], screen = '') {
      const { id } = await sendEnvelope(me, { participants });
      return showEnvelope(`/envelope/${id}${screen}`, id);
    },
    async comments(...bodies: string[]) {
      const envelope = await sendEnvelope(me, { participants: [signatory(fernando)] });
      const [{ id }] = envelope.documents;
      for (const body of bodies) await me.api('postComment', { id, body: { page: 1, body } });
      return showEnvelope(`/envelope/${envelope.id}/document/${id}?page=1`, envelope.id);
    },
  };
}

export type Stage = ReturnType<typeof stageFor>;

/** What a person does to make each write, and what the screen and the server must then hold. */
export type Writes = Partial<Record<CallName, (stage: Stage) => Promise<void>>>;
