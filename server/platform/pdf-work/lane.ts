import pLimit from 'p-limit';

const LARGE_FILE_BYTES = 5 * 1024 * 1024;

export interface Lane {
  run<Result>(sizeBytes: number, work: () => Promise<Result>): Promise<Result>;
  waiting(): number;
}

/** Large files get half of the slots, which bounds memory and lets small ones overtake them. */
export function createLane(slots: number): Lane {
  const any = pLimit(slots);
  const large = pLimit(Math.ceil(slots / 2));
  return {
    run: (sizeBytes, work) => (sizeBytes > LARGE_FILE_BYTES ? large(() => any(work)) : any(work)),
    waiting: () => any.pendingCount + large.pendingCount,
  };
}
