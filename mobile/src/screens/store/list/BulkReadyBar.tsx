import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useToast } from '../../../context/ToastContext';
import { useBulkReady } from '../../../hooks/queries/orders';
import { useIsOffline } from '../../../hooks/useIsOffline';

type BulkReadyBarProps = { ids: string[]; onSelectAll: () => void; onDone: () => void };

export function BulkReadyBar({ ids, onSelectAll, onDone }: BulkReadyBarProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const bulkReady = useBulkReady();

  function markReady(): void {
    bulkReady.mutate(ids, {
      onSuccess({ readyCount, skippedCount }) {
        const message = t('store.bulk.success', { count: readyCount });
        if (skippedCount === 0) toast.showSuccess(message);
        else toast.showInfo(`${message} ${t('store.bulk.skipped', { count: skippedCount })}`);
        onDone();
      },
      onError: (error) => toast.showError(error.message),
    });
  }

  return (
    <View style={styles.row}>
      <Button variant="text" label={t('store.bulk.selectAll')} onPress={onSelectAll} />
      <Button
        label={t('store.bulk.markReady', { count: ids.length })}
        loading={bulkReady.isPending}
        disabled={ids.length === 0 || isOffline}
        onPress={markReady}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  submit: { flex: 1 },
});
