import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useTexts } from '@/contexts/language';
import { usePreferences } from '@/contexts/preferences';
import { APPEARANCE_TEXTS, PROFILE_TEXTS } from '@/lang/profile';

const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function AppearanceRow(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const names = useTexts(APPEARANCE_TEXTS);
  const { appearance, choose } = usePreferences();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="moon-outline"
        title={t.appearance}
        subtitle={names[appearance]}
        chevron
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={t.appearance} onClose={() => setChoosing(false)}>
        <Card inner>
          {APPEARANCES.map(({ value, icon }) => (
            <Row
              key={value}
              icon={icon}
              title={names[value]}
              checked={value === appearance}
              onPress={() => {
                choose({ appearance: value });
                setChoosing(false);
              }}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
