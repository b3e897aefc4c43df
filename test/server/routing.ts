import type {Transaction} from './Transaction';

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface HttpRequest {
  method: string;
  url: URL;
  body: unknown;
  accessToken: string;
  businessId: string;
}

/** Returns the handler for `request`, or undefined if the route does not match it. */
export type Route<Context = Transaction> = (
  request: HttpRequest,
) => ((context: Context) => unknown) | undefined;

/** `Data` is the generated request type of the operation, such as `CreateSaleData`. */
export function defineRoute<Data extends {url: string}, Context = Transaction>(
  method: Method,
  urlTemplate: Data['url'],
  handleRequest: (context: Context, data: Data) => unknown,
): Route<Context> {
  const pattern = new RegExp(
    `^${urlTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  );
  return request => {
    const match = pattern.exec(request.url.pathname);
    if (!match || request.method !== method) {
      return undefined;
    }
    const data: unknown = {
      body: request.body,
      path: match.groups,
      query: Object.fromEntries(request.url.searchParams),
    };
    return context => handleRequest(context, data as Data);
  };
}

export function findHandler<Context>(
  routes: Route<Context>[],
  request: HttpRequest,
) {
  return routes.map(route => route(request)).find(Boolean);
}
