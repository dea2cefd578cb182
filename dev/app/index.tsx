import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { NotificationChannelContext } from '@/contexts/notification-channel';
import { pollingChannel } from './polling-channel';

const routes = require.context('../../src/app');

/** The same app over the polling channel. docs/phone-app.md says how to build it. */
function PollingApp(): ReactNode {
  return (
    <NotificationChannelContext value={pollingChannel}>
      <ExpoRoot context={routes} />
    </NotificationChannelContext>
  );
}

registerRootComponent(PollingApp);
