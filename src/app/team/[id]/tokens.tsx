export { TeamApiTokensScreen as default } from '@/screens/integrations/TeamIntegrationScreens';
