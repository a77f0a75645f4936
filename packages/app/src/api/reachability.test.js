import { createQueryClient } from './queryClient';
import { MIN_REFETCH_INTERVAL_MS, monitorReachability } from './reachability';
import { useNetwork } from '../store/network';

jest.useFakeTimers();

let invalidateQueries;
let stopMonitor;

const loseAndRegainNetwork = () => {
  useNetwork.getState().setReachable(false);
  useNetwork.getState().setReachable(true);
  jest.advanceTimersByTime(0);
};

beforeEach(() => {
  const queryClient = createQueryClient();
  invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');
  stopMonitor = monitorReachability(queryClient);
});

afterEach(() => stopMonitor());

test('refetches at once when the API answers again', () => {
  loseAndRegainNetwork();

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('does not refetch again within the minimum interval', () => {
  loseAndRegainNetwork();

  loseAndRegainNetwork();
  jest.advanceTimersByTime(MIN_REFETCH_INTERVAL_MS - 1);

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('refetches once for all recoveries within the minimum interval', () => {
  loseAndRegainNetwork();

  loseAndRegainNetwork();
  loseAndRegainNetwork();
  jest.advanceTimersByTime(MIN_REFETCH_INTERVAL_MS * 2);

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});
