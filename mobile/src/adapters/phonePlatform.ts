import { Platform } from 'react-native';

export const PHONE_PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';
