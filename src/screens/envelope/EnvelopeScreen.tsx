import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { refreshEnvelope } from '@/api/envelopes';
import { useHeldSummary } from '@/api/summaries';
import { Card } from '@/components/Card';
import { QueryScreen } from '@/components/QueryScreen';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useGoBack } from '@/components/use-go-back';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useLayout } from '@/contexts/layout';
import { useOpenBeside } from '@/contexts/open-beside';
import { useSystemBack } from '@/device/use-system-back';
import { EnvelopeHero } from '@/features/envelope/EnvelopeHero';
import { useOpenEnvelope } from '@/features/envelope/use-open-envelope';
import { useRecordFirstView } from '@/features/envelope/use-record-first-view';
import { useDocumentPane } from '@/features/viewer/use-document-pane';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { routes } from '@/routes';
import { ActionFooter } from './ActionFooter';
import { ChaseFooter } from './ChaseFooter';
import { DocumentList } from './DocumentList';
import { EnvelopeNotices } from './EnvelopeNotices';
import { EnvelopeSheets, type EnvelopeSheet } from './EnvelopeSheets';
import { ListedEnvelope } from './ListedEnvelope';
import { ParticipantProgress } from './ParticipantProgress';

export function EnvelopeScreen({ id }: { id: string }): ReactNode {
  const query = useOpenEnvelope(id);
  const summary = useHeldSummary(id);
  if (!query.data && summary?.sentAt) return <ListedEnvelope summary={summary} query={query} />;
  return (
    <QueryScreen query={query}>
      {envelope =>
        envelope.status === 'draft' ? (
          <Redirect href={routes.draft(id)} />
        ) : (
          <SentEnvelope envelope={envelope} />
        )
      }
    </QueryScreen>
  );
}

function SentEnvelope({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const { options } = useTexts(ENVELOPE_MENU_TEXTS);
  const sheets = useSheets<EnvelopeSheet>();
  const documentPane = useDocumentPane(envelope);
  const isBesideList = useOpenBeside().openId !== null;
  const goBack = useGoBack();
  useSystemBack(isBesideList && goBack);
  useRecordFirstView(envelope);
  const { id, message, myPermissions } = envelope;
  const action = envelope.status === 'completed' ? 'package' : envelope.myAction;
  const offersChase = useLayout() !== 'column' && myPermissions.includes('manage');
  const hasMenu =
    myPermissions.includes('duplicate') || (myPermissions.includes('reject') && !action);

  return (
    <Screen
      aside={documentPane}
      actions={
        hasMenu && (
          <RoundButton
            icon="ellipsis-horizontal"
            label={options}
            onPress={() => sheets.open({ kind: 'menu' })}
          />
        )
      }
      footer={
        action ? (
          <ActionFooter id={id} action={action} onReject={() => sheets.open({ kind: 'reject' })} />
        ) : (
          offersChase && (
            <ChaseFooter envelope={envelope} onShareLink={() => sheets.open({ kind: 'links' })} />
          )
        )
      }
      onRefresh={() => refreshEnvelope(id)}
    >
      <EnvelopeHero envelope={envelope} />
      <EnvelopeNotices envelope={envelope} />
      {message !== null && (
        <Section icon="chatbox-outline" title={t.message}>
          <Card padded>
            <Text selectable>{message}</Text>
          </Card>
        </Section>
      )}
      <DocumentList envelope={envelope} />
      <ParticipantProgress
        envelope={envelope}
        onCorrect={participant => sheets.open({ kind: 'correct', participant })}
      />
      <EnvelopeSheets key={sheets.key} sheets={sheets} envelope={envelope} />
    </Screen>
  );
}
