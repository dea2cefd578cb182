import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { FILE_TEXTS } from '@/lang/files';
import { radius, space } from '@/theme';

/** Holds the document's place beside the form, so that the form stays put when one arrives. */
export function NoDocumentYet({ onPick }: { onPick: () => void }): ReactNode {
  const t = useTexts(FILE_TEXTS);
  const online = useOnline();
  return (
    <View style={useStyles().place}>
      <EmptyState
        icon="documents"
        title={t.showsHere}
        message={Platform.OS === 'web' ? t.dropToAdd : undefined}
      >
        <Button variant="secondary" label={t.browse} disabled={!online} onPress={onPick} />
      </EmptyState>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  place: {
    flex: 1,
    margin: space.lg,
    marginLeft: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
}));
