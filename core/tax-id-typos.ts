import validateRfc from 'validate-rfc';

const LOOKALIKES = { letter: 'OILSBZG', digit: '0115826' };
const ALLOWED = { letter: /[A-ZÑ&]/, digit: /\d/, either: /[A-Z0-9]/ };
const DATE_LENGTH = 6;
const SUFFIX_LENGTH = 3;

export interface WrongCharacter {
  /** From 1, without separators. */
  position: number;
  found: string;
  wanted: keyof typeof ALLOWED;
  /** What it is easily mistaken for, such as 0 for O. */
  lookalike?: string;
}

function wantedAt(index: number, length: number): WrongCharacter['wanted'] {
  if (index >= length - SUFFIX_LENGTH) return 'either';
  return index >= length - SUFFIX_LENGTH - DATE_LENGTH ? 'digit' : 'letter';
}

function lookalikeOf(found: string, wanted: WrongCharacter['wanted']): string | undefined {
  if (wanted === 'either') return undefined;
  return LOOKALIKES[wanted][LOOKALIKES[wanted === 'digit' ? 'letter' : 'digit'].indexOf(found)];
}

/** The first character that keeps a normalized text from being a tax ID, if its length does not. */
export function wrongCharacterIn(taxId: string): WrongCharacter | undefined {
  const characters = [...taxId];
  if (characters.length !== 12 && characters.length !== 13) return undefined;
  const wrong = characters
    .map((found, index) => {
      const wanted = wantedAt(index, characters.length);
      return { position: index + 1, found, wanted, lookalike: lookalikeOf(found, wanted) };
    })
    .find(({ found, wanted }) => !ALLOWED[wanted].test(found));
  // The fourth tells a person from a company, so a dropped or doubled character shows up there.
  const isMiscounted =
    wrong?.position === 4 && !wrong.lookalike && ALLOWED.either.test(wrong.found);
  return isMiscounted ? undefined : wrong;
}

/** Only ever a warning: SAT has issued tax IDs whose last character does not fit the rest. */
export function hasWrongCheckDigit(taxId: string): boolean {
  return validateRfc(taxId).errors?.includes('INVALID_VERIFICATION_DIGIT') ?? false;
}
