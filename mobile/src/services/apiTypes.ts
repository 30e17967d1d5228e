import type { FilePart } from '../adapters/types';

import type { components, paths } from './generated/api';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept the method `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

type GetParameters<O> = O extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type GetContent<Message, MediaType extends string> = Message extends {
  content: Record<MediaType, infer Content>;
}
  ? Content
  : never;

type GetJsonBody<O> = O extends { requestBody: infer Body }
  ? { body: GetContent<Body, 'application/json'> }
  : {
      body?: O extends { requestBody?: infer Body } ? GetContent<Body, 'application/json'> : never;
    };

/** OpenAPI's binary fields are generated as strings, so each string field also accepts a file. */
type AllowFiles<Fields> = {
  [Name in keyof Fields]: Fields[Name] | (string extends Fields[Name] ? FilePart : never);
};

type GetFormBody<O> = O extends { requestBody?: infer Body }
  ? { body: AllowFiles<GetContent<Body, 'multipart/form-data'>> }
  : never;

type GetResponseContent<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : void;

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses }
    ? GetResponseContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type TransportOptions = { signal?: AbortSignal; idempotencyKey?: string };

export type JsonOptions<M extends Method, P extends keyof paths> = TransportOptions &
  GetParameters<Operation<M, P>> &
  GetJsonBody<Operation<M, P>>;

export type FormOptions<P extends keyof paths> = TransportOptions &
  GetParameters<Operation<'post', P>> &
  GetFormBody<Operation<'post', P>>;

/** The `options` argument is optional when it has no required property. */
export type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

export type Page<Item> = { results: Item[]; next: string | null };
