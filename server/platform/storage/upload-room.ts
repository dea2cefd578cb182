import { LacreError } from '@core/errors';

/** The whole room, in shares. With three, a caller who fills theirs leaves another a whole one. */
const SHARES = 3;
/** Counting tiny files as this large bounds how many can wait for a worker. */
const LEAST_BYTES = 256 * 1024;
const RETRY_AFTER_SECONDS = 5;

export interface RoomRequest {
  /** Each call has a room of its own, so that strangers take nothing from accounts. */
  room: string;
  /** An account, or a network for open calls. */
  party: string;
  /** The most that one party may hold at once. */
  shareBytes: number;
  sizeBytes: number;
}

/** Holds room on this server's disk while `work` runs, or throws `uploads_busy`. */
export type HoldRoom = <Result>(
  request: RoomRequest,
  work: () => Promise<Result>,
) => Promise<Result>;

const bytesOf = (requests: RoomRequest[]): number =>
  requests.reduce((sum, { sizeBytes }) => sum + Math.max(sizeBytes, LEAST_BYTES), 0);

/** Nobody gets more than half of what the others have left, so some is always left for the next. */
export function createUploadRoom(): HoldRoom {
  const held = new Set<RoomRequest>();
  return async (request, work) => {
    const { room, party, shareBytes } = request;
    const inRoom = [...held, request].filter(each => each.room === room);
    const own = bytesOf(inRoom.filter(each => each.party === party));
    const leftByOthers = SHARES * shareBytes - (bytesOf(inRoom) - own);
    if (own > Math.min(shareBytes, leftByOthers / 2)) {
      throw new LacreError('uploads_busy', { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    held.add(request);
    try {
      return await work();
    } finally {
      held.delete(request);
    }
  };
}
