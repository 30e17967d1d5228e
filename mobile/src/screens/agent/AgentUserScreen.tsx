import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, IconButton } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useAgentUser, useUserThread } from '../../hooks/queries/agent';
import { useContactActions } from '../../hooks/useContactActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';

import { UserActivity } from './UserActivity';
import { UserOverview } from './UserOverview';

export function AgentUserScreen({ navigation, route }: ScreenProps<'AgentUser'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { userId } = route.params;
  const query = useAgentUser(userId);
  const userThread = useUserThread();
  const { callPhone } = useContactActions();
  const phone = query.data?.phone;
  const canChat = query.data?.status === 'active' || query.data?.status === 'suspended';

  function openThread(): void {
    userThread.mutate(userId, {
      onSuccess: ({ id }) => navigation.navigate('AgentThread', { threadId: id }, { pop: true }),
      onError: (error) => toast.showError(error.message),
    });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('agent.user.title')}
          right={
            phone ? (
              <IconButton
                icon={Phone}
                label={t('agent.user.call')}
                variant="onPrimary"
                onPress={() => callPhone(phone)}
              />
            ) : null
          }
        />
      }
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={
        canChat && (
          <Button
            icon={MessageCircle}
            label={t('agent.user.openThread')}
            loading={userThread.isPending}
            disabled={isOffline}
            onPress={openThread}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(user) => (
          <>
            <UserOverview user={user} />
            <UserActivity user={user} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
