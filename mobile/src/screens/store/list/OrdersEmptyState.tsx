import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '../../../components/ui';
import type { OrderSegment } from '../../../hooks/queries/orders';

/** Below this window height, the full-size illustration pushes the buttons out of view. */
const MIN_FULL_SIZE_HEIGHT = 760;

const ICONS = { toPrepare: PackageOpen, underWay: Car, done: ClipboardCheck, search: SearchX };

export function OrdersEmptyState({ view }: { view: OrderSegment | 'search' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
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
      compact={height < MIN_FULL_SIZE_HEIGHT}
      icon={ICONS[view]}
      title={t(`store.orders.empty.${view}.title`)}
      message={t(`store.orders.empty.${view}.message`)}
      {...(view === 'toPrepare' && creationActions)}
    />
  );
}
