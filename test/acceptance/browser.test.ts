import { PHONE } from '../support/browser';
import { checkInBrowser } from './in-browser';

await checkInBrowser(PHONE);
