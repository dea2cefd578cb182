import type { LOGO_CALLS } from '@core/api/logo-calls';
import { removeLogo, uploadLogo } from '@server/features/logos/change-logo';
import { downloadLogo } from '@server/features/logos/download-logo';
import type { Handlers } from '@server/http/handler';

export const LOGO_HANDLERS: Handlers<keyof typeof LOGO_CALLS> = {
  uploadLogo,
  removeLogo,
  downloadLogo,
};
