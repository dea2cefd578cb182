import * as v from 'valibot';
import { TEAM_ROLES } from '../rules/team-roles';
import { Count, Email, Id, Name, Time } from './fields';

const MAX_RECORD_LIMIT = 1_000_000_000;

const TeamRole = v.picklist(TEAM_ROLES);
const RecordLimit = v.pipe(
  v.nullable(v.pipe(Count, v.maxValue(MAX_RECORD_LIMIT))),
  v.description('The conservation records that it may use in a month. Null for no limit.'),
);

export const NewTeam = v.object({ name: Name, monthlyRecordLimit: v.optional(RecordLimit) });
export const TeamChanges = v.partial(NewTeam);

export const Team = v.object({
  id: Id,
  name: v.string(),
  role: v.pipe(TeamRole, v.description('The caller’s.')),
  logoUrl: v.nullable(v.string()),
  monthlyRecordLimit: RecordLimit,
  suspended: v.pipe(v.boolean(), v.description('The operator has stopped it from sending.')),
  createdAt: Time,
});
export type Team = v.InferOutput<typeof Team>;

/** All that someone sees of a team until they accept. */
export const TeamInvitation = v.object({
  teamId: Id,
  teamName: v.string(),
  role: TeamRole,
  inviterName: v.string(),
  inviterEmail: v.string(),
  invitedAt: Time,
});
export type TeamInvitation = v.InferOutput<typeof TeamInvitation>;

export const TeamList = v.object({
  items: v.pipe(v.array(Team), v.description('Only those that the caller has joined.')),
  invitations: v.array(TeamInvitation),
  mayFound: v.pipe(v.boolean(), v.description('Also whether they may send in their own name.')),
});
export type TeamList = v.InferOutput<typeof TeamList>;

export const NewMember = v.object({ email: Email, role: TeamRole });
export type NewMember = v.InferOutput<typeof NewMember>;
export const MemberChanges = v.pick(NewMember, ['role']);

export const Member = v.object({
  id: Id,
  email: v.string(),
  role: TeamRole,
  invitedAt: Time,
  joinedAt: v.pipe(v.nullable(Time), v.description('Null until they accept, like the next two.')),
  userId: v.nullable(Id),
  name: v.nullable(v.string()),
});
export type Member = v.InferOutput<typeof Member>;

export const RemovalQuery = v.object({
  heirId: v.optional(
    v.pipe(Id, v.description('The member who takes over their envelopes. By default, an admin.')),
  ),
});

/** What a member has in the team. When they leave, the envelopes pass on and the rest ends. */
export const Holdings = v.object({
  inProgress: Count,
  finished: Count,
  drafts: Count,
  apiTokens: v.pipe(v.array(v.string()), v.description('Their names.')),
  webhooks: v.pipe(v.array(v.string()), v.description('Their hosts.')),
  invitations: v.pipe(v.array(v.string()), v.description('Whom they invited, with no answer yet.')),
});
export type Holdings = v.InferOutput<typeof Holdings>;

export const EnvelopeMove = v.object({
  envelopeId: v.optional(Id),
  all: v.optional(v.pipe(v.literal(true), v.description('In place of `envelopeId`.'))),
});

export const MoveResult = v.object({
  moved: Count,
  remaining: v.pipe(Count, v.description('The caller’s envelopes that are still in no team.')),
});

export const TEAM_LOG_TYPES = [
  'founded',
  'renamed',
  'budget_changed',
  'logo_changed',
  'logo_removed',
  'invited',
  'invitation_withdrawn',
  'invitation_declined',
  'joined',
  'role_changed',
  'removed',
  'left',
  'envelopes_moved',
  'token_created',
  'token_revoked',
  'webhook_created',
  'webhook_deleted',
] as const;
export type TeamLogType = (typeof TEAM_LOG_TYPES)[number];

export const TeamLogEntry = v.object({
  id: v.string(),
  type: v.picklist(TEAM_LOG_TYPES),
  actorName: v.string(),
  actorEmail: v.string(),
  details: v.record(v.string(), v.string()),
  createdAt: Time,
});
export type TeamLogEntry = v.InferOutput<typeof TeamLogEntry>;

export const TeamLogQuery = v.object({
  cursor: v.optional(v.pipe(v.string(), v.digits(), v.maxLength(15))),
});

export const TeamLogPage = v.object({
  items: v.pipe(v.array(TeamLogEntry), v.description('Latest first.')),
  nextCursor: v.nullable(v.string()),
});
export type TeamLogPage = v.InferOutput<typeof TeamLogPage>;
