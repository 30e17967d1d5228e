import { type ReactElement, useState } from 'react';

import { QueryState } from '../../components/data/QueryState';
import { Screen } from '../../components/navigation';
import { useStoreProfile } from '../../hooks/queries/store';

import { NewOrderForm } from './form/NewOrderForm';
import { NewOrderHeader } from './form/NewOrderHeader';

export function NewOrderScreen(): ReactElement {
  const store = useStoreProfile();
  // A new key remounts the form: empty, and scrolled to its top.
  const [publishedCount, setPublishedCount] = useState(0);

  if (!store.data) {
    return (
      <Screen header={<NewOrderHeader />}>
        <QueryState query={store}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <NewOrderForm
      key={publishedCount}
      timeZone={store.data.timeZone}
      onPublished={() => setPublishedCount(publishedCount + 1)}
    />
  );
}
