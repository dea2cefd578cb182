import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import { Hash } from '@/components/Hash';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { SIGN_TEXTS } from '@/lang/sign';
import { routes } from '@/routes';
import { space } from '@/theme';

interface Props {
  document: EnvelopeDocument;
  hash: string | undefined;
  computing: boolean;
}

export function DocumentHash({ document, hash, computing }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const router = useRouter();
  return (
    <View style={styles.document}>
      <View style={styles.heading}>
        <Icon name="document-text-outline" size={20} tone="primary" />
        <Text style={styles.name}>{document.fileName}</Text>
        <View style={styles.action}>
          <TextButton
            label={t.read}
            accessibilityLabel={t.readDocument(document.fileName)}
            onPress={() => router.push(routes.document(document))}
          />
        </View>
      </View>
      {hash ? (
        <Hash label="SHA-256" value={hash} />
      ) : (
        <Text variant="caption" tone="neutral">
          {computing ? t.hashing : t.notHashed}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  document: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  // Its target is taller than the name, and should not push the hash away.
  action: { marginVertical: -space.sm },
});
