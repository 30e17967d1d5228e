import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Card,
  DetailRow,
  Divider,
  ListRow,
  Notice,
  Pill,
  RowGroup,
  StatRow,
  Text,
} from '../../components/ui';
import type { Tone } from '../../constants/colors';
import { spacing } from '../../constants/theme';
import type { AgentUser } from '../../hooks/queries/agent';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatNumber, formatRating } from '../../utils/numbers';
import { formatPhone } from '../../utils/phone';

import { ActionRow } from './ActionRow';
import { describeUser } from './describeUser';

const STATUS_TONES: Record<AgentUser['status'], Tone> = {
  pending_phone: 'warning',
  active: 'success',
  suspended: 'error',
  deleted: 'neutral',
};

export function UserOverview({ user }: { user: AgentUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isSuspended = user.status === 'suspended';
  const isLiveDeliverer = user.role === 'deliverer' && (user.status === 'active' || isSuspended);
  const accountAction = isSuspended ? 'reinstate' : 'suspend';

  return (
    <>
      <Card>
        <View style={styles.identity}>
          <Avatar name={user.firstName} size={52} />
          <View style={styles.names}>
            <Text role="heading" variant="section">
              {user.firstName}
            </Text>
            <Text variant="small" tone="secondary">
              {describeUser(user)}
            </Text>
          </View>
          <Pill label={t(`agent.user.status.${user.status}`)} tone={STATUS_TONES[user.status]} />
        </View>
        {isSuspended && user.suspensionReason ? (
          <Notice tone="warning" message={user.suspensionReason} />
        ) : null}
        <Divider />
        {user.status !== 'deleted' && (
          <DetailRow label={t('agent.user.email')} value={user.email} />
        )}
        {user.phone ? (
          <DetailRow label={t('agent.user.phone')} value={formatPhone(user.phone)} />
        ) : null}
        <DetailRow label={t('agent.user.joined')} value={formatDate(user.createdAt)} />
        {isLiveDeliverer && (
          <>
            <Divider />
            <StatRow
              stats={[
                { label: t('agent.user.balance'), value: formatMoney(user.balanceCents) },
                {
                  label: t('agent.user.rating'),
                  value: user.averageRating === null ? '–' : formatRating(user.averageRating),
                },
                {
                  label: t('agent.user.lateCancellations'),
                  value: formatNumber(user.lateCancellationCount),
                },
              ]}
            />
          </>
        )}
      </Card>
      {isLiveDeliverer && (
        <RowGroup>
          <ListRow
            icon={Wallet}
            title={t('agent.adjustment.title')}
            disabled={isOffline}
            onPress={() => navigation.navigate('Adjustment', { userId: user.id })}
          />
          <ActionRow
            action={accountAction}
            onPress={() =>
              navigation.navigate('AccountAction', { userId: user.id, action: accountAction })
            }
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
