import type { Handler } from '@server/http/handler';
import { findInvitation } from '@server/store/envelopes/invitations';
import { mailCode } from './mail-code';

export const requestCode: Handler<'requestCode'> = ({ services, body, locale, request }) =>
  mailCode(services, { email: body.email, ip: request.ip }, locale);

export const requestInvitationCode: Handler<'requestInvitationCode'> = async call => {
  const { services, params, locale, request } = call;
  const { participant } = await findInvitation(services.database, params.token);
  await mailCode(services, { email: participant.email, ip: request.ip }, locale);
};
