import { pathOf } from '@core/api/call';
import type { Settings } from '@server/platform/settings/settings';

export function logoUrlOf(id: string | null, settings: Pick<Settings, 'publicUrl'>): string | null {
  return id && `${settings.publicUrl}${pathOf('downloadLogo', { id })}`;
}
