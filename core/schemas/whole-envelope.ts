import * as v from 'valibot';
import { MAX_PARTICIPANTS } from '../limits';
import { NewEnvelope } from './envelope';
import { Count } from './fields';
import { Mark } from './mark';
import { NewParticipant } from './participant';

const MarkByPosition = v.strictObject({
  participant: v.pipe(Count, v.description('Their place in `participants`, from 0.')),
  document: v.pipe(Count, v.description('Its place among the files, from 0.')),
  ...v.omit(Mark, ['participantId', 'documentId']).entries,
});

/** The `envelope` part of the call that creates and sends at once. */
export const WholeEnvelope = v.object({
  ...NewEnvelope.entries,
  ordering: v.optional(NewEnvelope.entries.ordering, 'sequential'),
  participants: v.pipe(v.array(NewParticipant), v.maxLength(MAX_PARTICIPANTS)),
  marks: v.optional(v.array(MarkByPosition), []),
});
export type WholeEnvelope = v.InferOutput<typeof WholeEnvelope>;
