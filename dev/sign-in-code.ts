import { SIGN_IN_CODE_DIGITS } from '@core/limits';

const CODE = new RegExp(`(?<!\\S)\\d{${SIGN_IN_CODE_DIGITS}}(?![\\w-])`);

export function signInCodeIn(mail: { text: string }): string | undefined {
  return CODE.exec(mail.text)?.[0];
}
