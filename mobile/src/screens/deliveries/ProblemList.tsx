import DoorClosed from 'lucide-react-native/icons/door-closed';
import PackageX from 'lucide-react-native/icons/package-x';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProblemType } from '../../components/deliveries/problemTypes';
import { ListRow } from '../../components/ui';
import { spacing } from '../../constants/theme';

type ProblemListProps = { isCollected: boolean; onSelect: (problemType: ProblemType) => void };

/** The three problems. The one that cannot occur at this step is disabled, and says why. */
export function ProblemList({ isCollected, onSelect }: ProblemListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <ListRow
        icon={UserX}
        tone="warning"
        title={t('deliveries.problem.recipient_absent.title')}
        subtitle={t(`deliveries.problem.recipient_absent.${isCollected ? 'hint' : 'unavailable'}`)}
        disabled={!isCollected}
        onPress={() => onSelect('recipient_absent')}
      />
      <ListRow
        icon={PackageX}
        tone="error"
        title={t('deliveries.problem.damaged_goods.title')}
        subtitle={t('deliveries.problem.damaged_goods.hint')}
        onPress={() => onSelect('damaged_goods')}
      />
      <ListRow
        icon={DoorClosed}
        tone="accent"
        title={t('deliveries.problem.store_closed.title')}
        subtitle={t(`deliveries.problem.store_closed.${isCollected ? 'unavailable' : 'hint'}`)}
        disabled={isCollected}
        onPress={() => onSelect('store_closed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
