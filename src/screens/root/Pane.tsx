import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, View, type ViewStyle } from 'react-native';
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

  // Or the keyboard would stay up, and type into a field that cannot be seen.
  useLayoutEffect(() => {
    if (!isOnTop && Platform.OS !== 'web') Keyboard.dismiss();
  }, [isOnTop]);

  useEffect(() => {
    if (isOnTop) takeFocus(view.current);
  }, [isOnTop]);

  return (
    <View
      ref={view}
      {...keyboardPart('pane')}
      aria-hidden={isCovered}
      collapsable={false}
      style={isOnTop && !isList ? styles.top : [isList ? styles.list : styles.covered, { width }]}
    >
      <PaneWidth value={width}>{children}</PaneWidth>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  top: { flex: 1, backgroundColor: colors.screen },
  list: { borderRightWidth: 1, borderRightColor: colors.hairline },
  covered: Platform.select<ViewStyle>({
    web: { display: 'none' },
    // It lies under the top one. A native view that is not displayed loses its scroll position,
    // and glass stops drawing under an opacity.
    default: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  }),
}));
