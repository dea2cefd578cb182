import { LacreError } from '@core/errors';

/** The whole room, in shares. With three, a caller who fills theirs leaves another a whole one. */
const SHARES = 3;
/** Counting tiny files as this large bounds how many can wait for a worker. */
const LEAST_BYTES = 256 * 1024;
const RETRY_AFTER_SECONDS = 5;

export interface RoomRequest {
  /** Each kind of file has a room of its own, so that strangers take nothing from accounts. */
  room: string;
  /** An account, or a network for open calls. */
  party: string;
  /** The most that one party may hold at once. */
  shareBytes: number;
  /** As far as it is known beforehand. */
  sizeBytes: number;
}

/** Holds room on this server's disk while `work` runs. It and `growTo` throw `uploads_busy`. */
export type HoldRoom = <Result>(
  request: RoomRequest,
  work: (growTo: (sizeBytes: number) => void) => Promise<Result>,
) => Promise<Result>;

/** Nobody gets more than half of what the others have left, so some is always left for the next. */
export function createUploadRoom(): HoldRoom {
  const totals = new Map<string, number>();

  function addTo(key: string, bytes: number): void {
    const total = (totals.get(key) ?? 0) + bytes;
    if (total > 0) totals.set(key, total);
    else totals.delete(key);
  }

  return async ({ room, party, shareBytes, sizeBytes }, work) => {
    const keys = [room, `${room} ${party}`];
    let heldBytes = 0;

    function growTo(wantedBytes: number): void {
      const more = wantedBytes - heldBytes;
      if (more <= 0) return;
      const [inRoom = 0, own = 0] = keys.map(key => totals.get(key));
      const leftByOthers = SHARES * shareBytes - (inRoom - own);
      if (own + more > Math.min(shareBytes, leftByOthers / 2)) {
        throw new LacreError('uploads_busy', { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      for (const key of keys) addTo(key, more);
      heldBytes = wantedBytes;
    }

    growTo(Math.max(sizeBytes, LEAST_BYTES));
    try {
      return await work(growTo);
    } finally {
      for (const key of keys) addTo(key, -heldBytes);
    }
  };
}
