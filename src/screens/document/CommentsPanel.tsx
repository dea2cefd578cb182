import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { may } from '@core/rules/permissions';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { useComments } from '@/api/comments';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { COMMENT_TEXTS } from '@/lang/comments';
import { FLOATING_SHADOW, radius, space } from '@/theme';
import { ClosedComments } from './ClosedComments';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  page: number;
  isSidePanel: boolean;
  onGoTo: (page: number) => void;
  onClose: () => void;
}

// A height that followed each page's comments would shift the pages as they are scrolled.
const SHORT = 300;
const TALL = 440;

/** Unlike a sheet it leaves the pages free, so that people can read while they write. */
export function CommentsPanel(props: Props): ReactNode {
  const { envelope, document, page, isSidePanel, onGoTo, onClose } = props;
  const t = useTexts(COMMENT_TEXTS);
  const styles = useStyles();
  const comments = useComments(document.id);
  const mayComment = may('comment', envelope, useAccount());
  const [showsAll, setShowsAll] = useState(false);
  const height = useWindowDimensions().fontScale * (showsAll ? TALL : SHORT);
  const dragDown = Gesture.Pan()
    .enabled(!isSidePanel)
    .activeOffsetY(space.xl)
    .runOnJS(true)
    .onEnd(() => onClose());

  return (
    <SafeAreaView
      edges={['bottom']}
      style={[styles.panel, isSidePanel ? styles.beside : [styles.below, { height }]]}
    >
      <GestureDetector gesture={dragDown}>
        <View collapsable={false}>
          {!isSidePanel && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
              {showsAll ? t.allTitle : t.onPage(page)}
            </Text>
            <TextButton
              label={showsAll ? t.thisPage : t.all(comments.data?.length ?? document.commentCount)}
              onPress={() => setShowsAll(!showsAll)}
            />
          </View>
        </View>
      </GestureDetector>
      <CommentList
        document={document}
        query={comments}
        page={showsAll ? null : page}
        mayDelete={mayComment}
        onGoTo={onGoTo}
      />
      <View style={styles.footer}>
        {mayComment ? (
          <CommentComposer document={document} page={page} onGoTo={onGoTo} />
        ) : (
          <ClosedComments documentId={document.id} status={envelope.status} />
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(colors => ({
  panel: { paddingTop: space.sm, backgroundColor: colors.card },
  below: {
    maxHeight: '72%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  beside: {
    width: 360,
    marginTop: space.xs,
    marginRight: space.lg,
    marginBottom: space.lg,
    borderRadius: radius.card,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1, paddingLeft: space.xs },
  footer: { padding: space.lg, paddingTop: space.md },
}));
