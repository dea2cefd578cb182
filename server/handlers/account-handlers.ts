import type { ACCOUNT_CALLS } from '@core/api/account-calls';
import { ACCOUNT_EXPORT_NAME } from '@core/messages/account';
import { closeAccount } from '@server/features/accounts/close-account';
import { closingEffectsOf } from '@server/features/accounts/closing-effects';
import { zipAccount } from '@server/features/accounts/export-account';
import { inviteAgain } from '@server/features/accounts/invite-again';
import { signOutEverywhere } from '@server/features/accounts/sign-out-everywhere';
import { updateMe } from '@server/features/accounts/update-me';
import { startExport } from '@server/features/exports/start-export';
import { getInvitation } from '@server/features/sign-in/get-invitation';
import { requestCode, requestInvitationCode } from '@server/features/sign-in/request-code';
import { endSession, signOut } from '@server/features/sign-in/sign-out';
import { verifyCode } from '@server/features/sign-in/verify-code';
import { attachmentHeader } from '@server/http/file-names';
import type { Handlers } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { sendLent } from '@server/http/send-lent';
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
  async exportAccount(call) {
    const { pages } = await startExport({ ...call, query: {} });
    const name = ACCOUNT_EXPORT_NAME[call.locale];
    call.reply.header('content-disposition', attachmentHeader(name, '.zip'));
    return sendLent(call.reply, await zipAccount(call, pages));
  },
  getClosingEffects: ({ services, caller }) => closingEffectsOf(services.database, caller),
  closeAccount: inTransaction(call => closeAccount(call)),
  inviteAgain,
};
