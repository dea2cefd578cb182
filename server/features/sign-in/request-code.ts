import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@core/limits';
import type { Handler } from '@server/http/handler';
import { renderLetter } from '@server/platform/mail/render-letter';
import { HOUR_MS, later, MINUTE_MS } from '@server/platform/time';
import { hashSecret } from '@server/store/accounts/tokens';
import { randomInt } from 'node:crypto';
import { codeLetter } from './code-letter';

const TRIES = 5;
const CODES_PER_EMAIL = { max: 10, windowMs: HOUR_MS };
const CODES_PER_NETWORK_ADDRESS = { max: 3000, windowMs: HOUR_MS };

export const requestCode: Handler<'requestCode'> = async ({ services, body, locale, request }) => {
  const { database, limiter, mailer, clock } = services;
  const { email } = body;
  await limiter.hit(`codes-from:${request.ip}`, CODES_PER_NETWORK_ADDRESS);
  await limiter.hit(`codes-to:${email}`, CODES_PER_EMAIL);

  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const fresh = {
    codeHash: hashSecret(`${email} ${code}`),
    triesLeft: TRIES,
    expiresAt: later(clock(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  await database
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict(conflict => conflict.column('email').doUpdateSet(fresh))
    .execute();
  // Not a job: that would store the code, and hide an outage from the person who waits for it.
  await mailer.send({ to: email, ...renderLetter(codeLetter(code, locale), locale) });
};
