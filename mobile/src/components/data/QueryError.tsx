import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, getErrorMessage } from '../../services/apiError';
import { ErrorState } from '../ui/ErrorState';

type QueryErrorProps = { error: ApiError; onRetry: () => void };

export function QueryError({ error, onRetry }: QueryErrorProps): ReactElement {
  const { t } = useTranslation();
  const content = error.isUnreachable
    ? { icon: WifiOff, title: t('shell.offline.title'), message: t('shell.offline.message') }
    : { title: t('shell.errors.loadFailed'), message: getErrorMessage(error) };
  return <ErrorState {...content} onRetry={onRetry} />;
}
