import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, RowGroup, SectionTitle } from '../../components/ui';
import type { FaqEntry } from '../../hooks/queries/faq';

import { FaqItem } from './FaqItem';
import { searchFaq } from './searchFaq';

type FaqListProps = { entries: readonly FaqEntry[]; search: string };

export function FaqList({ entries, search }: FaqListProps): ReactElement {
  const { t } = useTranslation();
  const matches = searchFaq(entries, search);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon={search ? SearchX : LifeBuoy}
        title={search ? t('help.faq.noMatchTitle', { search }) : t('help.faq.emptyTitle')}
        message={t(search ? 'help.faq.noMatchMessage' : 'help.faq.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title={search ? t('help.faq.matchCount', { count: matches.length }) : t('help.faq.title')}
      />
      <RowGroup>
        {matches.map((entry) => (
          <FaqItem key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}
