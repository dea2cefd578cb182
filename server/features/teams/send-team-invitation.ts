import type { Locale } from '@core/locale';
import { TEAM_ROLE_NAMES, TEAM_ROLE_RIGHTS } from '@core/messages/team';
import type { TeamInvitation } from '@core/schemas/team';
import type { Job } from '@server/platform/jobs/job';
import { renderLetter, type Letter } from '@server/platform/mail/render-letter';
import { HOUR_MS } from '@server/platform/time';
import { localeOf } from '@server/store/accounts/locale-of';
import { pendingInvitations } from './pending-invitations';

function invitationLetter(invitation: TeamInvitation, url: string, locale: Locale): Letter {
  const { teamName, inviterName, inviterEmail, role } = invitation;
  const offer = `${TEAM_ROLE_NAMES[role][locale]}. ${TEAM_ROLE_RIGHTS[role][locale]}.`;
  const letters: Record<Locale, Letter> = {
    en: {
      subject: `${inviterName} invites you to the team “${teamName}”`,
      opening: `${inviterName} (${inviterEmail}) invites you to the team “${teamName}” in Lacre.`,
      action: { label: 'See the invitation', url },
      notes: [
        `Your role: ${offer}`,
        'You join only if you accept. If you were not expecting this, you can ignore it.',
      ],
    },
    es: {
      subject: `${inviterName} te invita al equipo “${teamName}”`,
      opening: `${inviterName} (${inviterEmail}) te invita al equipo “${teamName}” en Lacre.`,
      action: { label: 'Ver la invitación', url },
      notes: [
        `Tu rol: ${offer}`,
        'Solo te unes si aceptas. Si no esperabas este correo, puedes ignorarlo.',
      ],
    },
  };
  return letters[locale];
}

export const sendTeamInvitation: Job<'send-team-invitation'> = {
  kind: 'send-team-invitation',
  concurrency: 2,
  // About two days of tries.
  maxAttempts: 60,
  maxBackoffMs: HOUR_MS,

  async run({ database, mailer, settings }, { memberId }) {
    const [invitation] = await pendingInvitations(database, 'members.id', memberId);
    const invited = database.selectFrom('members').select('email').where('id', '=', memberId);
    const to = (await invited.executeTakeFirst())?.email;
    // It has been answered or withdrawn meanwhile.
    if (!invitation || !to) return;
    const locale = await localeOf(database, [to, invitation.inviterEmail]);
    const url = `${settings.publicUrl}/team/${invitation.teamId}`;
    await mailer.send({ to, ...renderLetter(invitationLetter(invitation, url, locale), locale) });
  },
};
