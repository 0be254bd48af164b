import { persistQueries, queryClient } from './queryClient';

test('a cache too large for one storage entry keeps its newest responses', async () => {
  jest.useFakeTimers();
  const response = 'x'.repeat(400_000);
  const stopPersisting = await persistQueries('user-1');
  for (const name of ['oldest', 'older', 'newest']) {
    queryClient.setQueryData([name], response);
    await jest.advanceTimersByTimeAsync(2000);
  }
  stopPersisting();

  const stopRestored = await persistQueries('user-1');
  const restoredKeys = queryClient.getQueriesData({}).flatMap(([queryKey]) => queryKey);
  stopRestored();

  expect(restoredKeys).toEqual(['newest', 'older']);
});
