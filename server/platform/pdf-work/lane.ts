const LARGE_FILE_BYTES = 5 * 1024 * 1024;

export interface Lane {
  /** `party` is whose work it is: an account, or a network for open calls. */
  run<Result>(sizeBytes: number, work: () => Promise<Result>, party?: string): Promise<Result>;
}

interface Task {
  isLarge: boolean;
  start(): void;
}

/**
 * Parties take the slots in turn, however much each has waiting. Large files get half of the
 * slots, which bounds memory and lets small ones overtake them.
 */
export function createLane(slots: number, slotsPerParty = slots): Lane {
  let freeForLarge = Math.ceil(slots / 2);
  /** In the order of their turns. */
  const waiting = new Map<string, Set<Task>>();
  /** A party for each slot in use. */
  const running: string[] = [];

  function sendToBack(party: string): void {
    const tasks = waiting.get(party);
    waiting.delete(party);
    if (tasks?.size) waiting.set(party, tasks);
  }

  function fillSlots(): void {
    // The loop meets a party again once it has been sent to the back.
    for (const [party, tasks] of waiting) {
      if (running.length === slots) return;
      if (running.filter(each => each === party).length >= slotsPerParty) continue;
      const task = [...tasks].find(({ isLarge }) => !isLarge || freeForLarge > 0);
      if (!task) continue;
      tasks.delete(task);
      sendToBack(party);
      running.push(party);
      if (task.isLarge) freeForLarge -= 1;
      task.start();
    }
  }

  return {
    async run(sizeBytes, work, party = '') {
      const isLarge = sizeBytes > LARGE_FILE_BYTES;
      await new Promise<void>(start => {
        waiting.set(party, (waiting.get(party) ?? new Set<Task>()).add({ isLarge, start }));
        fillSlots();
      });
      try {
        return await work();
      } finally {
        running.splice(running.indexOf(party), 1);
        if (isLarge) freeForLarge += 1;
        // Behind those who came while this task ran.
        sendToBack(party);
        fillSlots();
      }
    },
  };
}
