import { MAX_PACKAGE_BYTES } from '@core/limits';
import type { Handler } from '@server/http/handler';
import { receiveUpload } from '@server/http/receive-upload';
import { networkOf, SITE_PREFIX } from '@server/platform/network';
import { HOUR_MS } from '@server/platform/time';

const CHECKS_PER_NETWORK = { max: 1000, windowMs: HOUR_MS };

export const verifyFile: Handler<'verifyFile'> = call => {
  const { limiter, pdfWork } = call.services;
  const { ip } = call.request;
  const party = networkOf(ip, SITE_PREFIX);
  return receiveUpload(call, {
    maxBytes: MAX_PACKAGE_BYTES,
    whenLarger: 'too_large',
    party,
    filesAtOnce: 1,
    async admit({ filename }) {
      await limiter.hit(`checks-from:${networkOf(ip)}`, CHECKS_PER_NETWORK);
      return filename;
    },
    use: (file, fileName) => pdfWork.verify({ ...file, fileName }, party),
  });
};
