import {
  hashKey,
  type MutateOptions,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';

import type { ApiError } from '../services/apiError';
import type { QueryTopic } from '../services/queryClient';

type ApiMutationOptions<Response, Input> = Pick<
  UseMutationOptions<Response, ApiError, Input>,
  'mutationKey' | 'onSuccess' | 'onError'
> & {
  mutationFn: (input: Input, idempotencyKey: string) => Promise<Response>;
  /** Topics to refetch afterwards, also after a failure: a conflict means that they are stale. */
  invalidates?: QueryTopic[];
};

type Callbacks<Response, Input> = MutateOptions<Response, ApiError, Input>;

export type ApiMutation<Response, Input = void> = Omit<
  UseMutationResult<Response, ApiError, Input>,
  'mutate' | 'mutateAsync'
> & {
  mutate: (input: Input, callbacks?: Callbacks<Response, Input>) => void;
  mutateAsync: (input: Input, callbacks?: Callbacks<Response, Input>) => Promise<Response>;
};

/**
 * `useMutation` that sends one request for a double tap, and repeats the idempotency key of an
 * input until that input succeeds. A failed request is never queued or retried.
 */
export function useApiMutation<Response, Input = void>({
  mutationFn,
  invalidates = [],
  ...options
}: ApiMutationOptions<Response, Input>): ApiMutation<Response, Input> {
  const queryClient = useQueryClient();
  const idempotencyKeys = useRef(new Map<string, string>());
  const pendingRequests = useRef(new Map<string, Promise<Response>>());

  const mutation = useMutation<Response, ApiError, Input>({
    ...options,
    async mutationFn(input) {
      const inputHash = hashKey([input]);
      const idempotencyKey = idempotencyKeys.current.get(inputHash) ?? randomUUID();
      idempotencyKeys.current.set(inputHash, idempotencyKey);
      const response = await mutationFn(input, idempotencyKey);
      idempotencyKeys.current.delete(inputHash);
      return response;
    },
    onSettled() {
      invalidates.forEach((topic) => void queryClient.invalidateQueries({ queryKey: [topic] }));
    },
  });

  const { mutateAsync: sendRequest } = mutation;
  const mutateAsync = useCallback(
    (input: Input, callbacks?: Callbacks<Response, Input>) => {
      const inputHash = hashKey([input]);
      const request =
        pendingRequests.current.get(inputHash) ??
        sendRequest(input, callbacks).finally(() => pendingRequests.current.delete(inputHash));
      pendingRequests.current.set(inputHash, request);
      return request;
    },
    [sendRequest],
  );
  const mutate = useCallback(
    (input: Input, callbacks?: Callbacks<Response, Input>) => {
      // The failure is reported through `error` and `onError`.
      mutateAsync(input, callbacks).catch(() => undefined);
    },
    [mutateAsync],
  );

  return { ...mutation, mutate, mutateAsync };
}
