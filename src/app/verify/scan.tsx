export { ScanScreen as default } from '@/screens/verify/ScanScreen';
