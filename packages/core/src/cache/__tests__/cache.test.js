import {approvalStepSchema, routes} from '@companion/contract';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import * as z from 'zod';
import {phone} from '../../../../../test/native/phone';
import {ErpError} from '../../network/failure';
import {createWorkspace} from '../../session/workspace';
import {erpClock} from '../../time/erpClock';
import {defineResource} from '../defineResource';
import {newest} from '../newest';
import {MAX_PAGES_WITHOUT_NEW_ROWS} from '../paging';
import {markStale} from '../staleness';
import {useResource} from '../useResource';

const HOUR = 3_600_000;
const TAGS = {approvals: 'a', requests: 'r', leave: 'l', setup: 's'};

const load = jest.fn();
const list = defineResource({
  name: 'list',
  topic: 'leave',
  features: ['leave'],
  schema: z.object({
    items: z.array(
      z.object({id: z.string(), status: approvalStepSchema.shape.status}),
    ),
  }),
  load: (_client, _arg, cursor) => load(cursor),
});

const page = (ids, nextCursor) => ({
  items: ids.map(id => ({id, status: 'waiting'})),
  nextCursor,
});
const endless = cursor => page([`${cursor}`], `${Number(cursor ?? 0) + 1}`);
const failWith = failure => load.mockRejectedValueOnce(new ErpError(failure));

let disk, profile, lifetime, workspace;

function start() {
  lifetime?.abort();
  lifetime = new AbortController();
  const store = {
    get: key => disk.entries.get(key),
    set(key, value) {
      if (disk.isFull) {
        throw new Error('No space left');
      }
      disk.entries.set(key, value);
    },
    remove: key => disk.entries.delete(key),
    keys: () => [...disk.entries.keys()],
    clear: () => disk.entries.clear(),
  };
  const call = async route => {
    expect(route).toBe(routes.getProfile);
    if (!profile) {
      throw new ErpError({kind: 'offline'});
    }
    return profile;
  };
  workspace = createWorkspace(
    {
      employee: profile,
      client: {call},
      stores: {cache: store},
      lifetime: lifetime.signal,
      onProfile() {},
    },
    [],
  );
}

const refetch = options =>
  workspace.dispatch(list.refetchIfStale(undefined, options));
const shownIds = () =>
  workspace
    .dispatch(list.peek())
    ?.flatMap(({value}) => value.items.map(({id}) => id));
const foreground = () => {
  phone.setAppState('background');
  phone.setAppState('active');
};
const show = () =>
  renderHook(() => useResource(list, undefined), {
    wrapper: ({children}) => (
      <Provider store={workspace.store}>{children}</Provider>
    ),
  }).result;

function holdNextReply() {
  let answer;
  load.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  return async value => {
    await waitFor(() => expect(load).toHaveBeenCalled());
    answer(value);
  };
}

beforeEach(() => {
  phone.reset();
  erpClock.restore(0);
  load.mockReset().mockResolvedValue(page(['a']));
  disk = {entries: new Map()};
  profile = {changeTags: TAGS};
  start();
});
afterEach(() => lifetime.abort());

describe('staleness', () => {
  test('a copy is fetched when missing, marked, old or forced, and after a start', async () => {
    await Promise.all([refetch(), refetch()]);
    workspace.dispatch(markStale('requests'));
    await refetch();
    expect(load).toHaveBeenCalledTimes(1);

    const reasons = [
      () => workspace.dispatch(markStale('leave')),
      () => erpClock.restore(HOUR),
      start,
    ];
    for (const [index, reason] of reasons.entries()) {
      reason();
      expect(shownIds()).toEqual(['a']);
      await refetch();
      expect(load).toHaveBeenCalledTimes(index + 2);
    }
    await refetch({force: true});
    expect(load).toHaveBeenCalledTimes(5);
  });

  test('a reply that was asked for before a mark does not satisfy it', async () => {
    const answer = holdNextReply();
    void refetch();
    await waitFor(() => expect(load).toHaveBeenCalled());
    workspace.dispatch(markStale('leave'));
    await Promise.all([refetch(), answer(page(['old']))]);
    expect(shownIds()).toEqual(['a']);
  });

  test('Retry-After holds back everything but the user', async () => {
    const busy = {kind: 'busy', retryAt: Date.now() + 60_000};
    failWith(busy);
    await refetch();
    expect(await refetch({force: true})).toEqual(busy);
    expect(load).toHaveBeenCalledTimes(1);
    expect(await refetch({byUser: true})).toBeUndefined();
    expect(shownIds()).toEqual(['a']);
  });

  test('a list that is scrolled far keeps its pages, and a long one waits', async () => {
    load.mockImplementation(async cursor => endless(cursor));
    const more = () => workspace.dispatch(list.loadMore());
    await refetch().then(more).then(more);
    const backAtTop = workspace.dispatch(list.keepPages());
    await refetch({force: true});
    expect([shownIds().length, load.mock.calls.length]).toEqual([3, 6]);

    await more();
    workspace.dispatch(markStale('leave'));
    await refetch();
    expect([shownIds().length, load.mock.calls.length]).toEqual([4, 7]);
    backAtTop();
    await refetch();
    expect(shownIds()).toHaveLength(1);
  });

  test('the newest copy wins, wherever it stands', () => {
    const copies = [{askedAt: 2}, undefined, {askedAt: 3}, {askedAt: 1}];
    expect(newest(copies)).toBe(copies[2]);
    expect(newest([undefined])).toBeUndefined();
  });
});

