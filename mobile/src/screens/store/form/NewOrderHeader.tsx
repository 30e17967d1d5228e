import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../../components/navigation';
import { IconButton } from '../../../components/ui';

export function NewOrderHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabHeader
      title={t('store.form.newTitle')}
      actions={
        <IconButton
          variant="onPrimary"
          icon={FileUp}
          label={t('orderImport.title')}
          onPress={() => navigation.navigate('ImportOrders')}
        />
      }
    />
  );
}
