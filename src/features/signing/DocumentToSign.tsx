import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import { Hash } from '@/components/Hash';
import { ICON_SIZE } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { SIGN_TEXTS } from '@/lang/sign';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';

interface Props {
  document: EnvelopeDocument;
  hash: string | undefined;
  computing: boolean;
}

/** A card's row that opens the document, with the hash that will be signed. */
export function DocumentToSign({ document, hash, computing }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const { pages, comments } = useTexts(ENVELOPE_TEXTS);
  const router = useRouter();
  const opened = useAppSelector(state => document.id in state.readingPlaces);
  return (
    <View>
      <Row
        chevron
        icon={opened ? 'checkmark-circle' : 'document-text-outline'}
        iconTone={opened ? 'good' : 'primary'}
        title={document.fileName}
        subtitle={joinWithDots(
          pages(document.pageCount),
          document.commentCount > 0 && comments(document.commentCount),
          opened ? t.opened : t.notOpened,
        )}
        onPress={() => router.push(routes.document(document))}
      />
      <View style={styles.hash}>
        {hash ? (
          <Hash label="SHA-256" value={hash} />
        ) : (
          <Text variant="caption" tone="neutral">
            {computing ? t.hashing : t.notHashed}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hash: {
    paddingLeft: space.lg + ICON_SIZE + space.md,
    paddingRight: space.sm,
    paddingBottom: space.md,
  },
});
