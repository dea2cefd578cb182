import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { withoutPdfExtension } from '@/device/file-name';
import { COMMON_TEXTS } from '@/lang/common';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { space } from '@/theme';
import type { Copy } from './DocumentPages';

interface Props {
  documents: EnvelopeDocument[];
  document: EnvelopeDocument;
  copy: Copy;
  onBack: () => void;
  /** Round buttons. */
  children: ReactNode;
}

export function ReaderHeader({ documents, document, copy, onBack, children }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const { fileName } = document;
  const { back } = useTexts(COMMON_TEXTS);
  return (
    <View style={styles.header}>
      <RoundButton icon="chevron-back" label={back} onPress={onBack} />
      <View style={styles.words}>
        <Text role="heading" variant="strong" center numberOfLines={1} ellipsizeMode="middle">
          {copy === 'signed' ? t.signedCopy(withoutPdfExtension(fileName)) : fileName}
        </Text>
        <Text variant="caption" tone="neutral" center numberOfLines={1}>
          {t.documentPosition(documents.indexOf(document) + 1, documents.length)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
});
