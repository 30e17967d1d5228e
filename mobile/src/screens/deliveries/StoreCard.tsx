import Navigation from 'lucide-react-native/icons/navigation';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OrderFacts } from '../../components/deliveries/OrderFacts';
import { IconButton, ListRow, RowGroup } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { Delivery } from '../../hooks/queries/deliveries';
import { useContactActions } from '../../hooks/useContactActions';
import { formatTown } from '../../utils/addresses';

export function StoreCard({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { openNavigation } = useContactActions();
  const { store } = delivery;
  return (
    <RowGroup>
      <ListRow
        icon={Store}
        title={store.name}
        subtitle={`${store.address}\n${formatTown(store)}`}
        trailing={
          <IconButton
            icon={Navigation}
            variant="tinted"
            label={t('deliveries.active.navigateToStore')}
            onPress={() => openNavigation(store)}
          />
        }
      />
      <OrderFacts
        bags={delivery.bags}
        weightClass={delivery.weightClass}
        requiresAgeCheck={delivery.requiresAgeCheck}
        style={styles.facts}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
