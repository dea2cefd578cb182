import { SIGN_IN_CODE_MINUTES } from '@core/limits';
import type { Locale } from '@core/locale';
import type { Letter } from '@server/platform/mail/render-letter';

export function codeLetter(code: string, locale: Locale): Letter {
  const words = {
    en: {
      subject: 'Your Lacre sign-in code',
      opening: 'Enter this code in Lacre to sign in:',
      notes: [
        `It works once and expires in ${SIGN_IN_CODE_MINUTES} minutes. Do not share it with anyone.`,
        'If you did not ask for it, you can ignore this e-mail.',
      ],
    },
    es: {
      subject: 'Tu código para entrar a Lacre',
      opening: 'Escribe este código en Lacre para iniciar sesión:',
      notes: [
        `Sirve una sola vez y vence en ${SIGN_IN_CODE_MINUTES} minutos. No lo compartas con nadie.`,
        'Si no lo pediste, puedes ignorar este correo.',
      ],
    },
  };
  return { ...words[locale], code };
}
