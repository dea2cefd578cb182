import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { useHandedFiles } from '@/features/files/handed-files';
import { VERIFY_TEXTS } from '@/lang/verify';
import { routes } from '@/routes';
import { CheckFileButton } from './CheckFileButton';
import { ReportScreen } from './ReportScreen';
import { useFileCheck } from './use-file-check';

export function VerifyScreen(): ReactNode {
  const t = useTexts(VERIFY_TEXTS);
  const online = useOnline();
  const check = useFileCheck();
  useHandedFiles(check.take);

  if (check.result) return <ReportScreen {...check.result} check={check} />;
  return (
    <Screen
      footer={
        <>
          <CheckFileButton check={check} label={t.chooseFile} help={t.fileHelp} />
          <Button
            variant="secondary"
            icon="qr-code-outline"
            label={t.scan}
            disabled={!online}
            onPress={() => router.push(routes.scan)}
          />
        </>
      }
    >
      <Hero icon="shield-half" tone="primary" title={t.title} subtitle={t.purpose} />
      <Section title={t.whatIsChecked} icon="checkmark-done-outline">
        <Card>
          <Row
            icon="key-outline"
            iconTone="primary"
            title={t.signatures}
            subtitle={t.signaturesHelp}
          />
          <Row icon="time-outline" iconTone="primary" title={t.records} subtitle={t.recordsHelp} />
          <Row
            icon="document-lock-outline"
            iconTone="primary"
            title={t.integrity}
            subtitle={t.integrityHelp}
          />
        </Card>
      </Section>
    </Screen>
  );
}
