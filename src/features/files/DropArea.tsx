import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { Disc } from '@/components/Disc';
import { Text } from '@/components/Text';
import { makeStyles } from '@/contexts/theme';
import { acceptDrops } from '@/device/file-drop';
import type { LocalFile } from '@/device/files-shared';
import { radius, space } from '@/theme';

export interface DropAreaProps {
  /** What dropping will do. */
  label: string;
  /** Each file is the receiver's, to pass to `discardFile`. */
  onFiles: (files: LocalFile[]) => void;
  active?: boolean;
}

/** Covers the window while files are dragged over it. */
export function DropArea({ label, onFiles, active = true }: DropAreaProps): ReactNode {
  const styles = useStyles();
  const [isOver, setIsOver] = useState(false);
  const take = useEffectEvent(onFiles);
  useEffect(() => {
    if (active) return acceptDrops({ onHover: setIsOver, onFiles: files => take(files) });
  }, [active]);

  if (!isOver) return null;
  return (
    <Modal transparent aria-label={label}>
      <View style={styles.veil}>
        <View style={styles.frame}>
          <Disc icon="download" tone="primary" />
          <Text variant="title" center>
            {label}
          </Text>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  veil: { flex: 1, padding: space.xl, backgroundColor: `${colors.screen}F0` },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
}));
