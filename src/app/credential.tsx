export { CredentialScreen as default } from '@/screens/credential/CredentialScreen';
