import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { makeStyles } from '@/contexts/theme';
import { space, TOUCH_TARGET } from '@/theme';

interface Props {
  title: string;
  subtitle?: string;
  tools?: ReactNode;
  /** The pages. */
  children: ReactNode;
}

/** The frame of a `Screen`'s aside: a file's name and tools above its pages. */
export function PagesPane({ title, subtitle, tools, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="neutral" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {tools}
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  pane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.hairline },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    margin: space.sm,
    marginLeft: space.lg,
  },
}));
