import { LacreError } from '@core/errors';

/** For what viewers may read in more than one way, so that no sealing is sure to keep its look. */
export function ambiguous(reason: string): LacreError {
  return new LacreError('pdf_would_change', { cause: new Error(reason) });
}

export function damaged(reason: string): LacreError {
  return new LacreError('pdf_damaged', { cause: new Error(reason) });
}

/** Reads what no page depends on: undefined where that is malformed. */
export function unlessAmbiguous<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof LacreError && error.problem === 'pdf_would_change') return undefined;
    throw error;
  }
}
