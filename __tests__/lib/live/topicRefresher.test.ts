import { createTopicRefresher, MIN_REFRESH_INTERVAL_MS } from '@/lib/live/topicRefresher';

it('merges a burst into one immediate and one trailing refresh', async () => {
  const refreshTopic = jest.fn().mockResolvedValue(undefined);
  const { markStale } = createTopicRefresher(refreshTopic);

  for (let index = 0; index < 10; index += 1) markStale(['cash']);
  await jest.runAllTimersAsync();

  expect(refreshTopic).toHaveBeenCalledTimes(2);
});

it('holds back only the topic whose refresh is still running', async () => {
  const refreshTopic = jest.fn(() => new Promise(() => {}));
  const { markStale } = createTopicRefresher(refreshTopic);
  markStale(['cash']);

  markStale(['cash', 'approvals']);
  await jest.advanceTimersByTimeAsync(MIN_REFRESH_INTERVAL_MS * 10);

  expect(refreshTopic.mock.calls).toEqual([['cash'], ['approvals']]);
});

it('refreshes again after a failed refresh', async () => {
  const refreshTopic = jest.fn().mockRejectedValue(new Error('offline'));
  const { markStale } = createTopicRefresher(refreshTopic);
  markStale(['cash']);
  await jest.runAllTimersAsync();

  markStale(['cash']);

  expect(refreshTopic).toHaveBeenCalledTimes(2);
});

it('drops the trailing refresh when stopped', async () => {
  const refreshTopic = jest.fn().mockResolvedValue(undefined);
  const { markStale, stop } = createTopicRefresher(refreshTopic);
  markStale(['cash', 'cash']);

  stop();
  await jest.runAllTimersAsync();

  expect(refreshTopic).toHaveBeenCalledTimes(1);
});
