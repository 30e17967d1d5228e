import type { ScreenGroup } from '../../navigation/types';

import { LoginScreen } from './LoginScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: undefined;
  Login: undefined;
};

export const authScreens: ScreenGroup<AuthParamList> = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  Login: LoginScreen,
};
