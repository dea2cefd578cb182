import { displayEmail } from '@core/email';
import type { Handler } from '@server/http/handler';
import { findInvitation } from '@server/store/envelopes/invitations';
import { masked } from '@server/store/envelopes/people';
import { logoUrlOf } from '@server/store/teams/logo-url';

export const getInvitation: Handler<'getInvitation'> = async ({ services, params }) => {
  const { envelope, participant } = await findInvitation(services.database, params.token);
  const { role, email } = participant;
  // The domain stays, to tell its owner which of their mailboxes to open.
  const maskedEmail = displayEmail(email).replace(/^[^@]*/, masked);
  return {
    participantId: participant.id,
    senderName: envelope.ownerName,
    senderEmail: envelope.ownerEmail,
    teamName: envelope.teamName,
    teamLogoUrl: logoUrlOf(envelope.logoId, services.settings),
    title: envelope.title,
    role,
    method: participant.method,
    maskedEmail,
    documentCount: envelope.documents.length,
    deadlineAt: envelope.deadlineAt,
    status: envelope.status,
    awaited: envelope.status === 'in_progress' && role !== 'observer' && !participant.actedAt,
  };
};
