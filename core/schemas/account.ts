import * as v from 'valibot';
import { LOCALES } from '../locale';
import { Count, Email, Id, Name, orBlank, Sha256, TaxId, Time, TypedCode } from './fields';

export const User = v.object({
  id: Id,
  email: v.string(),
  fullName: v.pipe(v.string(), v.description('Empty until the person gives their name.')),
  taxId: v.nullable(v.string()),
  locale: v.pipe(v.picklist(LOCALES), v.description('The language of their mail.')),
  createdAt: Time,
});
export type User = v.InferOutput<typeof User>;

export const CodeRequest = v.object({ email: Email });

export const CodeAnswer = v.object({
  email: v.optional(Email),
  invitation: v.optional(
    v.pipe(
      v.string(),
      v.hexadecimal(),
      v.toLowerCase(),
      v.description('A link’s token, in place of `email`.'),
    ),
  ),
  code: TypedCode,
});

export const Session = v.object({
  token: v.string(),
  user: User,
  changeCursor: v.pipe(v.string(), v.description('The `changesSince` of a first `GET /events`.')),
});
export type Session = v.InferOutput<typeof Session>;

export const EndedSession = v.object({
  tokenHash: v.pipe(Sha256, v.description('The SHA-256 of the session’s token.')),
});

export const SESSION_END_CAUSES = ['signed_out_everywhere', 'account_closed'] as const;
export type SessionEndCause = (typeof SESSION_END_CAUSES)[number];

export const SessionEnd = v.object({
  cause: v.pipe(
    v.nullable(v.picklist(SESSION_END_CAUSES)),
    v.description('Set where it was ended from afar: its device should remove what it holds.'),
  ),
});

export const UserChanges = v.partial(
  v.object({ fullName: Name, taxId: orBlank(TaxId), locale: v.picklist(LOCALES) }),
);
export type UserChanges = v.InferOutput<typeof UserChanges>;

export const Capabilities = v.object({
  browserSigning: v.boolean(),
  operatorName: v.pipe(v.nullable(v.string()), v.description('Who runs this server.')),
  privacyUrl: v.pipe(v.nullable(v.string()), v.description('Their privacy notice.')),
});
export type Capabilities = v.InferOutput<typeof Capabilities>;

/** What closing the account would do now. */
export const ClosingEffects = v.object({
  draftCount: Count,
  voidedCount: v.pipe(Count, v.description('Open envelopes that nobody else could follow up.')),
  awaitedCount: v.pipe(Count, v.description('Others’ envelopes that they have yet to act in.')),
  teams: v.array(
    v.object({
      id: Id,
      name: v.string(),
      outcome: v.pipe(
        v.picklist(['leaves', 'ends', 'needs_admin']),
        v.description('`needs_admin` keeps the account from closing.'),
      ),
    }),
  ),
});
export type ClosingEffects = v.InferOutput<typeof ClosingEffects>;
