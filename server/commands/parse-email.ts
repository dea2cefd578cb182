import { Email } from '@core/schemas/fields';
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';

export function parseEmail(typed: string): string {
  const email = v.safeParse(Email, typed);
  if (!email.success) throw new InvalidArgumentError('It must be an e-mail address.');
  return email.output;
}
