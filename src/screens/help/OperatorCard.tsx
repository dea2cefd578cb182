import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { useOperator } from '@/features/account/use-operator';
import { ABOUT_TEXTS } from '@/lang/about';

export function OperatorCard(): ReactNode {
  const t = useTexts(ABOUT_TEXTS);
  const { name, openPrivacyNotice } = useOperator();
  if (!name && !openPrivacyNotice) return null;
  return (
    <Card>
      {name !== null && <Row icon="business-outline" title={name} subtitle={t.operatorRole} />}
      {openPrivacyNotice && (
        <Row
          icon="document-lock-outline"
          title={t.privacyNotice}
          status={<Icon name="open-outline" size={18} tone="neutral" />}
          onPress={openPrivacyNotice}
        />
      )}
    </Card>
  );
}
