import { ERROR_MESSAGES } from '@core/messages/errors';
import { isPastDeadline } from '@core/rules/schedule';
import { localeOf } from '@server/store/accounts/locale-of';
import { lockEnvelope } from '@server/store/envelopes/access';
import { saveAsVoided } from '../envelopes/void-envelope';
import type { Job } from '@server/platform/jobs/job';

export const enforceDeadline: Job<{ envelopeId: string }> = {
  kind: 'enforce-deadline',
  run: (services, { envelopeId }) =>
    lockEnvelope({ services }, envelopeId, async change => {
      const { transaction, envelope, now } = change;
      if (envelope.status !== 'in_progress' || !isPastDeadline(envelope, new Date(now))) return;
      const locale = await localeOf(transaction, [envelope.ownerEmail]);
      await saveAsVoided(change, 'deadline', ERROR_MESSAGES.deadline_passed[locale]);
    }),
};
