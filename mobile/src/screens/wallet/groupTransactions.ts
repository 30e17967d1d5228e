import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Transaction } from '../../hooks/queries/wallet';
import { i18n } from '../../locales/i18n';
import { formatMonth, toLocalDate, toPlainDate } from '../../utils/plainDates';
import { getToday, toWallClock } from '../../utils/timeZones';

export type GroupedTransaction = {
  transaction: Transaction;
  groupTitle: string;
  isFirst: boolean;
  isLast: boolean;
};

function getGroupTitle(date: string, monday: string): string {
  if (date >= monday) return i18n.t('wallet.groups.thisWeek');
  const month = formatMonth(date);
  return month.charAt(0).toUpperCase() + month.slice(1);
}

/** Groups `transactions`, which are newest first, into the current week and then months. */
export function groupTransactions(transactions: readonly Transaction[]): GroupedTransaction[] {
  const monday = toPlainDate(startOfISOWeek(toLocalDate(getToday())));
  const rows = transactions.map((transaction) => ({
    transaction,
    groupTitle: getGroupTitle(toWallClock(transaction.createdAt).date, monday),
  }));
  return rows.map((row, index) => ({
    ...row,
    isFirst: row.groupTitle !== rows[index - 1]?.groupTitle,
    isLast: row.groupTitle !== rows[index + 1]?.groupTitle,
  }));
}
