import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';
import type { OrderSegment } from '../../../hooks/queries/orders';

const ICONS = { toPrepare: PackageOpen, underWay: Car, done: ClipboardCheck, search: SearchX };

export function OrdersEmptyState({ view }: { view: OrderSegment | 'search' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creationActions = {
    action: {
      label: t('store.form.newTitle'),
      icon: Plus,
      onPress: () => navigation.navigate('StoreTabs', { screen: 'NewOrder' }),
    },
    secondaryAction: {
      label: t('orderImport.title'),
      onPress: () => navigation.navigate('ImportOrders'),
    },
  };

  return (
    <EmptyState
      icon={ICONS[view]}
      title={t(`store.orders.empty.${view}.title`)}
      message={t(`store.orders.empty.${view}.message`)}
      {...(view === 'toPrepare' && creationActions)}
    />
  );
}
