import { refuseIf } from '@core/errors';
import type { Locale } from '@core/locale';
import { participantProblem } from '@core/rules/contents';
import { NewParticipant, type ParticipantChanges } from '@core/schemas/participant';
import type { ParticipantChange } from '@server/store/envelopes/save-correction';
import { findById, type StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { parseInput } from './parse-input';

interface Request {
  params: { participantId: string };
  body: ParticipantChanges;
  locale: Locale;
}

/** Lays a request's fields over the stored participant, and checks the result as a new one. */
export function parseParticipantChange(
  { params, body, locale }: Request,
  { participants }: StoredEnvelope,
): ParticipantChange {
  const stored = findById(participants, params.participantId);
  const wanted = parseInput(NewParticipant, { ...stored, ...body }, locale);
  const others = participants.filter(other => other !== stored);
  refuseIf(participantProblem(others, wanted.email));
  return { stored, wanted };
}
