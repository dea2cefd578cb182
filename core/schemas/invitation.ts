import * as v from 'valibot';
import { ENVELOPE_STATUSES } from './envelope';
import { Count, Id, Time } from './fields';
import { ROLES, SIGNING_METHODS } from './participant';

/** What anyone who holds a participant's link may know. */
export const Invitation = v.object({
  participantId: Id,
  senderName: v.string(),
  senderEmail: v.string(),
  teamName: v.pipe(v.nullable(v.string()), v.description('Whom the sender says it is sent for.')),
  teamLogoUrl: v.nullable(v.string()),
  title: v.string(),
  role: v.picklist(ROLES),
  method: v.nullable(v.picklist(SIGNING_METHODS)),
  maskedEmail: v.pipe(v.string(), v.description('Where the sign-in code will go.')),
  documentCount: Count,
  deadlineAt: v.nullable(Time),
  status: v.pipe(v.picklist(ENVELOPE_STATUSES), v.description('The envelope’s.')),
  awaited: v.pipe(v.boolean(), v.description('They have yet to sign or approve.')),
});
export type Invitation = v.InferOutput<typeof Invitation>;
