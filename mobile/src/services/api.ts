import type { AxiosRequestConfig } from 'axios';

import type {
  FormOptions,
  JsonOptions,
  Method,
  OptionsArgument,
  PathFor,
  ResponseBody,
  TransportOptions,
} from './apiTypes';
import { httpClient } from './httpClient';

export type { Page, Schema } from './apiTypes';

const UPLOAD_TIMEOUT_MS = 60_000;

type RequestOptions = TransportOptions & {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
};

function buildConfig(template: string, options: RequestOptions = {}): AxiosRequestConfig {
  const { path = {}, query, body, signal, idempotencyKey } = options;
  return {
    url: template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(`${path[name]}`)),
    params: query,
    data: body,
    signal,
    headers: { 'Idempotency-Key': idempotencyKey },
  };
}

function createSender<M extends Method>(method: M) {
  return async <P extends PathFor<M>>(
    template: P,
    ...[options]: OptionsArgument<JsonOptions<M, P>>
  ): Promise<ResponseBody<M, P>> => {
    const config = buildConfig(template, options as RequestOptions);
    return (await httpClient.request({ ...config, method })).data;
  };
}

async function postForm<P extends PathFor<'post'>>(
  template: P,
  options: FormOptions<P>,
): Promise<ResponseBody<'post', P>> {
  const { url = template, data, ...config } = buildConfig(template, options as RequestOptions);
  return (await httpClient.postForm(url, data, { ...config, timeout: UPLOAD_TIMEOUT_MS })).data;
}

/** Requests typed by the server's OpenAPI file. Each resolves to the body or throws `ApiError`. */
export const api = {
  get: createSender('get'),
  post: createSender('post'),
  put: createSender('put'),
  patch: createSender('patch'),
  delete: createSender('delete'),
  postForm,
};
