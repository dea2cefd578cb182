import { DESKTOP } from '../support/browser';
import { checkInBrowser } from './in-browser';

await checkInBrowser(DESKTOP);
