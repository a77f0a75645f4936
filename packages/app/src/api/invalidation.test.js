import { QueryObserver } from '@tanstack/react-query';

import { invalidateChanges } from './invalidation';
import { createQueryClient } from './queryClient';

test.each([
  {
    meta: { resources: ['decision'] },
    change: { resource: 'decision', botId: 'a' },
    expected: true
  },
  {
    meta: { resources: ['decision'], botId: 'a' },
    change: { resource: 'decision', botId: 'a' },
    expected: true
  },
  {
    meta: { resources: ['decision'], botId: 'a' },
    change: { resource: 'decision', botId: null },
    expected: true
  },
  {
    meta: { resources: ['decision'], botId: 'a' },
    change: { resource: 'decision', botId: 'b' },
    expected: false
  },
  {
    meta: { resources: ['decision'] },
    change: { resource: 'device' },
    expected: false
  },
  { meta: undefined, change: { resource: 'decision' }, expected: false }
])(
  '$change invalidates a query with $meta: $expected',
  async ({ meta, change, expected }) => {
    const queryClient = createQueryClient({ gcTime: Infinity });
    await queryClient.fetchQuery({
      queryKey: ['subject'],
      queryFn: () => 1,
      meta
    });

    await invalidateChanges(queryClient, [change]);

    expect(queryClient.getQueryState(['subject']).isInvalidated).toBe(expected);
  }
);

test('a change during the first load is fetched after it', async () => {
  const queryClient = createQueryClient({ gcTime: Infinity });
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before')
    .mockResolvedValueOnce('after');
  const options = {
    queryKey: ['subject'],
    queryFn,
    meta: { resources: ['bot'] }
  };
  const unsubscribe = new QueryObserver(queryClient, options).subscribe(
    () => {}
  );

  await invalidateChanges(queryClient, [{ resource: 'bot' }]);
  unsubscribe();

  expect(queryClient.getQueryData(['subject'])).toBe('after');
});
