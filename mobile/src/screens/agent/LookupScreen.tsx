import PackageSearch from 'lucide-react-native/icons/package-search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { EmptyState, SearchField, SkeletonList } from '../../components/ui';
import { useLookup } from '../../hooks/queries/agent';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

import { LookupResults } from './LookupResults';

const MAX_SEARCH_LENGTH = 254;

export function LookupScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const lookup = useLookup(search);

  return (
    <Screen
      header={
        <TabHeader title={t('agent.lookup.title')} actions={<HeaderActions />}>
          <SearchField
            onHeader
            placeholder={t('agent.lookup.placeholder')}
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </TabHeader>
      }
      banner={<OfflineBanner updatedAt={lookup.dataUpdatedAt} />}
      onRefresh={search ? lookup.refetch : undefined}
    >
      {search ? (
        <QueryState query={lookup} skeleton={<SkeletonList variant="row" count={3} />}>
          {(result) => <LookupResults result={result} />}
        </QueryState>
      ) : (
        <EmptyState
          icon={PackageSearch}
          title={t('agent.lookup.introTitle')}
          message={t('agent.lookup.introMessage')}
        />
      )}
    </Screen>
  );
}
