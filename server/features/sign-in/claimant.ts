import { networkOf } from '@server/platform/network';
import { hashSecret } from '@server/store/accounts/tokens';

/** Someone who says that a mailbox is theirs. Their network is all that tells two apart. */
export interface Claimant {
  email: string;
  ip: string;
}

export function idOfClaimant({ email, ip }: Claimant): string {
  return hashSecret(`${email} ${networkOf(ip)}`);
}

export function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`);
}
