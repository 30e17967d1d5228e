import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, SearchField } from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import { useFaq } from '../../hooks/queries/faq';
import type { ScreenProps } from '../../navigation/types';

import { FaqList } from './FaqList';
import { FaqSkeleton } from './FaqSkeleton';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const faq = useFaq();
  const [search, setSearch] = useState('');

  return (
    <Screen
      header={
        <StackHeader title={t('help.title')}>
          <SearchField
            onHeader
            placeholder={t('help.faq.search')}
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
        </StackHeader>
      }
      banner={<OfflineBanner updatedAt={faq.dataUpdatedAt} />}
      footer={
        role !== 'agent' && (
          <Button
            icon={MessageCircle}
            label={t('help.contact')}
            onPress={() => navigation.navigate('Chat', undefined, { pop: true })}
          />
        )
      }
      onRefresh={faq.refetch}
    >
      <QueryState query={faq} skeleton={<FaqSkeleton />}>
        {({ results }) => <FaqList entries={results} search={search.trim()} />}
      </QueryState>
    </Screen>
  );
}
