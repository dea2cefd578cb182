// The statement that people sign today. The verifier takes its own from the format of each file.
export type { Instrument } from './format-1/statement';
export { buildStatement, type StatementEnvelope } from './format-2/statement';
