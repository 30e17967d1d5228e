import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { createStyles, useTheme } from '../../context/ThemeContext';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { Button } from '../ui/Button';

export function NextPageFooter({
  query,
}: {
  query: PagedQueryResult<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('shell.list.loadingMore')}
        color={colors.primary.text}
        style={styles.footer}
      />
    );
  }
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t(query.isFetchNextPageError ? 'shell.list.retryMore' : 'shell.list.showMore')}
      onPress={() => void query.fetchNextPage()}
      style={styles.footer}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ footer: { marginVertical: spacing.md } }));
