export { TeamLogScreen as default } from '@/screens/team/TeamLogScreen';
