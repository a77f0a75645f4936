import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { startLiveUpdates } from './liveUpdates';
import { createQueryClient } from './queryClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

const startWithSocket = socketState => {
  const socket = Object.assign(
    new EventEmitter(),
    { connect: jest.fn(), disconnect: jest.fn() },
    socketState
  );
  const queryClient = createQueryClient();
  jest.spyOn(queryClient, 'invalidateQueries');
  io.mockReturnValue(socket);
  startLiveUpdates({ apiUrl: 'http://127.0.0.1', token: 'token', queryClient });
  return { socket, invalidateQueries: queryClient.invalidateQueries };
};

afterEach(() => jest.clearAllTimers());

test('catches up when the socket connects', () => {
  const { socket, invalidateQueries } = startWithSocket();

  socket.emit('connect');

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test.each([
  { connected: false, expectedCount: 1 },
  { connected: true, expectedCount: 0 }
])(
  'polls $expectedCount times an interval while connected is $connected',
  ({ connected, expectedCount }) => {
    const { invalidateQueries } = startWithSocket({ connected, active: true });

    jest.advanceTimersToNextTimer();

    expect(invalidateQueries).toHaveBeenCalledTimes(expectedCount);
  }
);

test('reconnects a socket that the server closed', () => {
  const { socket } = startWithSocket({ connected: false, active: false });

  jest.advanceTimersToNextTimer();

  expect(socket.connect).toHaveBeenCalled();
});

test('refetches after two minutes in case an event was lost', () => {
  const { invalidateQueries } = startWithSocket({ connected: true });

  jest.advanceTimersByTime(120000);

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});
