import { registerApi } from '@server/api';
import Fastify from 'fastify';
import { TEST_LOGINS } from '../test-logins';
import { signInAs, type Stage } from './actor';
import { STORIES } from './stories';

/** Gives Xochilt envelopes in every state, leaving out those that she has already. */
export async function fillInbox(stage: Omit<Stage, 'url'>): Promise<void> {
  // A listener of its own, since the sandbox's may speak HTTPS under its private CA.
  const fastify = Fastify({ forceCloseConnections: true });
  await registerApi(fastify, stage.services);
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 });
  try {
    const me = await signInAs(TEST_LOGINS.xochilt, { ...stage, url });
    const other = await signInAs(TEST_LOGINS.fernando, { ...stage, url });
    const third = await signInAs(TEST_LOGINS.kemper, { ...stage, url });
    for (const [title, tell] of Object.entries(STORIES)) {
      const { items } = await me.api('listEnvelopes', { query: { q: title } });
      if (items.some(envelope => envelope.title === title)) continue;
      await tell(title, { me, other, third, now: stage.services.clock() });
    }
    for (const { api } of [me, other, third]) await api('signOut');
  } finally {
    await fastify.close();
  }
}
