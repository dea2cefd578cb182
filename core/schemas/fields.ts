import * as v from 'valibot';
import { readMailbox } from '../email';
import { MAX_NAME_LENGTH, MAX_REASON_LENGTH, SIGN_IN_CODE_DIGITS } from '../limits';
import { says, saysTooLong, saysWhyNoTaxId } from '../messages/fields';
import { isTaxId, normalizeTaxId, withoutSeparators } from '../tax-id';
import { toLine, toParagraphs } from '../text';

type TextSchema = v.GenericSchema<string, string>;

function requiredText(tidy: (typed: string) => string, maxLength: number): TextSchema {
  return v.pipe(
    v.string(),
    v.transform(tidy),
    v.nonEmpty(says('required')),
    v.maxCodePoints(maxLength, saysTooLong),
  );
}

export function line(maxLength: number): TextSchema {
  return requiredText(toLine, maxLength);
}

export function paragraphs(maxLength: number): TextSchema {
  return requiredText(toParagraphs, maxLength);
}

/** A field that may be left empty: blank text and null both give null. */
export function orBlank(schema: TextSchema): v.GenericSchema<string | null, string | null> {
  return v.pipe(
    v.nullable(v.string()),
    v.transform(typed => (typed?.trim() ? typed : null)),
    v.nullable(schema),
  );
}

export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const Sha256 = v.pipe(v.string(), v.regex(/^[0-9a-fA-F]{64}$/), v.toLowerCase());

export const Time = v.pipe(
  v.string(),
  v.isoTimestamp(says('time')),
  v.check(isOnTheCalendar, says('time')),
  v.transform(time => new Date(time).toISOString()),
);

// Date reads 31 February as a day in March.
function isOnTheCalendar(time: string): boolean {
  const day = time.slice(0, 10);
  return !Number.isNaN(Date.parse(time)) && new Date(day).toISOString().startsWith(day);
}

export function base64Of(maxBytes: number): TextSchema {
  return v.pipe(
    v.string(),
    // The base64 and openssl commands wrap their output in lines.
    v.transform(text => text.replace(/\s/g, '')),
    v.nonEmpty(says('required')),
    v.maxLength(Math.ceil(maxBytes / 3) * 4, saysTooLong),
    v.base64(),
  );
}

export const Name = line(MAX_NAME_LENGTH);
export const Reason = paragraphs(MAX_REASON_LENGTH);

export const Email = v.pipe(
  v.string(),
  v.transform(typed => readMailbox(typed).address),
  v.maxLength(254, says('email')),
  v.rfcEmail(says('email')),
  v.regex(/@.+\.[a-z0-9-]{2,}$/, says('email')),
);

export const TaxId = v.pipe(
  v.string(),
  v.transform(normalizeTaxId),
  v.check(isTaxId, saysWhyNoTaxId),
);

export const TypedCode = v.pipe(v.string(), v.maxLength(64), v.transform(withoutSeparators));

export const SignInCode = v.pipe(
  TypedCode,
  v.digits(says('code')),
  v.length(SIGN_IN_CODE_DIGITS, says('code')),
);
