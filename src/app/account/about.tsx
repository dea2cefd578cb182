export { AboutScreen as default } from '@/screens/help/AboutScreen';
