export { CloseAccountScreen as default } from '@/screens/profile/CloseAccountScreen';
