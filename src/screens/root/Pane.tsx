import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { PaneWidth } from '@/contexts/layout';
import { makeStyles } from '@/contexts/theme';
import { keyboardPart, takeFocus } from '@/device/keyboard';

interface Props {
  width: number;
  isList: boolean;
  isOnTop: boolean;
  children: ReactNode;
}

/** The place of one screen of the stack. One that is covered stays mounted, out of reach. */
export function Pane({ width, isList, isOnTop, children }: Props): ReactNode {
  const styles = useStyles();
  const view = useRef<View>(null);
  const isCovered = !isList && !isOnTop;

  useEffect(() => {
    if (isOnTop) takeFocus(view.current);
  }, [isOnTop]);

  return (
    <View
      ref={view}
      {...keyboardPart('pane')}
      aria-hidden={isCovered}
      collapsable={false}
      style={[isList ? [styles.list, { width }] : styles.fill, isCovered && styles.covered]}
    >
      <PaneWidth value={width}>{children}</PaneWidth>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  list: { borderRightWidth: 1, borderRightColor: colors.hairline },
  covered: Platform.select<ViewStyle>({
    web: { display: 'none' },
    // A native view that is not displayed is destroyed, and its scroll position with it.
    default: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  }),
}));
