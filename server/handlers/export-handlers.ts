import type { EXPORT_CALLS } from '@core/api/export-calls';
import { exportArchive } from '@server/features/exports/export-archive';
import { exportIndex } from '@server/features/exports/export-index';
import { getOwnUsage, getTeamUsage } from '@server/features/usage/get-usage';
import type { Handlers } from '@server/http/handler';

export const EXPORT_HANDLERS: Handlers<keyof typeof EXPORT_CALLS> = {
  exportIndex,
  exportArchive,
  getTeamUsage,
  getOwnUsage,
};
