import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import {
  Button,
  Card,
  Illustration,
  Skeleton,
  SkeletonGroup,
  SkeletonList,
  Text,
} from '../../components/ui';
import { radius, spacing } from '../../constants/theme';
import { useTransaction } from '../../hooks/queries/wallet';
import type { ScreenProps } from '../../navigation/types';
import { formatMoney } from '../../utils/money';

import { TransferStages } from './TransferStages';
import { getTransferStatus, TRANSFER_APPEARANCES } from './transferStatus';

const ILLUSTRATION_SIZE = 112;

export function TransferStatusScreen({
  navigation,
  route,
}: ScreenProps<'TransferStatus'>): ReactElement {
  const { t } = useTranslation();
  const query = useTransaction(route.params.transactionId);

  const footer =
    query.data?.status === 'failed' ? (
      <>
        <Button
          label={t('wallet.status.checkAccount')}
          onPress={() => navigation.navigate('BankAccount')}
        />
        <Button
          variant="text"
          label={t('wallet.status.contactSupport')}
          onPress={() => navigation.navigate('Chat')}
        />
      </>
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );

  const skeleton = (
    <>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} radius={radius.full} />
        <Skeleton width={140} height={36} />
        <Skeleton width={220} />
      </SkeletonGroup>
      <SkeletonList variant="row" count={3} />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('wallet.status.title')} />}
      banner={<OfflineBanner />}
      footer={query.data && footer}
      onRefresh={() => query.refetch()}
    >
      <QueryState query={query} skeleton={skeleton}>
        {(transaction) => {
          const status = getTransferStatus(transaction);
          return (
            <>
              <View aria-live="polite" style={styles.summary}>
                <Illustration {...TRANSFER_APPEARANCES[status]} size={ILLUSTRATION_SIZE} />
                <Text variant="display" align="center">
                  {formatMoney(-transaction.amountCents)}
                </Text>
                <Text role="heading" variant="cardTitle" align="center">
                  {t(`wallet.status.${status}.title`)}
                </Text>
                <Text variant="small" tone="secondary" align="center">
                  {t(`wallet.status.${status}.message`, { iban: transaction.payout?.maskedIban })}
                </Text>
              </View>
              <Card>
                <TransferStages transaction={transaction} />
              </Card>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  skeleton: { alignItems: 'center', paddingBottom: spacing.lg },
});
