export { ApiTokensScreen as default } from '@/screens/integrations/ApiTokensScreen';
