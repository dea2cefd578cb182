import { Dimensions } from 'react-native';
import { formFactorOf } from './form-factor-rule';

export const FORM_FACTOR = formFactorOf(Dimensions.get('screen'));
