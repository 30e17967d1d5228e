import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountAction, useAgentUser } from '../../hooks/queries/agent';
import type { ScreenProps } from '../../navigation/types';

import { ReasonForm } from './ReasonForm';

export function AccountActionScreen({ route }: ScreenProps<'AccountAction'>): ReactElement {
  const { t } = useTranslation();
  const { userId, action } = route.params;
  const { data: user } = useAgentUser(userId);
  const mutation = useAccountAction(userId, action);
  return (
    <ReasonForm
      action={action}
      subject={user?.firstName}
      reasonHint={t(action === 'suspend' ? 'agent.reason.visibleToUser' : 'agent.reason.recorded')}
      performAction={(reason) => mutation.mutateAsync({ reason })}
    />
  );
}
