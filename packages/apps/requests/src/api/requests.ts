import {
  requestKindSchema,
  routes,
  type FiledRequest,
  type RequestKind,
  type KnownStatus,
} from '@companion/contract';
import {defineResource, rowsOf, type AppThunk} from '@companion/core';

export interface RequestFilter {
  status?: KnownStatus;
  kind?: RequestKind;
}

export const ALL_REQUESTS: RequestFilter = {};

export const requestList = defineResource({
  name: 'requests',
  topic: 'requests',
  features: requestKindSchema.options,
  schema: routes.listRequests.reply,
  load: (client, filter: RequestFilter, cursor) =>
    client.call(routes.listRequests, {query: {...filter, cursor}}),
});

export const requestSearch = defineResource({
  name: 'requestSearch',
  topic: 'requests',
  features: ['requestSearch'],
  schema: routes.listRequests.reply,
  load: (client, search: RequestFilter & {q: string}, cursor) =>
    client.call(routes.listRequests, {query: {...search, cursor}}),
  persist: false,
});

export const requestDetail = defineResource({
  name: 'request',
  topic: 'requests',
  schema: routes.getRequest.reply,
  load: (client, id: string) => client.call(routes.getRequest, {params: {id}}),
  // It is opened to see whether anything has happened.
  maxAgeMs: 0,
});

export const passesFilter = (
  request: FiledRequest,
  {status, kind}: RequestFilter,
) => (!status || request.status === status) && (!kind || request.kind === kind);

/** Moves a request into the cached lists where it now belongs, and out of the others. */
export const updateCachedLists =
  (request: FiledRequest): AppThunk =>
  dispatch => {
    for (const search of dispatch(requestSearch.cachedArgs())) {
      dispatch(
        requestSearch.patch(search, page => ({
          ...page,
          items: page.items
            .map(row => (row.id === request.id ? request : row))
            .filter(row => passesFilter(row, search)),
        })),
      );
    }
    const submitted = Date.parse(request.submittedAt);
    const filters = dispatch(requestList.cachedArgs()).filter(({kind}) =>
      passesFilter(request, {kind}),
    );
    for (const filter of filters) {
      let needsPlace = passesFilter(request, filter);
      dispatch(
        requestList.patch(filter, page => {
          const items = page.items.filter(({id}) => id !== request.id);
          const older = items.findIndex(
            row => Date.parse(row.submittedAt) <= submitted,
          );
          const wasHere = items.length < page.items.length;
          if (needsPlace && (older >= 0 || wasHere || !page.nextCursor)) {
            items.splice(older >= 0 ? older : items.length, 0, request);
            needsPlace = false;
          }
          return {...page, items};
        }),
      );
    }
  };

/** Every request that the phone has, in a list or by itself, each as it was last seen. */
export const cachedRequests = (): AppThunk<FiledRequest[]> => dispatch => {
  const lists = dispatch(requestList.cachedArgs()).flatMap(
    filter => dispatch(requestList.peek(filter)) ?? [],
  );
  const details = dispatch(requestDetail.cachedArgs())
    .flatMap(id => dispatch(requestDetail.peek(id)) ?? [])
    .map(page => ({...page, value: {items: [page.value]}}));
  return rowsOf<FiledRequest>(
    [...lists, ...details].sort((one, other) => other.askedAt - one.askedAt),
  );
};
