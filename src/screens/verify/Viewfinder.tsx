import { router, useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { serverUrl } from '@/api/client';
import { Notice } from '@/components/Notice';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { haptics } from '@/device/haptics';
import { QrScanner } from '@/device/qr-scanner';
import { SCAN_TEXTS } from '@/lang/scan';
import { routes } from '@/routes';
import { radius, space } from '@/theme';
import { FileInsteadButton } from './FileInsteadButton';
import { readScannedCode } from './scanned-code';
import { ScanTarget } from './ScanTarget';

export function Viewfinder({ onFailure }: { onFailure: () => void }): ReactNode {
  const t = useTexts(SCAN_TEXTS);
  const styles = useStyles();
  const isFocused = useIsFocused();
  const lastText = useRef<string>(null);
  const [torch, setTorch] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  function read(text: string): void {
    // The camera reports a code on every frame that shows it.
    if (text === lastText.current) return;
    lastText.current = text;
    const code = readScannedCode(text, serverUrl(''));
    if (code.kind === 'record') {
      haptics.success();
      router.replace(routes.record(code.token));
    } else {
      haptics.failure();
      setRefusal(code.kind === 'foreign' ? t.foreignCode : t.otherService(code.host));
    }
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.viewfinder}>
      {isFocused && <QrScanner torch={torch} onScan={read} onFailure={onFailure} />}
      <ScanTarget />
      <View style={styles.torch}>
        <RoundButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          variant={torch ? 'primary' : 'glass'}
          label={torch ? t.torchOff : t.torchOn}
          onPress={() => setTorch(!torch)}
        />
      </View>
      <View style={styles.words}>
        {refusal ? (
          <Notice tone="bad" message={refusal} action={<FileInsteadButton />} />
        ) : (
          <Text variant="label" center style={styles.aim}>
            {t.aim}
          </Text>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(colors => ({
  viewfinder: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.backdrop,
  },
  torch: { alignSelf: 'flex-end', padding: space.lg },
  words: { padding: space.lg },
  aim: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginBottom: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.card,
    color: colors.onFill,
    backgroundColor: colors.overlay,
  },
}));
