export { TeamWebhooksScreen as default } from '@/screens/integrations/TeamIntegrationScreens';
