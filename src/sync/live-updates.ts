import type { Services } from '@/services/services';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Calls `onUpdate` when another phone has uploaded, and on each connection, since updates may have
 * been missed before it. Returns a function that disconnects.
 */
export function subscribeLiveUpdates(services: Services, onUpdate: () => void): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect(): void {
    socket = services.apiTransport.openSocket('/sync/live');
    socket.onopen = async () => {
      const token = await services.tokenStore.getToken();
      socket.send(JSON.stringify({ type: 'authenticate', token }));
    };
    socket.onmessage = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onUpdate();
    };
    socket.onclose = () => {
      reconnectTimeout = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onclose = null;
    socket.close();
  };
}
