import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/Frame';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { reloadApp } from '@/device/app-update';
import { APP_UPDATE_TEXTS } from '@/lang/app-update';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { space } from '@/theme';
import { useAppOutdated } from './use-app-outdated';

interface Props {
  lacksPack: boolean;
  onShare: () => void;
}

/** Above the pages of a document that is not drawn whole. */
export function LossNotice({ lacksPack, onShare }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const { reload } = useTexts(APP_UPDATE_TEXTS);
  const isOutdated = useAppOutdated(lacksPack);

  return (
    <View style={[layout.column, styles.warning]}>
      {isOutdated ? (
        <Notice
          tone="bad"
          message={t.incompleteOutdated}
          action={<TextButton label={reload} onPress={reloadApp} />}
        />
      ) : (
        <Notice
          tone="bad"
          message={lacksPack ? t.incompleteForNow : t.incomplete}
          action={<TextButton label={t.shareFile} onPress={onShare} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ warning: { paddingBottom: space.xs } });
