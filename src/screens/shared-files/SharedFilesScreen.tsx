import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Hero } from '@/components/Hero';
import { QueryScreen } from '@/components/QueryScreen';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useGoBack } from '@/components/use-go-back';
import { useFormat, useTexts } from '@/contexts/language';
import { discardFile } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { openWithFiles } from '@/features/files/handed-files';
import { sharedFiles } from '@/features/files/shared-files';
import { FILE_TEXTS } from '@/lang/files';

/** Nothing leaves the phone until the person has chosen. */
export function SharedFilesScreen({ arrival }: { arrival: number }): ReactNode {
  const query = useQuery({
    queryKey: ['shared-files', arrival],
    queryFn: () => sharedFiles(arrival),
    networkMode: 'always',
  });
  return <QueryScreen query={query}>{files => <Choice files={files} />}</QueryScreen>;
}

function Choice({ files }: { files: LocalFile[] }): ReactNode {
  const t = useTexts(FILE_TEXTS);
  const format = useFormat();
  const goBack = useGoBack();

  if (files.length === 0) {
    return (
      <Screen leading="close">
        <EmptyState icon="close-circle" tone="bad" title={t.unread} message={t.unreadHelp} />
      </Screen>
    );
  }
  return (
    <Screen
      leading="close"
      onLeave={() => {
        files.forEach(discardFile);
        goBack();
      }}
      footer={
        <>
          <Button
            icon="paper-plane"
            label={t.sendForSignature}
            onPress={() => openWithFiles('newDraft', files, 'replace')}
          />
          <Button
            variant="secondary"
            icon="shield-checkmark-outline"
            label={t.verify}
            disabledReason={files.length > 1 ? t.oneAtATime : null}
            onPress={() => openWithFiles('verify', files, 'replace')}
          />
        </>
      }
    >
      <Hero icon="document-attach" tone="primary" title={t.whatToDo(files.length)} />
      <Card>
        {files.map(({ uri, name, size }) => (
          <Row
            key={uri}
            icon="document-text-outline"
            iconTone="primary"
            title={name}
            subtitle={format.size(size)}
          />
        ))}
      </Card>
    </Screen>
  );
}