describe('on foreground', () => {
  test('an unchanged tag vouches for a copy of any age', async () => {
    await refetch();
    erpClock.restore(HOUR);
    profile = {changeTags: {...TAGS, requests: 'r2'}};
    foreground();
    await refetch();
    expect(load).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['its tag has changed', {changeTags: {...TAGS, leave: 'l2'}}],
    ['its tag is gone', {changeTags: {...TAGS, leave: null}}],
    ['the server has no tags', {}],
    ['the profile cannot be fetched', undefined],
  ])('a copy is fetched again each time %s', async (_, next) => {
    await refetch();
    profile = next;
    foreground();
    await refetch();
    expect(load).toHaveBeenCalledTimes(2);
  });

  test('a new tag does not vouch for a reply that was on its way', async () => {
    const answer = holdNextReply();
    const first = refetch();
    profile = {changeTags: {...TAGS, leave: 'l2'}};
    await waitFor(() => expect(load).toHaveBeenCalled());
    await workspace.refreshProfile();
    await Promise.all([first, answer(page(['old']))]);
    foreground();
    await refetch();
    expect(shownIds()).toEqual(['a']);
  });

  test('a tag that has come back does not vouch for a copy from in between', async () => {
    workspace.dispatch(markStale('leave'));
    load.mockResolvedValueOnce(page(['since undone']));
    await refetch();
    foreground();
    await refetch();
    expect(shownIds()).toEqual(['a']);
  });
});

test('what the server does not offer is not fetched, until it is offered', async () => {
  profile = {features: ['approvals']};
  start();
  const view = show();
  await act(() => view.current.refresh());
  await act(() => new Promise(resolve => setTimeout(resolve, 20)));
  expect(view.current).toMatchObject({isOffered: false, failure: undefined});
  expect(load).not.toHaveBeenCalled();

  profile = {features: ['approvals', 'leave']};
  await act(workspace.refreshProfile);
  await waitFor(() => expect(view.current.value).toEqual(page(['a'])));
});

describe('storage', () => {
  test('an unknown status survives a restart', async () => {
    const value = {items: [{id: 'a', status: 'unknown'}]};
    load.mockResolvedValue(value);
    await refetch();
    start();
    expect(workspace.dispatch(list.peekValue())).toEqual(value);
  });

  test('a refresh on a full disk keeps the stored copy', async () => {
    await refetch();
    disk.isFull = true;
    load.mockResolvedValue(page(['b']));
    await refetch({force: true});
    expect(shownIds()).toEqual(['b']);
    start();
    expect(shownIds()).toEqual(['a']);
  });

  test('making room empties the disk and not the screen', async () => {
    await refetch();
    workspace.services.persistedCache.clear();
    expect([disk.entries.size, shownIds()]).toEqual([0, ['a']]);
  });
});

describe('paging', () => {
  test('an empty page is followed by the next, with no scroll', async () => {
    const pages = [page([], '1'), page([], '2'), page(['a'], '3')];
    load.mockImplementation(async (cursor = 0) => pages[cursor]);
    const view = show();
    await waitFor(() => expect(shownIds()).toEqual(['a']));
    expect(view.current.moreFailure).toBeUndefined();
    expect(load).toHaveBeenCalledTimes(3);
  });

  test('the same rows under ever new cursors end in a failure', async () => {
    load.mockImplementation(async cursor => ({
      ...endless(cursor),
      items: page(['a']).items,
    }));
    const view = show();
    await waitFor(() => expect(view.current.value).toBeDefined());
    await act(() => view.current.loadMore());
    await waitFor(() =>
      expect(view.current.moreFailure).toEqual({kind: 'malformed'}),
    );
    await act(() => new Promise(resolve => setTimeout(resolve, 20)));
    expect(load).toHaveBeenCalledTimes(1 + MAX_PAGES_WITHOUT_NEW_ROWS);
  });
});
