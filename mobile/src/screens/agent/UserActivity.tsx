import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../components/ui';
import type { AgentUser } from '../../hooks/queries/agent';
import { formatDateTime } from '../../utils/dates';
import { formatSignedMoney } from '../../utils/money';

import { DeliveryRow } from './DeliveryRow';
import { RowSection } from './RowSection';

export function UserActivity({ user }: { user: AgentUser }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowSection title={t('agent.user.actions')}>
        {user.recentActions.map(({ id, type, reason, agentName, amountCents, createdAt }) => (
          <ListRow
            key={id}
            title={t(`agent.user.actionType.${type}`)}
            subtitle={`${reason}\n${agentName} · ${formatDateTime(createdAt)}`.trim()}
            value={amountCents === null ? undefined : formatSignedMoney(amountCents)}
          />
        ))}
      </RowSection>
      <RowSection title={t('agent.latestDeliveries')}>
        {user.recentDeliveries.map((delivery) => (
          <DeliveryRow key={delivery.id} delivery={delivery} />
        ))}
      </RowSection>
      <RowSection title={t('agent.user.transactions')}>
        {user.recentTransactions.map(({ id, type, status, amountCents, createdAt }) => (
          <ListRow
            key={id}
            title={t(`agent.user.transactionType.${type}`)}
            subtitle={formatDateTime(createdAt)}
            value={formatSignedMoney(amountCents)}
            valueTone={amountCents > 0 ? 'success' : 'default'}
            trailing={
              (status === 'pending' || status === 'failed') && (
                <Pill
                  label={t(`agent.user.transactionStatus.${status}`)}
                  tone={status === 'failed' ? 'error' : 'warning'}
                />
              )
            }
          />
        ))}
      </RowSection>
    </>
  );
}
