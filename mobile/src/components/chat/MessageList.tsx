import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { formatPlainDay } from '../../utils/dates';
import { NextPageFooter } from '../data/NextPageFooter';
import { Text } from '../ui';

import { PendingMessageView } from './PendingMessageView';
import { StoredMessageView } from './StoredMessageView';
import type { MessageRow } from './messageRows';
import type { PendingMessage } from './usePendingMessages';

type MessageListProps = {
  query: PagedQueryResult<unknown>;
  rows: MessageRow[];
  onRetry: (message: PendingMessage) => void;
  onDiscard: (clientId: string) => void;
};

export function MessageList({ query, rows, onRetry, onDiscard }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<MessageRow>>(null);
  const latestPendingKey = rows[0]?.type === 'pending' ? rows[0].key : undefined;

  useEffect(() => {
    if (latestPendingKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestPendingKey]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderRow({ item: row }: { item: MessageRow }): ReactElement {
    switch (row.type) {
      case 'day':
        return (
          <Text variant="small" tone="secondary" align="center">
            {formatPlainDay(row.date)}
          </Text>
        );
      case 'stored':
        return <StoredMessageView message={row.message} />;
      case 'pending':
        return (
          <PendingMessageView
            message={row.message}
            onRetry={() => onRetry(row.message)}
            onDiscard={() => onDiscard(row.message.clientId)}
          />
        );
    }
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={renderRow}
      ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so flex-end starts a short conversation at the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
