export { TeamScreen as default } from '@/screens/team/TeamScreen';
