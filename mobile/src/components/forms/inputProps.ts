/** The keyboard and autofill settings of each kind of `TextField`. */
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { InputProps } from './Input';
import { MAX_FIRST_NAME_LENGTH } from './accountSchemas';

export const firstNameInputProps = {
  autoComplete: 'given-name',
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_FIRST_NAME_LENGTH,
} satisfies InputProps;

export const emailInputProps = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const phoneInputProps = {
  icon: Smartphone,
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies InputProps;

export const currentPasswordInputProps = {
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies InputProps;

export const newPasswordInputProps = {
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies InputProps;

/** The return key moves to the next field, and the keyboard stays open. */
export const nextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies InputProps;
