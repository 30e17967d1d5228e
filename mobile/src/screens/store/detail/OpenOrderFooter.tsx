import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import type { Order } from '../../../hooks/queries/orders';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { RaiseTipSheet } from '../RaiseTipSheet';
import { MAX_TIP_CENTS } from '../orderLimits';

export function OpenOrderFooter({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isRaisingTip, setIsRaisingTip] = useState(false);

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.edit')}
        disabled={isOffline}
        onPress={() => navigation.navigate('EditOrder', { deliveryId: order.id })}
      />
      <Button
        label={t('store.actions.raiseTip')}
        disabled={isOffline || order.tipCents >= MAX_TIP_CENTS}
        onPress={() => setIsRaisingTip(true)}
        style={styles.main}
      />
      <RaiseTipSheet order={isRaisingTip ? order : null} onClose={() => setIsRaisingTip(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  main: { flex: 1 },
});
