import type { Envelope, NewEnvelope } from '@core/schemas/envelope';
import type { CallInput } from '@core/api/call';
import { DAY_MS, later } from '@server/platform/time';
import type { TestLogin } from '../test-logins';
import type { Actor } from './actor';

type Invited = CallInput<'addParticipant'>['body'];

export interface Cast {
  /** Whose Inbox is filled. */
  me: Actor;
  other: Actor;
  third: Actor;
  now: Date;
}

function signatory({ email, name, taxId }: TestLogin): Invited {
  return { email, name, role: 'signatory', character: 'party', expectedTaxId: taxId };
}

async function draft(
  sender: Actor,
  title: string,
  people: Invited[],
  fields?: Partial<NewEnvelope>,
): Promise<{ id: string }> {
  const { id } = await sender.api('createEnvelope', {
    body: { title, ordering: 'sequential', ...fields },
  });
  await sender.upload(id, title);
  for (const body of people) await sender.api('addParticipant', { id, body });
  return { id };
}

async function send(...[sender, ...contents]: Parameters<typeof draft>): Promise<Envelope> {
  return sender.api('sendEnvelope', await draft(sender, ...contents));
}

/** By title, oldest first: each leaves one envelope in another state. */
export const STORIES: Record<string, (title: string, cast: Cast) => Promise<unknown>> = {
  'Convenio de confidencialidad': (title, { me, other }) => draft(me, title, [signatory(other)]),

  async 'Adenda de servicios'(title, { me, other }) {
    const { id } = await send(me, title, [signatory(other)]);
    await me.api('voidEnvelope', { id, body: { reason: 'El monto es incorrecto' } });
  },

  async 'Contrato de comodato'(title, { me, third }) {
    const { id } = await send(me, title, [signatory(third)]);
    await third.api('rejectEnvelope', { id, body: { reason: 'Falta el inventario' } });
  },

  async 'Contrato de suministro'(title, { me, other, third }) {
    const observer = { email: other.email, name: other.name, role: 'observer' } as const;
    const envelope = await send(me, title, [signatory(me), signatory(third), observer]);
    await me.sign(envelope);
    await third.sign(envelope);
  },

  'Pagaré 0140': (title, { me, other }) =>
    send(me, title, [signatory({ ...other, email: other.email.replace(/com$/, 'invalid') })]),

  'Pagaré 0141': (title, { me, third, now }) =>
    send(me, title, [signatory(third)], { deadlineAt: later(now, 10 * DAY_MS) }),

  async 'Pagaré 0142'(title, { me, other }) {
    const envelope = await send(me, title, [signatory(me), signatory(other)]);
    await me.sign(envelope);
    await other.api('viewEnvelope', envelope);
    for (const { id } of envelope.documents) {
      await other.api('postComment', { id, body: { page: 2, body: 'Revisemos la cláusula 4' } });
    }
  },

  'Acta de consejo': (title, { me, other, third }) =>
    send(other, title, [{ email: me.email, name: me.name, role: 'reviewer' }, signatory(third)]),

  async 'Contrato de arrendamiento'(title, { me, third }) {
    const message = 'Ya lo firmamos. Solo falta tu firma.';
    await third.sign(await send(third, title, [signatory(third), signatory(me)], { message }));
  },
};
