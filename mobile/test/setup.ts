import { i18n } from '../src/locales/i18n';

beforeEach(async () => {
  await i18n.changeLanguage('en');
});
