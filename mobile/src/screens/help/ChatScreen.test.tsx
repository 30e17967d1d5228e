import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  createFakeDevice,
  createFakePermission,
  getRequestBodies,
  getRequests,
  mockApi,
  renderScreen,
} from '../../../test';
import { buildMessage } from '../../../test/support';
import type { ChatMessage } from '../../hooks/queries/chat';

import { ChatScreen } from './ChatScreen';

const PHOTO_PROMPT = 'A photo of the damage helps us answer faster.';
const DAMAGE_REPORT = buildMessage({
  id: 'report-1',
  kind: 'report',
  reason: 'damaged_goods',
  text: 'You reported damaged goods',
});

function mockChat(messages: ChatMessage[], unreadCount = 0): void {
  mockApi.onGet('/chat').reply(200, buildPage(messages));
  mockApi.onGet('/chat/thread').reply(200, { unreadCount, delivery: null });
}

async function sendText(text: string): Promise<void> {
  await screen.findByText('How can we help?');
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function listSentKeys(): string[] {
  return getRequests('post', '/chat').map(({ headers }) => headers?.['Idempotency-Key']);
}

// With real timers, FlatList updates its rendered range outside `act`.
jest.useFakeTimers();

beforeEach(() => mockChat([]));

test('shows a message as sending until the server confirms it', async () => {
  mockApi.onPost('/chat').reply(200, buildMessage());
  renderScreen(ChatScreen);

  await sendText('Hello');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(await screen.findByText('17:52')).toBeOnTheScreen();
});

test('repeats the idempotency key when a failed message is retried', async () => {
  mockApi.onPost('/chat').networkErrorOnce().onPost('/chat').reply(201, buildMessage());
  renderScreen(ChatScreen);
  await sendText('Hello');

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await screen.findByText('17:52');
  const [firstKey] = listSentKeys();
  expect(listSentKeys()).toEqual([firstKey, firstKey]);
});

test('shows a message once when it was stored but its response was lost', async () => {
  mockApi.onPost('/chat').networkError();
  const { queryClient } = renderScreen(ChatScreen);
  await sendText('Hello');
  await screen.findByText('Not sent');

  mockChat([buildMessage({ text: 'Hello', clientId: listSentKeys()[0] })]);
  await act(() => queryClient.invalidateQueries({ queryKey: ['chat'] }));

  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('asks before leaving when a message is not sent', async () => {
  mockApi.onPost('/chat').networkError();
  renderScreen(ChatScreen);
  await sendText('Hello');
  await screen.findByText('Not sent');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('marks the latest message as read when there are unread messages', async () => {
  mockChat([buildMessage({ id: 'reply-2', kind: 'agent' }), buildMessage()], 1);
  mockApi.onPost('/chat/read').reply(204);

  renderScreen(ChatScreen);

  await waitFor(() =>
    expect(getRequestBodies('post', '/chat/read')).toEqual([{ messageId: 'reply-2' }]),
  );
});

test('asks for a photo after a damage report', async () => {
  mockChat([buildMessage(), DAMAGE_REPORT]);

  renderScreen(ChatScreen);

  expect(await screen.findByText(PHOTO_PROMPT)).toBeOnTheScreen();
});

test('stops asking for a photo once one was sent', async () => {
  mockChat([buildMessage({ photoUrl: 'https://api.test/chat/photos/1' }), DAMAGE_REPORT]);

  renderScreen(ChatScreen);

  await screen.findByRole('button', { name: 'Open the photo' });
  expect(screen.queryByText(PHOTO_PROMPT)).toBeNull();
});

test('offers the settings instead of the camera when its permission is denied', async () => {
  const device = createFakeDevice();
  device.camera = createFakePermission('denied');
  renderScreen(ChatScreen, { device });
  await screen.findByText('How can we help?');

  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(device.pickers.pickPhoto).not.toHaveBeenCalled();
});

test('shows the earlier messages of the next page', async () => {
  mockApi.onGet('/chat').reply(200, buildPage([buildMessage()], 'https://api.test/chat?cursor=2'));
  mockApi.onGet('/chat?cursor=2').reply(200, buildPage([DAMAGE_REPORT]));
  renderScreen(ChatScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('You reported damaged goods')).toBeOnTheScreen();
});
