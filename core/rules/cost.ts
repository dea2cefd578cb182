import type { Role, SigningMethod } from '../schemas/participant';

/** What is bought from the authorities. */
export interface Cost {
  timestamps: number;
  /** NOM-151 conservation records. */
  records: number;
}

interface Person {
  role: Role;
  method?: SigningMethod | null;
}

export const COST_OF_A_SEAL: Cost = { timestamps: 1, records: 1 };

/** An e.firma signs each document and the statement. An autograph has the statement alone. */
export function costOfPerson({ role, method }: Person, documentCount: number): Cost {
  if (role === 'observer') return { timestamps: 0, records: 0 };
  if (role === 'reviewer' || method === 'autograph') return { timestamps: 1, records: 1 };
  return { timestamps: documentCount + 1, records: documentCount };
}

/** The records that an envelope takes from its sending to its last seal. */
export function recordsOf(envelope: {
  documents: { length: number };
  participants: readonly Person[];
}): number {
  const count = envelope.documents.length;
  return envelope.participants.reduce(
    (sum, person) => sum + costOfPerson(person, count).records,
    count * COST_OF_A_SEAL.records,
  );
}
