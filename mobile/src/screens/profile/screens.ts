import type { ScreenGroup } from '../../navigation/types';

import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangeNameScreen } from './ChangeNameScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangePhoneScreen } from './ChangePhoneScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PersonalDataScreen } from './PersonalDataScreen';
import { VehicleScreen } from './VehicleScreen';

export type ProfileParamList = {
  ChangeEmail: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  ChangePhone: undefined;
  DeleteAccount: undefined;
  PersonalData: undefined;
  Vehicle: undefined;
};

export const profileScreens: ScreenGroup<ProfileParamList> = {
  ChangeEmail: ChangeEmailScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  ChangePhone: ChangePhoneScreen,
  DeleteAccount: DeleteAccountScreen,
  PersonalData: PersonalDataScreen,
  Vehicle: VehicleScreen,
};
