import {fillPath, type Route} from '@companion/contract';
import {URLSearchParams} from 'whatwg-url-minimum';

export interface RouteParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export const formEncode = (values: Record<string, unknown>) =>
  new URLSearchParams(
    Object.entries(values).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();

export function routeUrl(
  baseUrl: string,
  route: Route,
  {params, query = {}}: RouteParts,
) {
  const search = formEncode(query);
  return (
    baseUrl.replace(/\/+$/, '') +
    fillPath(route, params) +
    (search && `?${search}`)
  );
}
