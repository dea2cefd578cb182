import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { DownloadProgress } from '@/api/download';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useFormat, useTexts } from '@/contexts/language';
import { useColors } from '@/contexts/theme';
import { EXPORT_TEXTS } from '@/lang/export';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';

export function DownloadMeter({ progress }: { progress?: DownloadProgress }): ReactNode {
  const t = useTexts(EXPORT_TEXTS);
  const format = useFormat();
  const colors = useColors();
  const { bytes = 0, files = 0, totalFiles = 0 } = progress ?? {};
  // A document that is sealed meanwhile adds its files.
  const total = totalFiles && Math.max(totalFiles, files);

  return (
    <View style={styles.meter}>
      {total > 0 ? (
        <ProgressBar label={t.downloading} fraction={files / total} />
      ) : (
        <ActivityIndicator aria-label={t.downloading} color={colors.primary} />
      )}
      <Text variant="strong" center>
        {progress
          ? joinWithDots(total > 0 && t.filesOf(files, total), format.size(bytes))
          : t.preparing}
      </Text>
      <Text variant="detail" tone="neutral" center>
        {t.keepOpen}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ meter: { gap: space.md, paddingVertical: space.md } });
