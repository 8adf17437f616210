import { io } from 'socket.io-client';

import { createRateSocket } from './rate-socket';

jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ on: jest.fn(), io: { on: jest.fn() }, disconnect: jest.fn() })),
}));

const listeners = { onRates: jest.fn(), onReconnect: jest.fn() };

it.each([
  ['https://feed.ngwee.example', '/socket.io'],
  ['https://feed.ngwee.example/', '/socket.io'],
  ['https://feed.ngwee.example/api/', '/api/socket.io'],
])('connects to the /fx namespace of %s over WebSocket', (apiUrl, path) => {
  createRateSocket(apiUrl).subscribe(listeners);
  expect(io).toHaveBeenLastCalledWith(
    'https://feed.ngwee.example/fx',
    expect.objectContaining({ path, transports: ['websocket'] }),
  );
});

it('disconnects on unsubscribing', () => {
  createRateSocket('https://feed.ngwee.example').subscribe(listeners)();
  expect(jest.mocked(io).mock.results.at(-1)?.value.disconnect).toHaveBeenCalledTimes(1);
});
