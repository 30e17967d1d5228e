import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { httpClient } from './httpClient';

const HEARTBEAT_INTERVAL_MS = 25_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CLOSE_UNAUTHENTICATED = 4401;

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed'), topics: z.array(z.string()) }),
]);

type LiveListeners = {
  onConnectionChange: (isConnected: boolean) => void;
  onTopicsChange: (topics: string[]) => void;
  onTokenRejected: () => void;
};

/** Keeps a WebSocket to the server open, and returns the function that closes it. */
export function openLiveConnection(token: string, listeners: LiveListeners): () => void {
  const url = `${httpClient.defaults.baseURL}/live`.replace(/^http/, 'ws');
  let socket: WebSocket;
  let failureCount = 0;
  let isAwaitingReply = false;
  let heartbeatTimer: ReturnType<typeof setInterval>;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    socket = new WebSocket(url);
    isAwaitingReply = true;
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = ({ data }) => handleMessage(data);
    socket.onclose = ({ code }) => {
      if (code === CLOSE_UNAUTHENTICATED) listeners.onTokenRejected();
      scheduleReconnection();
    };
  }

  function handleMessage(json: string): void {
    isAwaitingReply = false;
    const message = messageSchema.safeParse(JSON.parse(json)).data;
    if (message?.type === 'changed') listeners.onTopicsChange(message.topics);
    if (message?.type === 'ready') {
      failureCount = 0;
      listeners.onConnectionChange(true);
    }
  }

  /** A socket that loses its network reports no `close` event, so a missing reply ends it. */
  function checkHeartbeat(): void {
    if (isAwaitingReply) return scheduleReconnection();
    isAwaitingReply = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function scheduleReconnection(): void {
    disconnect();
    const delay = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads the reconnections that follow a server restart.
    reconnectTimer = setTimeout(connect, delay * (0.5 + Math.random() / 2));
  }

  function disconnect(): void {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    listeners.onConnectionChange(false);
  }

  connect();
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (!isOnline) return;
    if (reconnectTimer) connect();
    else if (!isAwaitingReply) checkHeartbeat();
  });

  return () => {
    unsubscribeFromNetwork();
    disconnect();
  };
}
