import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { PagedList } from '../../components/data/PagedList';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, EmptyState, ListRow, RowGroupItem, SkeletonList } from '../../components/ui';
import { fetchStatementCsv, useStatementLines } from '../../hooks/queries/store';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { formatDateTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

import { StatementSummary } from './statement/StatementSummary';
import { getCurrentMonth } from './statement/months';
import { useCsvExport } from './useCsvExport';

export function StatementScreen({ navigation }: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [month, setMonth] = useState(getCurrentMonth);
  const lines = useStatementLines(month);
  const lineCount = lines.data?.results.length ?? 0;
  const csvExport = useCsvExport(t('store.statement.fileName', { month }), () =>
    fetchStatementCsv(month),
  );

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('store.statement.title')} />}
      banner={<OfflineBanner updatedAt={lines.dataUpdatedAt} />}
      footer={
        <Button
          label={t('store.statement.export')}
          icon={Share}
          loading={csvExport.isPending}
          disabled={isOffline || lineCount === 0}
          onPress={() => csvExport.mutate()}
        />
      }
    >
      <PagedList
        query={lines}
        items={lines.data?.results}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={<StatementSummary month={month} onChangeMonth={setMonth} />}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === lineCount - 1}>
            <ListRow
              title={t('deliveries.orderRef', { orderRef: item.orderRef })}
              subtitle={`${formatDateTime(item.deliveredAt)} · ${item.town}`}
              value={formatMoney(item.tipCents)}
              onPress={() => navigation.navigate('OrderDetail', { deliveryId: item.id })}
            />
          </RowGroupItem>
        )}
        skeleton={<SkeletonList variant="row" count={4} />}
        empty={
          <EmptyState
            compact
            icon={ReceiptText}
            title={t('store.statement.empty.title')}
            message={t('store.statement.empty.message')}
          />
        }
      />
    </Screen>
  );
}
