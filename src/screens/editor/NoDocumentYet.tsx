import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { FILE_TEXTS } from '@/lang/files';
import { radius, space } from '@/theme';

/** Holds the document's place beside the form, so that the form stays put when one arrives. */
export function NoDocumentYet(): ReactNode {
  const t = useTexts(FILE_TEXTS);
  return (
    <View style={useStyles().place}>
      <Icon name="documents-outline" size={40} tone="neutral" />
      <Text tone="neutral" center>
        {Platform.OS === 'web' ? t.dropToAdd : t.showsHere}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
}));
