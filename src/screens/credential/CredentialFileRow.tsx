import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import type { CredentialFile } from './use-credential-file';

interface Props {
  title: string;
  icon: IconName;
  file: CredentialFile<unknown>;
}

export function CredentialFileRow({ title, icon, file }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  return (
    <>
      <Card>
        <Row
          chevron
          title={title}
          subtitle={file.name ?? t.chooseFile}
          subtitleTone={file.content ? 'neutral' : 'primary'}
          icon={file.content ? 'checkmark-circle' : icon}
          iconTone={file.content ? 'good' : 'primary'}
          onPress={file.pick}
        />
      </Card>
      <ErrorNotice error={file.error} />
    </>
  );
}
