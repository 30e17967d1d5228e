import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../navigation';

import { OfflineBanner } from './OfflineBanner';
import { QueryState, type QueryStateProps } from './QueryState';

type QueryFallbackScreenProps = Omit<QueryStateProps<unknown>, 'children'> & { title: string };

/** The loading and error states of a screen whose header or footer also needs the data. */
export function QueryFallbackScreen({ title, ...state }: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />} banner={<OfflineBanner />}>
      <QueryState {...state}>{() => null}</QueryState>
    </Screen>
  );
}
