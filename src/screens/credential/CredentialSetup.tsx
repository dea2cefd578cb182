import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalCredential } from '@core/credential/local-credential';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { UnlockForm } from '@/features/credential/UnlockForm';
import { keepCredential } from '@/features/credential/use-credential';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { space } from '@/theme';
import { CertificateDetails } from './CertificateDetails';
import { CredentialFileRow } from './CredentialFileRow';
import { CustodyNote } from './CustodyNote';
import { useCredentialFile } from './use-credential-file';

interface Props {
  /** It stays until the new one is saved. */
  current: LocalCredential | null;
  onSaved: () => void;
  onLeave: () => void;
}

export function CredentialSetup({ current, onSaved, onLeave }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const certificate = useCredentialFile((crypto, bytes) => crypto.readCertificateFile(bytes));
  const key = useCredentialFile((crypto, bytes) => crypto.readKeyFile(bytes));
  const chosen = certificate.content && key.content && { ...certificate.content, ...key.content };
  const save = useMutation({
    mutationFn: keepCredential,
    gcTime: 0,
    onSuccess() {
      haptics.success();
      onSaved();
    },
  });

  return (
    <Screen
      onLeave={onLeave}
      footer={
        <>
          {save.isError && <Notice tone="bad" message={t.notSaved} />}
          <UnlockForm
            credential={chosen ?? null}
            label={t.save}
            icon="lock-closed"
            busy={save.isPending}
            disabledReason={chosen ? null : t.chooseBoth}
            onUnlocked={(_, credential) => save.mutate(credential)}
          />
        </>
      }
    >
      <Hero
        icon="key"
        tone="primary"
        title={current ? t.addAnother : t.add}
        subtitle={current ? t.replaces(current.facts.holderName) : t.whichFiles}
      />
      <View style={styles.files}>
        <CredentialFileRow title={t.certificate} icon="ribbon-outline" file={certificate} />
        <CredentialFileRow title={t.key} icon="key-outline" file={key} />
      </View>
      {certificate.content && <CertificateDetails facts={certificate.content.facts} />}
      <CustodyNote />
    </Screen>
  );
}

const styles = StyleSheet.create({ files: { gap: space.sm } });
