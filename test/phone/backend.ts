import { clientOf } from '../support/client';
import * as envelopes from '../support/envelopes';
import { autographPng } from '../support/pdfs';
import * as people from '../support/people';
import { startTestSandbox, type TestSandbox } from '../support/sandbox';
import { scannedPdf } from '../support/viewer-pdfs';

/** The sandbox with its helpers, as one value: code on the simulated phone cannot import them. */
export const backendOf = (sandbox: TestSandbox) => ({
  sandbox,
  autographPng,
  scannedPdf,
  clientOf,
  ...envelopes,
  ...people,
});

export const startBackend = async () => backendOf(await startTestSandbox());

export type Backend = ReturnType<typeof backendOf>;
