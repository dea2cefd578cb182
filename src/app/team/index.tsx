import { laterScreen } from '@/later-screens/later-screen';

export default laterScreen('TeamsScreen');
