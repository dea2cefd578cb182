import * as v from 'valibot';
import { says, saysTooLong } from '../messages/fields';
import { Count, Id, Name, Time } from './fields';

const TeamId = v.pipe(Id, v.description('The team that owns it. Only its admins may name it.'));
const OWNERS = { teamId: v.nullable(Id), creatorId: Id };

/** Without a team, the caller's own. */
export const IntegrationQuery = v.object({ teamId: v.optional(TeamId) });

export const NewApiToken = v.object({ name: Name, teamId: v.nullish(TeamId) });

export const ApiToken = v.object({
  id: Id,
  ...OWNERS,
  name: v.string(),
  createdAt: Time,
  lastUsedAt: v.nullable(Time),
});
export type ApiToken = v.InferOutput<typeof ApiToken>;

export const CreatedApiToken = v.object({ ...ApiToken.entries, token: v.string() });

export const NewWebhook = v.object({
  url: v.pipe(v.string(), v.trim(), v.maxLength(2000, saysTooLong), v.url(says('url'))),
  teamId: v.nullish(TeamId),
});

export const WEBHOOK_FAILURES = [
  'status',
  'timeout',
  'unreachable',
  'certificate',
  'private_address',
] as const;
export type WebhookFailure = (typeof WEBHOOK_FAILURES)[number];

export const Webhook = v.object({
  id: Id,
  ...OWNERS,
  url: v.pipe(v.string(), v.description('With `***` for any password in it.')),
  createdAt: Time,
  lastAttemptAt: v.nullable(Time),
  lastAttemptDelivered: v.nullable(v.boolean()),
  lastAttemptFailure: v.nullable(v.picklist(WEBHOOK_FAILURES)),
  lastAttemptStatus: v.pipe(v.nullable(Count), v.description('The HTTP status that it answered.')),
});
export type Webhook = v.InferOutput<typeof Webhook>;

export const CreatedWebhook = v.object({ ...Webhook.entries, secret: v.string() });
