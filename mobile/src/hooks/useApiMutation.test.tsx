import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createTestQueryClient } from '../../test/queryClient';

import { useApiMutation } from './useApiMutation';

function renderMutation() {
  const queryClient = createTestQueryClient();
  const sendRequest = jest.fn<Promise<void>, [amount: number, idempotencyKey: string]>();
  const { result } = renderHook(
    () => useApiMutation({ mutationFn: sendRequest, invalidates: ['wallet'] }),
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );
  return {
    queryClient,
    sendRequest,
    submit: (...amounts: number[]) =>
      act(() => Promise.allSettled(amounts.map((amount) => result.current.mutateAsync(amount)))),
    countKeys: () => new Set(sendRequest.mock.calls.map(([, key]) => key)).size,
  };
}

test('sends one request for a double tap', async () => {
  const { sendRequest, submit } = renderMutation();

  await submit(500, 500);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('sends concurrent requests for different inputs, with different keys', async () => {
  const { countKeys, submit } = renderMutation();

  await submit(500, 600);

  expect(countKeys()).toBe(2);
});

test('repeats the key when the user retries a failed input', async () => {
  const { countKeys, sendRequest, submit } = renderMutation();
  sendRequest.mockRejectedValueOnce(new Error('Unreachable.'));
  await submit(500);

  await submit(500);

  expect(sendRequest).toHaveBeenCalledTimes(2);
  expect(countKeys()).toBe(1);
});

test('uses a new key for the same input after a success', async () => {
  const { countKeys, submit } = renderMutation();
  await submit(500);

  await submit(500);

  expect(countKeys()).toBe(2);
});

test('does not replay an offline attempt on reconnection', async () => {
  const { queryClient, sendRequest, submit } = renderMutation();
  sendRequest.mockRejectedValue(new Error('Unreachable.'));
  onlineManager.setOnline(false);
  await submit(500);

  onlineManager.setOnline(true);
  await queryClient.resumePausedMutations();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('invalidates its topics after a failure', async () => {
  const { queryClient, sendRequest, submit } = renderMutation();
  queryClient.setQueryData(['wallet', 'balance'], 1240);
  sendRequest.mockRejectedValue(new Error('Conflict.'));

  await submit(500);

  expect(queryClient.getQueryState(['wallet', 'balance'])?.isInvalidated).toBe(true);
});
