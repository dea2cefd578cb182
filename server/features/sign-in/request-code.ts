import type { Handler } from '@server/http/handler';
import { mailCode } from './mail-code';

export const requestCode: Handler<'requestCode'> = ({ services, body, locale, request }) =>
  mailCode(services, { email: body.email, ip: request.ip }, locale);
