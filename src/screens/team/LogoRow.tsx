import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LacreError } from '@core/errors';
import { MAX_LOGO_BYTES } from '@core/limits';
import type { Team } from '@core/schemas/team';
import { uploadFile } from '@/api/uploads';
import { useOnline } from '@/api/use-online';
import { newWriteKey, untilAnswered, writeHeaders } from '@/api/writes';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { TeamLogo } from '@/components/TeamLogo';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { discardFile, pickFiles } from '@/device/files';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { COMMON_TEXTS } from '@/lang/common';
import { LOGO_TEXTS } from '@/lang/logo';
import { space } from '@/theme';

async function pickAndUpload(id: string): Promise<void> {
  // Any type, so that a logo in another format is told what to do, and not merely greyed out.
  const [file] = await pickFiles();
  if (!file) return;
  const options = { params: { id }, headers: writeHeaders(newWriteKey()) };
  try {
    if (file.size > MAX_LOGO_BYTES) throw new LacreError('logo_too_large');
    await untilAnswered(() => uploadFile('uploadLogo', file, options));
  } finally {
    discardFile(file);
  }
}

export function LogoRow({ team }: { team: Pick<Team, 'id' | 'logoUrl'> }): ReactNode {
  const t = useTexts(LOGO_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const { id, logoUrl } = team;
  const online = useOnline();
  const sheet = useSheets<'logo'>();
  const change = useTeamWrite(async (write, kind: 'upload' | 'remove') =>
    kind === 'upload' ? pickAndUpload(id) : write('removeLogo', { id }),
  );

  function open(): void {
    if (change.isError) change.reset();
    sheet.open('logo');
  }

  return (
    <>
      <Row
        icon="image-outline"
        title={t.title}
        subtitle={logoUrl ? null : t.hint}
        status={<TeamLogo url={logoUrl} />}
        chevron
        onPress={open}
      />
      <Sheet
        {...sheet.props}
        title={t.title}
        footer={
          <>
            {logoUrl !== null && (
              <TextButton
                tone="bad"
                label={t.remove}
                disabled={change.isPending || !online}
                onPress={() => change.mutate('remove')}
              />
            )}
            <ErrorNotice error={change.error} />
            <Button
              label={logoUrl ? t.replace : t.choose}
              busy={change.isPending}
              disabledReason={online ? null : needsConnection}
              onPress={() => change.mutate('upload')}
            />
          </>
        }
      >
        <View style={styles.preview}>
          <TeamLogo url={logoUrl} height={2 * space.xxl} />
          <Text tone="neutral" center>
            {t.whereShown}
          </Text>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', gap: space.lg } });
