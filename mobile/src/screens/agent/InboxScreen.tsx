import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { PagedList } from '../../components/data/PagedList';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { EmptyState, SegmentedControl, SkeletonList } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { type InboxFilter, useInbox } from '../../hooks/queries/agent';

import { ThreadCard } from './ThreadCard';

const FILTERS: InboxFilter[] = ['open', 'mine', 'resolved'];

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InboxFilter>('open');
  const inbox = useInbox(filter);

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('agent.inbox.title')} actions={<HeaderActions />} />}
      banner={<OfflineBanner updatedAt={inbox.dataUpdatedAt} />}
    >
      <View style={styles.filters}>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`agent.inbox.${value}.label`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={inbox}
        items={inbox.data?.results}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        skeleton={<SkeletonList variant="row" count={5} />}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            icon={Inbox}
            title={t(`agent.inbox.${filter}.emptyTitle`)}
            message={t(`agent.inbox.${filter}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingTop: spacing.sm },
});
