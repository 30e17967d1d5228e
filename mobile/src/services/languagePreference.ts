import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n, type Language } from '../locales/i18n';

const LANGUAGE_KEY = 'language';

/** Applies the language chosen in the app, if any; the phone's language is the default. */
export async function restoreLanguage(): Promise<void> {
  const language = await AsyncStorage.getItem(LANGUAGE_KEY).catch(() => null);
  if (language) await i18n.changeLanguage(language);
}

export async function saveLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}
