import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import type { Language } from '../../locales/i18n';

const LANGUAGES: Language[] = ['en', 'fr'];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        tone="neutral"
        title={t('profile.language.title')}
        value={t(`profile.language.${language}`)}
        valueTone="secondary"
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('profile.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`profile.language.${value}`) }))}
        value={language}
        onSelect={setLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
