import { distinctMarks, markFault, markKey } from '@core/rules/marks';
import type { Envelope } from '@core/schemas/envelope';
import type { Mark } from '@core/schemas/mark';

export interface MarkEdits {
  /** What the server is known to have had. */
  base: Mark[];
  /** What the server may or may not have, after saves that got no answer. */
  unconfirmed: Mark[];
  wanted: Mark[];
}

function isAmong(marks: Mark[]): (mark: Mark) => boolean {
  const keys = new Set(marks.map(markKey));
  return mark => keys.has(markKey(mark));
}

export function awaitingAnswer({ base, unconfirmed, wanted }: MarkEdits): MarkEdits {
  return {
    base: base.filter(isAmong(wanted)),
    unconfirmed: distinctMarks([...unconfirmed, ...base, ...wanted]),
    wanted,
  };
}

/** A save replaces all the marks, so it must keep what another device did meanwhile. */
export function mergeMarks({ base, unconfirmed, wanted }: MarkEdits, latest: Envelope): Mark[] {
  const [wasThere, isThere] = [isAmong(base), isAmong(latest.marks)];
  const isKnown = isAmong([...base, ...unconfirmed]);
  return distinctMarks([
    ...wanted.filter(mark => isThere(mark) || !(wasThere(mark) || markFault(mark, latest))),
    ...latest.marks.filter(mark => !isKnown(mark)),
  ]);
}
