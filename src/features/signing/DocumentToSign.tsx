import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { markedPages } from '@core/rules/marks';
import { participantOf } from '@core/rules/state';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { useFileState } from '@/api/use-document-files';
import { Hash } from '@/components/Hash';
import { ICON_SIZE } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { useKeepingWords } from '@/features/keeping/use-keeping-words';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { MARK_TEXTS } from '@/lang/marks';
import { SIGN_TEXTS } from '@/lang/sign';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { useOriginalsToCome } from './document-hashes';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  /** What a key will sign. An autograph has none. */
  hash?: { value: string | undefined; computing: boolean };
}

/** A card's row that opens the document, with what to know before signing or approving it. */
export function DocumentToSign({ envelope, document, hash }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const { pages, comments } = useTexts(ENVELOPE_TEXTS);
  const { yoursOn } = useTexts(MARK_TEXTS);
  const router = useRouter();
  const me = participantOf(envelope, useAccount());
  const opened = useAppSelector(state => document.id in state.readingPlaces);
  const marked = me ? markedPages(envelope.marks, me.id, document.id) : [];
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
      {marked.length > 0 && (
        <Text variant="label" style={styles.note}>
          {yoursOn(marked)}
        </Text>
      )}
      {Boolean(document.earlierSignatureCount) && (
        <Text variant="caption" tone="waiting" style={styles.note}>
          {t.earlierSignatures}
        </Text>
      )}
      {hash && (
        <View style={styles.note}>
          {hash.value ? (
            <Hash label="SHA-256" value={hash.value} />
          ) : (
            <Text variant="caption" tone="neutral">
              {hash.computing ? (
                <HashProgress envelope={envelope} document={document} />
              ) : (
                t.notHashed
              )}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** The hashes show together, once the envelope's last document has arrived. */
function HashProgress({ envelope, document }: Omit<Props, 'hash'>): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const { whereabouts } = useKeepingWords();
  const state = useFileState(document.id, 'original');
  return useOriginalsToCome(envelope) > 0 ? whereabouts(document, state) : t.hashing;
}

const styles = StyleSheet.create({
  note: {
    paddingLeft: space.lg + ICON_SIZE + space.md,
    paddingRight: space.sm,
    paddingBottom: space.md,
  },
});
