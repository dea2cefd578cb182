import type { Person } from '@test/support/people';

export const LETTERS = {
  '200': '+',
  '204': '+',
  '401 unauthenticated': 'u',
  '401 invalid_code': 'c',
  '403 forbidden': 'f',
  '404 not_found': 'n',
  '409 already_member': 'm',
  '409 last_admin': 'l',
  '409 not_draft': 'd',
  '409 not_in_progress': 'p',
  '409 not_your_turn': 't',
  '409 not_ready': 'r',
};

/** Whose a thing is. People go by their names in the cast. */
interface Ownership {
  /** Makes the one that is tried, before anyone departs. */
  author: string;
  /** Makes those that writes use up, where the author no longer can. */
  standIn?: string;
  teamId?: string;
  /** Whoever is signed in and not listed is a stranger to it. */
  standings: Record<string, string[]>;
}

/** The calls about one kind of thing. */
export interface Area {
  /** Each starts with `nobody` and `stranger`. */
  standings: string[];
  states: string[];
  owners: Record<string, Ownership>;
  /**
   * Under a call's name, and any words that tell its variants apart: a word for each state, with
   * one of LETTERS for each standing.
   */
  rows: Record<string, string>;
  /** Writes that leave the thing fit for the next call. Any other succeeds on a new one. */
  harmless: RegExp;
  make(author: Person, state: string, teamId?: string): Promise<object>;
  inputOf(row: string, thing: object, caller: Person): object | Promise<object>;
  /** Undoes what a write did to the cast. */
  restore?(row: string, caller: Person): Promise<void>;
}
