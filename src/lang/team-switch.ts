import type { Texts } from './texts';

export const TEAM_SWITCH_TEXTS = {
  title: { en: 'Whose envelopes?', es: '¿Qué sobres quieres ver?' },
  label: (shown: string) => ({ en: `Switch team: ${shown}`, es: `Cambiar de equipo: ${shown}` }),
  mine: { en: 'Mine', es: 'Míos' },
  mineMeans: {
    en: 'All that you send or are sent',
    es: 'Todo lo que envías o te envían',
  },
  allOfTeam: { en: 'All that the team has sent', es: 'Todo lo que envía el equipo' },
  ownInTeam: { en: 'Your envelopes in this team', es: 'Tus sobres en este equipo' },
  sendAs: { en: 'Send as', es: 'Enviar como' },
  ownName: { en: 'In your own name', es: 'A tu nombre' },
  teamsName: {
    en: 'The team keeps it, and its managers see it',
    es: 'Queda en el equipo y lo ven sus supervisores',
  },
} satisfies Texts;
