import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { useComments } from '@/api/comments';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useWordRoom } from '@/components/use-word-room';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { Tool } from '@/features/viewer/Tool';
import { COMMENT_TEXTS } from '@/lang/comments';
import { FLOATING_SHADOW, radius, space } from '@/theme';
import { ClosedComments } from './ClosedComments';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import type { CommentsPlace } from './comments-place';
import type { CommentsPanelState } from './use-comments-panel';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  page: number;
  panel: CommentsPanelState;
  place: CommentsPlace;
  onGoTo: (page: number) => void;
}

/** Unlike a sheet it leaves the pages free, so that people can read while they write. */
export function CommentsPanel(props: Props): ReactNode {
  const { envelope, document, page, panel, onGoTo } = props;
  const { side, ...size } = props.place;
  const { isExpanded, canResize, isCramped } = panel;
  const t = useTexts(COMMENT_TEXTS);
  const styles = useStyles();
  const titleRoom = useWordRoom('label');
  const comments = useComments(document.id);
  const mayComment = envelope.myPermissions.includes('comment');
  const [showsAll, setShowsAll] = useState(false);

  const shrink = (): void =>
    isExpanded && canResize ? panel.setExpanded(false) : panel.setOpen(false);
  const drag = Gesture.Pan()
    .enabled(side !== 'beside')
    .activeOffsetY([-space.xl, space.xl])
    .runOnJS(true)
    .onEnd(({ translationY }) => (translationY < 0 ? panel.setExpanded(true) : shrink()));

  function showPage(wanted: number): void {
    onGoTo(wanted);
    if (side === 'over') shrink();
  }

  return (
    <SafeAreaView
      edges={['bottom']}
      style={[
        styles.panel,
        size,
        side === 'over' && styles.fill,
        side === 'beside' && !isCramped && styles.card,
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          {side !== 'beside' && !isCramped && <View style={styles.handle} />}
          <View style={styles.header}>
            <View style={styles.words}>
              <Text role="heading" aria-level={2} variant="label" style={titleRoom}>
                {showsAll ? t.allTitle : t.onPage(page)}
              </Text>
              <TextButton
                label={
                  showsAll ? t.thisPage : t.all(comments.data?.length ?? document.commentCount)
                }
                onPress={() => setShowsAll(!showsAll)}
              />
            </View>
            {canResize && (
              <Tool
                icon={isExpanded ? 'contract-outline' : 'expand-outline'}
                label={isExpanded ? t.shrink : t.expand}
                onPress={() => panel.setExpanded(!isExpanded)}
              />
            )}
            <Tool icon="close" label={t.hide} onPress={() => panel.setOpen(false)} />
          </View>
        </View>
      </GestureDetector>
      <CommentList
        key={showsAll ? 'all' : page}
        document={document}
        query={comments}
        page={showsAll ? null : page}
        mayDelete={mayComment}
        onGoTo={showPage}
      />
      <View style={[styles.footer, isCramped && styles.lowFooter]}>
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
  fill: { flex: 1 },
  panel: {
    paddingTop: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  card: { marginVertical: space.md, marginRight: space.lg, borderRadius: radius.card },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg + space.xs,
    paddingRight: space.sm,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  footer: { padding: space.lg, paddingTop: space.md },
  lowFooter: { paddingTop: space.xs, paddingBottom: space.sm },
}));
