import type { Envelope } from '@core/schemas/envelope';
import { HOUR_MS } from '@server/platform/time';
import { sign } from './envelopes';
import type { Person } from './people';
import type { TestSandbox } from './sandbox';

/** Completes an envelope whose sealing then finds the time-stamp authority down, until mended. */
export async function signAndHoldUpSealing(sandbox: TestSandbox, last: Person, envelope: Envelope) {
  // Sealing waits for whoever has claimed its document.
  await sandbox.server.services.purchases.claim(envelope.documents[0].id, async () => {
    await sign(last, envelope);
    sandbox.authorities.setFault('timestamp', { down: true });
  });
  return async function mend() {
    sandbox.authorities.setFault('timestamp', {});
    await sandbox.advance(HOUR_MS);
  };
}
