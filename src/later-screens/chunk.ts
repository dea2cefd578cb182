import { codeQuery } from '@/api/fetch-code';

export const LATER_SCREENS = codeQuery('screens', () => import('./all'));
