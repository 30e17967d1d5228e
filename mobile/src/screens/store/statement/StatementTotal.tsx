import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/ui';
import type { Schema } from '../../../services/api';
import { formatMoney } from '../../../utils/money';

type StatementTotalProps = { statement: Schema<'Statement'> | undefined };

export function StatementTotal({ statement }: StatementTotalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="display" align="center">
        {statement ? formatMoney(statement.totalCents) : '–'}
      </Text>
      <Text variant="small" tone="secondary" align="center">
        {statement
          ? t('store.statement.owed', { count: statement.deliveryCount })
          : t('store.statement.tipsOwed')}
      </Text>
    </>
  );
}
