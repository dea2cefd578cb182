import type { ACCOUNT_CALLS } from '@core/api/account-calls';
import { inviteAgain } from '@server/features/accounts/invite-again';
import { signOutEverywhere } from '@server/features/accounts/sign-out-everywhere';
import { updateMe } from '@server/features/accounts/update-me';
import { getInvitation } from '@server/features/sign-in/get-invitation';
import { requestCode, requestInvitationCode } from '@server/features/sign-in/request-code';
import { endSession, signOut } from '@server/features/sign-in/sign-out';
import { verifyCode } from '@server/features/sign-in/verify-code';
import type { Handlers } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { presentUser } from '@server/store/accounts/present-user';

export const ACCOUNT_HANDLERS: Handlers<keyof typeof ACCOUNT_CALLS> = {
  async checkHealth({ services }) {
    await services.database.selectFrom('users').select('id').limit(1).execute();
    return { status: 'ok' };
  },
  async getCapabilities({ services }) {
    const { browserSigning, operatorName, privacyUrl } = services.settings;
    return { browserSigning, operatorName, privacyUrl };
  },
  requestCode,
  verifyCode,
  getInvitation,
  requestInvitationCode,
  signOut,
  endSession,
  signOutEverywhere: inTransaction(call => signOutEverywhere(call)),
  getMe: async ({ caller }) => presentUser(caller),
  updateMe,
  inviteAgain,
};
