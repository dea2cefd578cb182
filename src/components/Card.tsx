import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { radius, space } from '@/theme';
import { ICON_SIZE } from './Icon';

interface Props {
  children: ReactNode;
  /** For free content. Without it the children are rows, with a hairline between them. */
  padded?: boolean;
  /** On a sheet or another card. */
  inner?: boolean;
}

export function Card({ children, padded, inner }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, inner && styles.inner, padded && styles.padded]}>
      {padded
        ? children
        : Children.map(Children.toArray(children), (row, index) => (
            <>
              {index > 0 && <View style={styles.hairline} />}
              {row}
            </>
          ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  inner: { backgroundColor: colors.innerCard },
  padded: { padding: space.lg, gap: space.md },
  hairline: {
    height: 1,
    marginLeft: space.lg + ICON_SIZE + space.md,
    backgroundColor: colors.hairline,
  },
}));
