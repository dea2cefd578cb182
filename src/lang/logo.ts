import type { Texts } from './texts';

export const LOGO_TEXTS = {
  title: { en: 'Logo', es: 'Logotipo' },
  hint: { en: 'A PNG or a JPEG', es: 'Un PNG o un JPEG' },
  whereShown: {
    en: 'It appears in mail, invitations and evidence. Envelopes that were already sent keep the one that they had.',
    es: 'Aparece en los correos, las invitaciones y la evidencia. Los sobres ya enviados conservan el que tenían.',
  },
  choose: { en: 'Choose a picture', es: 'Elegir una imagen' },
  replace: { en: 'Choose another', es: 'Elegir otra imagen' },
  remove: { en: 'Remove the logo', es: 'Quitar el logotipo' },
} satisfies Texts;
