import type { ScreenGroup } from '../../navigation/types';

import { PrivacyScreen } from './PrivacyScreen';
import { TermsScreen } from './TermsScreen';

export type LegalParamList = {
  Terms: undefined;
  Privacy: undefined;
};

export const legalScreens: ScreenGroup<LegalParamList> = {
  Terms: TermsScreen,
  Privacy: PrivacyScreen,
};
