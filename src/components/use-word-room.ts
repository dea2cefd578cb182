import { useWindowDimensions } from 'react-native';
import { typography } from '@/theme';

/** For a row that wraps: it does so before this part is too narrow for a long word, in large text. */
export function useWordRoom(
  variant: keyof typeof typography,
  ems = 7,
): Record<'flexGrow' | 'flexShrink' | 'flexBasis', number> {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: ems * typography[variant].fontSize * fontScale };
}
