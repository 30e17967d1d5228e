import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useStatement } from '../../../hooks/queries/store';
import { formatMonth } from '../../../utils/plainDates';

import { StatementTotal } from './StatementTotal';
import { getCurrentMonth, shiftMonth } from './months';

type StatementSummaryProps = { month: string; onChangeMonth: (month: string) => void };

export function StatementSummary({ month, onChangeMonth }: StatementSummaryProps): ReactElement {
  const { t } = useTranslation();
  const statement = useStatement(month).data;

  return (
    <Card style={styles.card}>
      <View style={styles.monthRow}>
        <IconButton
          variant="tinted"
          icon={ChevronLeft}
          label={t('store.statement.previousMonth')}
          onPress={() => onChangeMonth(shiftMonth(month, -1))}
        />
        <Text role="heading" variant="cardTitle" align="center" style={styles.month}>
          {formatMonth(month)}
        </Text>
        <IconButton
          variant="tinted"
          icon={ChevronRight}
          label={t('store.statement.nextMonth')}
          disabled={month >= getCurrentMonth()}
          onPress={() => onChangeMonth(shiftMonth(month, 1))}
        />
      </View>
      <StatementTotal statement={statement} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.lg },
  monthRow: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textTransform: 'capitalize' },
});
