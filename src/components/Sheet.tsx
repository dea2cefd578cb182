import { useRef, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/contexts/layout';
import { makeStyles, useColors } from '@/contexts/theme';
import { DraggedView, useDragOffset } from '@/device/drag-offset';
import { keyboardPart, returnFocus, takeFocus } from '@/device/keyboard';
import { COLUMN_WIDTH, opacity, paneWidths, radius, space } from '@/theme';
import { ScreenHeading } from './screen-heading';
import { SheetHeader } from './SheetHeader';
import { oncePerDoubleTap } from './Touchable';

const DISMISSING_DRAG = 80;

interface Props {
  visible: boolean;
  title: string;
  /** The person asks to close it. */
  onClose: () => void;
  /** It has gone. Only now can another sheet, or the system's share, open. */
  onClosed?: () => void;
  dismissible?: boolean;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet(props: Props): ReactNode {
  const [opened, setOpened] = useState(props.visible);
  if (props.visible && !opened) setOpened(true);
  // A screen has several sheets, and most are never opened.
  return opened && <OpenedSheet {...props} />;
}

function OpenedSheet(props: Props): ReactNode {
  const { visible, title, onClose, onClosed, dismissible = true, footer, children } = props;
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isDialog = useLayout() !== 'column';
  const body = useRef<View>(null);
  const dismiss = (): void => (dismissible ? onClose() : undefined);

  const dragged = useDragOffset();
  const drag = Gesture.Pan()
    .enabled(dismissible && !isDialog)
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.moveTo(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISSING_DRAG) onClose();
      // Its owner may keep it open, to ask about unsaved text.
      dragged.glideBack();
    });

  function closed(): void {
    returnFocus();
    onClosed?.();
  }

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={oncePerDoubleTap(dismiss)}
      onBackButtonPress={dismiss}
      // iOS drops whatever is presented before its own dismissal has ended.
      {...(Platform.OS === 'ios' ? { onDismiss: closed } : { onModalHide: closed })}
      onModalShow={() => takeFocus(body.current)}
      animationIn={isDialog ? 'fadeIn' : 'slideInUp'}
      animationOut={isDialog ? 'fadeOut' : 'slideOutDown'}
      backdropColor={colors.backdrop}
      backdropOpacity={opacity.backdrop}
      animationInTiming={250}
      animationOutTiming={200}
      backdropTransitionOutTiming={200}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that goes behind it.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.room, isDialog && styles.dialogRoom, { marginTop: insets.top + space.lg }]}
      >
        <GestureHandlerRootView style={[styles.column, isDialog && styles.dialogColumn]}>
          <DraggedView style={[styles.shrinking, dragged.style]}>
            <View
              ref={body}
              {...keyboardPart('sheet')}
              style={[
                styles.sheet,
                isDialog ? styles.dialog : { paddingBottom: insets.bottom + space.lg },
              ]}
            >
              <GestureDetector gesture={drag}>
                <View collapsable={false}>
                  <SheetHeader
                    title={title}
                    hasHandle={!isDialog}
                    onClose={dismissible ? onClose : undefined}
                  />
                </View>
              </GestureDetector>
              <ScrollView
                tabIndex={0}
                bounces={false}
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={styles.content}
              >
                <ScreenHeading value={null}>{children}</ScreenHeading>
              </ScrollView>
              {footer ? (
                <View {...keyboardPart('footer')} style={styles.footer}>
                  {footer}
                </View>
              ) : null}
            </View>
          </DraggedView>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  column: { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  shrinking: { flexShrink: 1 },
  dialogRoom: { justifyContent: 'center', marginBottom: space.xl },
  dialogColumn: { maxWidth: paneWidths.dialog },
  dialog: {
    paddingHorizontal: space.sm,
    paddingBottom: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  scroller: { flexGrow: 0, borderRadius: radius.input, outlineOffset: -2 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
}));
