import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { usePreferences } from '@/contexts/preferences';
import { PROFILE_TEXTS } from '@/lang/profile';

const LANGUAGES = [
  { value: 'es', label: 'ES', accessibilityLabel: 'Español' },
  { value: 'en', label: 'EN', accessibilityLabel: 'English' },
] as const;

export function LanguageRow(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const { locale, unsavedLocale, choose } = usePreferences();
  const mailDiffers = useAccount().locale !== locale && !unsavedLocale;
  return (
    <Row
      icon="globe-outline"
      title={t.language}
      subtitle={mailDiffers ? t.mailInOtherLanguage : null}
      trailing={
        <Segmented
          label={t.language}
          options={LANGUAGES}
          value={locale}
          onChange={chosen => choose({ locale: chosen, unsavedLocale: chosen })}
        />
      }
    />
  );
}
