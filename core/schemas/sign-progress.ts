import type { Envelope } from './envelope';
import type { ErrorReply } from './error';

/** A line of the streamed answer to `sign`. */
export type SignProgressLine =
  { stage: 'timestamping' | 'conserving' } | { stage: 'done'; envelope: Envelope } | ErrorReply;
