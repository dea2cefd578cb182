import type { Webhook } from '@core/schemas/integration';
import type { WebhookRow } from '@server/schema/account-rows';

/** A user name with no password is a secret itself, as some receivers put their key there. */
function withoutSecret(address: string): string {
  const url = new URL(address);
  if (url.password) url.password = '***';
  else if (url.username) url.username = '***';
  return url.href;
}

export function presentWebhook(row: WebhookRow): Webhook {
  return {
    id: row.id,
    teamId: row.teamId,
    creatorId: row.userId,
    url: withoutSecret(row.url),
    createdAt: row.createdAt,
    lastAttemptAt: row.lastAttemptAt,
    lastAttemptDelivered: row.lastAttemptAt ? Boolean(row.lastAttemptDelivered) : null,
    lastAttemptFailure: row.lastAttemptFailure,
    lastAttemptStatus: row.lastAttemptStatus,
  };
}
