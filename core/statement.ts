// The statement that people sign today. The verifier takes its own from the format of each file.
export { buildStatement, type Instrument, type StatementEnvelope } from './format-1/statement';
