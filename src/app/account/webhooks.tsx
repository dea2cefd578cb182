export { WebhooksScreen as default } from '@/screens/integrations/WebhooksScreen';
