import { describeError } from '../describe-error';
import type { Services } from '../services';
import { anchorWarnings, sealWarnings } from './expiry';

const MINUTE_MS = 60 * 1000;

type Watched = Pick<Services, 'seals' | 'clock' | 'log'>;

async function findWarnings({ seals, clock }: Watched): Promise<string[]> {
  const { ocsp, timestamps, records } = await seals.trust();
  const warnings = [ocsp, timestamps, records].flatMap(each => anchorWarnings(each, clock()));
  await seals.key().then(
    ({ certificate }) => warnings.push(...sealWarnings(certificate, clock())),
    (error: unknown) => warnings.push(`Nothing can be sealed: ${describeError(error)}`),
  );
  await seals
    .updateTrustFolder()
    .catch(() => warnings.push('The trust folder is out of date, and could not be written to'));
  return warnings;
}

/**
 * Takes up new and revoked seals each minute, and logs each warning once a day, until the returned
 * function is called. It is not a job, as every server has a trust folder of its own.
 */
export function startCertificateWatch(services: Watched): () => Promise<void> {
  const { clock, log } = services;
  const loggedOn = new Map<string, string>();

  async function check(): Promise<void> {
    const today = clock().toISOString().slice(0, 10);
    const warnings = await findWarnings(services).catch((error: unknown) => [
      `Could not check the certificates: ${describeError(error)}`,
    ]);
    for (const warning of warnings) {
      if (loggedOn.get(warning) !== today) log.warn(warning);
      loggedOn.set(warning, today);
    }
  }

  let checking = check();
  const timer = setInterval(() => (checking = checking.then(check)), MINUTE_MS);
  return () => {
    clearInterval(timer);
    return checking;
  };
}
