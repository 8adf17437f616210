import { io } from 'socket.io-client';

import type { RateSocketService } from './types';

const NAMESPACE = '/fx';
const RECONNECTION_DELAY_MS = 5_000;
/** Attempts cost data and battery, and the screen works without the socket. */
const MAXIMUM_RECONNECTION_DELAY_MS = 120_000;

/** Returns a service that holds one Socket.IO connection per subscription. */
export function createRateSocket(apiUrl: string): RateSocketService {
  // Socket.IO reads the path of its URL as the namespace, so a path prefix goes into `path`.
  const [, origin = apiUrl, pathPrefix = ''] = /^(\w+:\/\/[^/]+)(.*?)\/*$/.exec(apiUrl) ?? [];
  return {
    subscribe({ onRates, onReconnect }) {
      const socket = io(origin + NAMESPACE, {
        path: `${pathPrefix}/socket.io`,
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelay: RECONNECTION_DELAY_MS,
        reconnectionDelayMax: MAXIMUM_RECONNECTION_DELAY_MS,
      });
      socket.on('rates', onRates);
      socket.io.on('reconnect', onReconnect);
      return () => void socket.disconnect();
    },
  };
}
