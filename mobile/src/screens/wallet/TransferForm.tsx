import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FooterHint } from '../../components/data/FooterHint';
import { OfflineBanner } from '../../components/data/OfflineBanner';
import { MoneyField } from '../../components/forms';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, Card, Divider, Notice, SectionTitle, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatAmountInput, formatMoney } from '../../utils/money';

import { BankAccountCard } from './BankAccountCard';
import { useTransferForm, type TransferOptions } from './useTransferForm';

export function TransferForm(props: TransferOptions): ReactElement {
  const { balanceCents, bankAccount } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { form, submit, isSending, error } = useTransferForm(props);

  return (
    <Screen
      header={<StackHeader title={t('wallet.transfer.title')} />}
      banner={<OfflineBanner />}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <Button
            label={t('common.continue')}
            disabled={isOffline}
            loading={isSending}
            onPress={() => void submit()}
          />
          <FooterHint text={t('wallet.transfer.hint')} />
        </>
      }
    >
      <Card style={styles.card}>
        <View style={styles.balance}>
          <View accessible>
            <Text variant="small" tone="secondary">
              {t('wallet.balance')}
            </Text>
            <Text variant="hero">{formatMoney(balanceCents)}</Text>
          </View>
          <Button
            compact
            variant="secondary"
            label={t('wallet.transfer.wholeBalance')}
            disabled={balanceCents === 0}
            onPress={() =>
              form.setValue('amount', formatAmountInput(balanceCents), { shouldValidate: true })
            }
          />
        </View>
        <Divider />
        <MoneyField
          control={form.control}
          name="amount"
          label={t('wallet.transfer.amount')}
          hint={t(balanceCents > 0 ? 'wallet.transfer.amountHint' : 'wallet.transfer.emptyHint')}
        />
      </Card>
      <SectionTitle title={t('wallet.transfer.destination')} />
      <BankAccountCard
        bankAccount={bankAccount}
        onPress={() => navigation.navigate('BankAccount')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
