import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { findPickedFile } from '@/device/files';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { space, TOUCH_TARGET } from '@/theme';
import type { Upload } from './use-upload-queue';
import type { Uploads } from './use-uploads';

export function UploadRow({ upload, uploads }: { upload: Upload; uploads: Uploads }): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const styles = useStyles();
  const online = useOnline();
  const { file, percent = 0 } = upload;
  const failed = upload.percent === undefined;
  const failure = failed && (findPickedFile(file) ? t.uploadFailed : t.chooseAgain);
  const progress = percent < 100 ? t.uploading(percent) : t.checkingFile;

  return (
    <View>
      <Row
        icon={failed ? 'alert-circle-outline' : 'cloud-upload-outline'}
        iconTone={failed ? 'bad' : 'primary'}
        title={file.name}
        subtitle={failure || progress}
        subtitleTone={failed ? 'bad' : 'neutral'}
        trailing={
          <TextButton
            icon="close"
            tone="neutral"
            label=""
            accessibilityLabel={t.removeNamed(file.name)}
            onPress={() => uploads.cancel(upload)}
          />
        }
      />
      {failed && (
        <View style={styles.retry}>
          <TextButton
            icon="refresh"
            label={common.retry}
            disabled={!online}
            onPress={() => uploads.retry(upload)}
          />
        </View>
      )}
      {!failed && (
        <View
          role="progressbar"
          aria-label={file.name}
          aria-valuenow={percent}
          style={[styles.bar, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  retry: { alignItems: 'flex-start', marginLeft: TOUCH_TARGET, marginTop: -space.md },
  bar: { position: 'absolute', bottom: 0, height: 3, backgroundColor: colors.primary },
}));
