import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Gradient, Icon, PressableScale, Text } from '../../components/ui';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';
import type { Wallet } from '../../hooks/queries/wallet';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatMoney } from '../../utils/money';

const CIRCLE_DIAMETER = 240;

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { bankAccount, pendingTipCount } = wallet;

  return (
    <Gradient style={styles.card}>
      <View style={styles.circle} />
      <View style={styles.walletIcon}>
        <Icon icon={WalletIcon} size="lg" tone="onPrimary" />
      </View>
      <View accessible style={styles.figures}>
        <Text variant="small" tone="onPrimary">
          {t('wallet.balance')}
        </Text>
        <Text testID="balance" variant="display" tone="onPrimary">
          {formatMoney(wallet.balanceCents)}
        </Text>
        <Text variant="small" tone="onPrimary">
          {pendingTipCount > 0
            ? t('wallet.pendingTips', {
                amount: formatMoney(wallet.pendingTipsCents),
                count: pendingTipCount,
              })
            : t('wallet.noPendingTips')}
        </Text>
      </View>
      <View style={styles.actions}>
        <PressableScale
          aria-label={
            bankAccount
              ? t('wallet.bankAccount.open', { iban: bankAccount.maskedIban })
              : t('wallet.bankAccount.addShort')
          }
          onPress={() => navigation.navigate('BankAccount')}
          style={styles.bankAccount}
        >
          <Icon icon={bankAccount ? Landmark : Plus} size={18} tone="onPrimary" />
          <Text variant="smallStrong" tone="onPrimary">
            {bankAccount?.maskedIban ?? t('wallet.bankAccount.addShort')}
          </Text>
        </PressableScale>
        <Button
          compact
          variant="onPrimary"
          icon={ArrowUpRight}
          label={t('wallet.transfer.open')}
          disabled={isOffline}
          onPress={() => navigation.navigate('Transfer')}
        />
      </View>
    </Gradient>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.card, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -CIRCLE_DIAMETER / 2,
    right: -CIRCLE_DIAMETER / 2,
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimaryFaint,
  },
  walletIcon: { position: 'absolute', top: spacing.xl, right: spacing.xl },
  figures: { gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bankAccount: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
