import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';

export function AgeCheckNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={IdCard}
      title={t('deliveries.ageCheck.title')}
      message={t('deliveries.ageCheck.message')}
    />
  );
}
