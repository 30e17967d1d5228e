import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, ListRow } from '../../components/ui';
import type { Schema } from '../../services/api';

import { DeliveryRow } from './DeliveryRow';
import { RowSection } from './RowSection';
import { describeUser } from './describeUser';

export function LookupResults({ result }: { result: Schema<'LookupResult'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { users, deliveries } = result;

  if (users.length === 0 && deliveries.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('agent.lookup.emptyTitle')}
        message={t('agent.lookup.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RowSection title={t('agent.lookup.account')}>
        {users.map((user) => (
          <ListRow
            key={user.id}
            leading={<Avatar name={user.firstName} />}
            title={user.firstName}
            subtitle={`${describeUser(user)}\n${user.email}`}
            onPress={() => navigation.navigate('AgentUser', { userId: user.id })}
          />
        ))}
      </RowSection>
      <RowSection title={t('agent.latestDeliveries')}>
        {deliveries.map((delivery) => (
          <DeliveryRow key={delivery.id} delivery={delivery} />
        ))}
      </RowSection>
    </>
  );
}
