import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPage, mockApi, renderScreen } from '../../../test';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../services/api';

import { PagedList } from './PagedList';

function ListScreen() {
  const query = usePagedQuery({
    queryKey: ['notifications'],
    queryFn: () => api.get('/notifications'),
  });
  return (
    <PagedList
      query={query}
      items={query.data?.results}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <Text>{item.title}</Text>}
      empty={<Text>No rows</Text>}
    />
  );
}

const FIRST_ROW = { id: '1', title: 'First row' };

test('shows the empty state when the first page has no rows', async () => {
  mockApi.onGet('/notifications').reply(200, buildPage([]));

  renderScreen(ListScreen);

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

test('appends the next page when the end is reached', async () => {
  const nextUrl = 'http://internal-host/notifications?cursor=abc';
  mockApi.onGet('/notifications').reply(200, buildPage([FIRST_ROW], nextUrl));
  mockApi
    .onGet('/notifications?cursor=abc')
    .reply(200, buildPage([{ id: '2', title: 'Second row' }]));
  renderScreen(ListScreen);

  fireEvent(await screen.findByText('First row'), 'endReached');

  expect(await screen.findByText('Second row')).toBeOnTheScreen();
});

test('loads the rows when the user retries after an error', async () => {
  mockApi.onGet('/notifications').reply(500);
  renderScreen(ListScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi.onGet('/notifications').reply(200, buildPage([FIRST_ROW]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('First row')).toBeOnTheScreen();
});

test('explains the missing connection when there is no cached copy', async () => {
  mockApi.onGet('/notifications').timeout();

  renderScreen(ListScreen);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
