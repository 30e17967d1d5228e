import type { ScreenGroup } from '../../navigation/types';

import { PersonalDataScreen } from './PersonalDataScreen';

export type ProfileParamList = {
  PersonalData: undefined;
};

export const profileScreens: ScreenGroup<ProfileParamList> = {
  PersonalData: PersonalDataScreen,
};
