import { checkScreens } from './every-screen';

await checkScreens(1);
