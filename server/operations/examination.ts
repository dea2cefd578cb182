export interface Findings {
  /** What the examination showed, and what it left unproven. */
  note?: string;
  /** What works today, and will stop. */
  warnings?: string[];
}

/** One of `lacre doctor`'s. It fails by throwing. */
export interface Examination {
  name: string;
  remedy: string;
  run(): Promise<Findings> | Promise<void>;
}
