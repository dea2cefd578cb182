import {
  EnvelopeMove,
  Holdings,
  Member,
  MemberChanges,
  MoveResult,
  NewMember,
  NewTeam,
  RemovalQuery,
  Team,
  TeamChanges,
  TeamList,
  TeamLogPage,
  TeamLogQuery,
} from '../schemas/team';
import { listOf, type Call } from './call-shape';

// Who is in a team is for people to decide: a token that could invite would outlive its revocation.
export const TEAM_CALLS = {
  listTeams: { route: 'GET /teams', reply: TeamList },
  createTeam: { route: 'POST /teams', access: 'session', body: NewTeam, reply: Team },
  updateTeam: { route: 'PATCH /teams/:id', access: 'session', body: TeamChanges, reply: Team },
  joinTeam: { route: 'POST /teams/:id/join', access: 'session', reply: Team },
  declineTeam: { route: 'POST /teams/:id/decline', access: 'session' },
  listTeamLog: { route: 'GET /teams/:id/log', query: TeamLogQuery, reply: TeamLogPage },
  moveEnvelopes: {
    route: 'POST /teams/:id/envelopes',
    access: 'session',
    body: EnvelopeMove,
    reply: MoveResult,
  },

  listMembers: { route: 'GET /teams/:id/members', reply: listOf(Member) },
  inviteMember: {
    route: 'POST /teams/:id/members',
    access: 'session',
    body: NewMember,
    reply: Member,
  },
  updateMember: {
    route: 'PATCH /teams/:id/members/:memberId',
    access: 'session',
    body: MemberChanges,
    reply: Member,
  },
  getHoldings: {
    route: 'GET /teams/:id/members/:memberId/holdings',
    access: 'session',
    reply: Holdings,
  },
  removeMember: {
    route: 'DELETE /teams/:id/members/:memberId',
    access: 'session',
    query: RemovalQuery,
  },
} as const satisfies Record<string, Call>;
