import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';

import { ACTION_APPEARANCES, type AgentAction } from './actionAppearances';

type ActionRowProps = { action: AgentAction; onPress: () => void };

export function ActionRow({ action, onPress }: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ListRow
      {...ACTION_APPEARANCES[action]}
      title={t(`agent.actions.${action}.title`)}
      disabled={isOffline}
      onPress={onPress}
    />
  );
}
