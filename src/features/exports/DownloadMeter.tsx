import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { DownloadProgress } from '@/api/download';
import { Text } from '@/components/Text';
import { useFormat, useTexts } from '@/contexts/language';
import { makeStyles, useColors } from '@/contexts/theme';
import { EXPORT_TEXTS } from '@/lang/export';
import { joinWithDots } from '@/lang/texts';
import { radius, space } from '@/theme';

export function DownloadMeter({ progress }: { progress?: DownloadProgress }): ReactNode {
  const t = useTexts(EXPORT_TEXTS);
  const format = useFormat();
  const styles = useStyles();
  const colors = useColors();
  const { bytes = 0, files = 0, totalFiles = 0 } = progress ?? {};
  // A document that is sealed meanwhile adds its files.
  const total = totalFiles && Math.max(totalFiles, files);
  const percent = total ? Math.floor((100 * files) / total) : undefined;
  const words = progress
    ? joinWithDots(total > 0 && t.filesOf(files, total), format.size(bytes))
    : t.preparing;

  return (
    <View style={styles.meter}>
      <View
        accessible
        role="progressbar"
        aria-label={t.downloading}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={words}
        style={percent !== undefined && styles.track}
      >
        {percent === undefined ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <View style={[styles.done, { width: `${percent}%` }]} />
        )}
      </View>
      <Text variant="strong" center>
        {words}
      </Text>
      <Text variant="detail" tone="neutral" center>
        {t.keepOpen}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  meter: { gap: space.md, paddingVertical: space.md },
  track: { borderRadius: radius.full, backgroundColor: colors.track, overflow: 'hidden' },
  done: { height: space.sm, backgroundColor: colors.fill },
}));
