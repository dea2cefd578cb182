import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { TabScreen, useColumnAboveTabBar } from '@/components/TabScreen';
import { useTexts } from '@/contexts/language';
import { CLOSING_TEXTS } from '@/lang/account-data';
import { API_TOKEN_TEXTS, WEBHOOK_TEXTS } from '@/lang/integrations';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { PROFILE_TEXTS } from '@/lang/profile';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { USAGE_TEXTS } from '@/lang/usage';
import { routes } from '@/routes';
import { space } from '@/theme';
import { CredentialRow } from './CredentialRow';
import { AccountCard } from './AccountCard';
import { AppearanceRow } from './AppearanceRow';
import { DownloadDataRow } from './DownloadDataRow';
import { LanguageRow } from './LanguageRow';
import { NoticesRow } from './NoticesRow';
import { SignOutEverywhereRow } from './SignOutEverywhereRow';
import { SignOutRow } from './SignOutRow';
import { TeamsCard } from './TeamsCard';

export function ProfileScreen(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const titles = useTexts(NAVIGATION_TEXTS);
  const tokens = useTexts(API_TOKEN_TEXTS);
  const webhooks = useTexts(WEBHOOK_TEXTS);
  const templates = useTexts(TEMPLATE_TEXTS);
  const usage = useTexts(USAGE_TEXTS);
  const closing = useTexts(CLOSING_TEXTS);
  const router = useRouter();
  const column = useColumnAboveTabBar();
  const open = (route: Href) => () => router.navigate(route);

  return (
    <TabScreen title={titles.profile}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.cards]}
      >
        <AccountCard />
        <Card>
          <CredentialRow />
          <Row
            icon="copy-outline"
            title={templates.templates}
            subtitle={templates.templatesHint}
            chevron
            onPress={open(routes.templates)}
          />
        </Card>
        <TeamsCard />
        <Card>
          <NoticesRow />
          <LanguageRow />
          <AppearanceRow />
        </Card>
        <Card>
          <Row
            icon="bar-chart-outline"
            title={usage.title}
            chevron
            onPress={open(routes.usage())}
          />
          <Row
            icon="code-slash-outline"
            title={tokens.title}
            chevron
            onPress={open(routes.apiTokens)}
          />
          <Row
            icon="git-network-outline"
            title={webhooks.title}
            chevron
            onPress={open(routes.webhooks)}
          />
        </Card>
        <Card>
          <Row icon="help-circle-outline" title={t.help} chevron onPress={open(routes.help)} />
          <Row
            icon="information-circle-outline"
            title={t.about}
            chevron
            onPress={open(routes.about)}
          />
        </Card>
        <Card>
          <DownloadDataRow />
          <Row
            icon="person-remove-outline"
            title={closing.title}
            chevron
            onPress={open(routes.closeAccount)}
          />
        </Card>
        <Card>
          <SignOutRow />
          <SignOutEverywhereRow />
        </Card>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
