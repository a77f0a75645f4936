import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  maintainOfflineCache,
  MAX_CACHE_LENGTH,
  restoreOfflineCache,
  STORAGE_KEY
} from './offlineCache';
import { mergeFirstPage } from './pagedList';
import { createQueryClient } from './queryClient';
import { useSession } from '../store/session';

jest.useFakeTimers();

const BOTS = [{ name: 'Trend Rider' }];
const LIST_KEY = ['pagedList', '/bots/1/decisions'];
const LONG_LIST = {
  items: Array.from({ length: 500 }, (_, id) => ({ id })),
  nextCursor: 'after-499'
};

let queryClient;
let stopCache;

const fetchLiveQuery = (queryKey, queryFn) =>
  queryClient
    .fetchQuery({
      queryKey,
      queryFn,
      staleTime: 0,
      meta: { resources: ['bot'] }
    })
    .catch(() => {});

const saveQuery = async (queryKey, data) => {
  await fetchLiveQuery(queryKey, () => data);
  await jest.advanceTimersByTimeAsync(1000);
};

const restartApp = async () => {
  const restoredClient = createQueryClient();
  await restoreOfflineCache(restoredClient);
  return restoredClient;
};

beforeEach(async () => {
  await AsyncStorage.clear();
  useSession.setState({ token: 'header.first-session.signature' });
  queryClient = createQueryClient();
  stopCache = maintainOfflineCache(queryClient);
});

afterEach(() => stopCache());

test('restores data with the time at which it was fetched', async () => {
  const fetchedAt = Date.now();
  await saveQuery(['bots'], BOTS);

  const state = (await restartApp()).getQueryState(['bots']);

  expect(state).toMatchObject({ data: BOTS, dataUpdatedAt: fetchedAt });
});

test.each([
  { status: null, expected: BOTS },
  { status: 404, expected: undefined }
])(
  'a refetch that fails with status $status leaves $expected',
  async ({ status, expected }) => {
    await saveQuery(['bots'], BOTS);

    await fetchLiveQuery(['bots'], () =>
      Promise.reject(Object.assign(new Error(), { status }))
    );
    await jest.advanceTimersByTimeAsync(1000);

    expect((await restartApp()).getQueryData(['bots'])).toEqual(expected);
  }
);

test('keeps only the first page of a list', async () => {
  await saveQuery(LIST_KEY, LONG_LIST);

  expect((await restartApp()).getQueryData(LIST_KEY).items).toHaveLength(30);
});

test('a restored list pages on from the next fetch', async () => {
  await saveQuery(LIST_KEY, LONG_LIST);
  const page = { items: LONG_LIST.items.slice(0, 20), nextCursor: 'after-19' };

  expect(
    mergeFirstPage((await restartApp()).getQueryData(LIST_KEY), page)
  ).toEqual(page);
});

test("leaves out a decision's snapshot", async () => {
  await saveQuery(['decision', '1'], { contextSnapshot: {} });

  expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain(
    'contextSnapshot'
  );
});

test('drops the oldest query at the size limit', async () => {
  const text = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  await saveQuery(['bot', 'older'], text);
  await saveQuery(['bot', 'newer'], text);

  const queries = (await restartApp()).getQueryCache().getAll();

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['bot', 'newer']]);
});

test('writes once for a burst of changes', async () => {
  AsyncStorage.setItem.mockClear();

  await Promise.all(
    ['1', '2', '3'].map(botId => fetchLiveQuery(['bot', botId], () => BOTS[0]))
  );
  await jest.advanceTimersByTimeAsync(5000);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('sign-out deletes the copy, also with a save pending', async () => {
  await saveQuery(['bots'], BOTS);
  await fetchLiveQuery(['bots'], () => BOTS);

  useSession.setState({ token: null });
  await jest.advanceTimersByTimeAsync(1000);

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

test("does not restore another session's copy", async () => {
  await saveQuery(['bots'], BOTS);
  stopCache();

  useSession.setState({ token: 'header.second-session.signature' });

  expect((await restartApp()).getQueryData(['bots'])).toBeUndefined();
});

test("does not store the token's signature", async () => {
  await saveQuery(['bots'], BOTS);

  expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('signature');
});
