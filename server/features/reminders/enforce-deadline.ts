import { ERROR_MESSAGES } from '@core/messages/errors';
import { isPastDeadline } from '@core/rules/schedule';
import { changeEnvelopeAsService } from '@server/consequences/change-envelope';
import type { Job } from '@server/platform/jobs/job';
import { localeOf } from '@server/store/accounts/locale-of';
import { saveAsVoided } from '@server/store/envelopes/save-envelope';

export const enforceDeadline: Job<'enforce-deadline'> = {
  kind: 'enforce-deadline',
  run: (services, { envelopeId }) =>
    changeEnvelopeAsService(services, envelopeId, async locked => {
      const { transaction, envelope, now } = locked;
      if (envelope.status !== 'in_progress' || !isPastDeadline(envelope, new Date(now))) return [];
      const locale = await localeOf(transaction, [envelope.ownerEmail]);
      const reason = ERROR_MESSAGES.deadline_passed[locale];
      await saveAsVoided(locked, 'deadline', reason);
      return [{ type: 'voided', details: { reason } }];
    }),
};
