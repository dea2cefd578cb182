import * as v from 'valibot';

const RecipientRefusal = v.object({ command: v.literal('RCPT TO'), response: v.string() });

/**
 * RFC 3463's statuses for a destination's address and mailbox. Exchange Online answers 5.4.1 for
 * an address that is not in its directory.
 */
const RECIPIENT_STATUS = /^5\.(1\.([1-46]|10)|2\.[0-2]|4\.1)$/;
/** RFC 5321's replies about a mailbox, which servers without statuses also use for policy. */
const MAILBOX_REPLY = /^55[013]/;
/** "Too many" is about the earlier mails of a shared connection. */
const ABOUT_POLICY =
  /relay|auth|sender|denied|block|listed|spam|policy|limit|quota|too many|5\.7\.\d/i;

/**
 * Many relays keep every refusal until the recipient is named, also those about this server's
 * login, address or sender. Those are the operator's to mend, and the mail must wait for that.
 */
export function blamesRecipient(error: unknown): boolean {
  if (!v.is(RecipientRefusal, error)) return false;
  const reply = error.response.replace(/\S+@\S+/g, '');
  const status = /^\d{3}[ -]#?(\d\.\d+\.\d+)/.exec(reply)?.[1];
  if (status) return RECIPIENT_STATUS.test(status);
  return MAILBOX_REPLY.test(reply) && !ABOUT_POLICY.test(reply);
}
