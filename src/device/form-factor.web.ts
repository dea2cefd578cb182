import { formFactorOf } from './form-factor-rule';

export const FORM_FACTOR = matchMedia('(pointer: coarse)').matches ? formFactorOf(screen) : 'desk';
