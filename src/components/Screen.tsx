import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoomForAside } from '@/contexts/layout';
import { makeStyles } from '@/contexts/theme';
import { keyboardPart } from '@/device/keyboard';
import { usePageTitle } from '@/device/page-title';
import { useAndroidBack } from '@/device/use-system-back';
import { paneWidths, space } from '@/theme';
import { Frame, layout } from './Frame';
import { ScreenHeading } from './screen-heading';
import { ScreenBar, type Leading } from './ScreenBar';
import { useGoBack } from './use-go-back';
import { useRefreshControl } from './use-refresh-control';

interface Props {
  /** Without one, the round buttons stand beside the disc of the content's Hero. */
  title?: string;
  leading?: Leading;
  /** In place of going back, by the screen's button or Android's. */
  onLeave?: () => void;
  actions?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the screen, with no padding. */
  scroll?: boolean;
  /** Uses a wide window whole. */
  wide?: boolean;
  /** A few lines, which a wide window holds together in its middle. */
  compact?: boolean;
  /** A document, beside the content. It is mounted only while it can be seen. */
  aside?: ReactNode;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** A screen that is pushed over the tabs, or opened beside them. */
export function Screen(props: Props): ReactNode {
  const { title, leading = 'back', actions, footer, scroll = true, wide, aside, children } = props;
  const styles = useStyles();
  const goBack = useGoBack();
  const focused = useIsFocused();
  const refreshControl = useRefreshControl(props.onRefresh);
  const aboveHomeBar = { paddingBottom: useSafeAreaInsets().bottom + space.lg };
  const column = [layout.column, wide && styles.wide, props.compact && styles.narrow];
  const floating = scroll && !title;
  const isRoomy = useRoomForAside();
  const hasAside = isRoomy && Boolean(aside);
  // At the foot of a large window, the button would be far from what it is about.
  const hugsContent = isRoomy && !hasAside && Boolean(footer || props.compact);
  const [heading, setHeading] = useState<string>();
  const [scrolled, setScrolled] = useState(false);
  useAndroidBack(props.onLeave);
  usePageTitle(title ?? heading);

  // Content that scrolls under the footer needs an edge to disappear behind.
  const [roomHeight, setRoomHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = !scroll || contentHeight > roomHeight + 1;

  return (
    <Frame>
      <View style={styles.row}>
        <View
          style={[hasAside ? styles.besideAside : styles.fill, props.compact && styles.centred]}
        >
          <ScreenBar
            title={title ?? heading}
            leading={leading}
            onLeave={props.onLeave ?? goBack}
            actions={actions}
            floating={floating}
            scrolled={scroll && scrolled}
            column={column}
          />
          <ScreenHeading value={setHeading}>
            {scroll ? (
              <ScrollView
                tabIndex={overflows ? 0 : -1}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                scrollEventThrottle={16}
                onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > space.xs)}
                onLayout={event => setRoomHeight(event.nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setContentHeight(height)}
                style={[styles.scroller, hugsContent && styles.hugging]}
                contentContainerStyle={[
                  column,
                  styles.content,
                  floating && styles.besideButtons,
                  !footer && aboveHomeBar,
                ]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[column, styles.fill, styles.unpadded]}>{children}</View>
            )}
          </ScreenHeading>
          {footer ? (
            <View
              {...keyboardPart('footer')}
              style={[column, styles.footer, overflows && styles.edge, aboveHomeBar]}
            >
              {footer}
            </View>
          ) : null}
        </View>
        {hasAside && <View style={styles.fill}>{focused && aside}</View>}
      </View>
    </Frame>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  besideAside: { width: '44%', minWidth: paneWidths.least, maxWidth: paneWidths.most },
  wide: { maxWidth: '100%' },
  narrow: { maxWidth: paneWidths.most },
  centred: { justifyContent: 'center' },
  hugging: { flexGrow: 0 },
  unpadded: { paddingHorizontal: 0 },
  scroller: { outlineOffset: -2 },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  besideButtons: { paddingTop: space.sm },
  footer: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: 'transparent' },
  edge: { borderTopColor: colors.hairline },
}));
