import { MAX_PACKAGE_BYTES } from '@core/limits';
import type { Handler } from '@server/http/handler';
import { receiveUpload } from '@server/http/receive-upload';
import { HOUR_MS } from '@server/platform/time';

const CHECKS_PER_NETWORK_ADDRESS = { max: 1000, windowMs: HOUR_MS };

export const verifyFile: Handler<'verifyFile'> = call => {
  const { limiter, pdfWork } = call.services;
  return receiveUpload(call, {
    maxBytes: MAX_PACKAGE_BYTES,
    whenLarger: 'too_large',
    admit: () => limiter.hit(`checks-from:${call.request.ip}`, CHECKS_PER_NETWORK_ADDRESS),
    use: file => pdfWork.verify(file),
  });
};
