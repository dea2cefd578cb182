export { TeamsScreen as default } from '@/screens/team/TeamsScreen';
