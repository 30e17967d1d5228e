import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Text } from '../ui';

/** The line below a footer's main button. While offline, it says why the button is disabled. */
export function FooterHint({ text }: { text?: string }): ReactElement | null {
  const { t } = useTranslation();
  const hint = useIsOffline() ? t('shell.offline.actionUnavailable') : text;
  return hint ? (
    <Text variant="small" tone="secondary" align="center">
      {hint}
    </Text>
  ) : null;
}
