import type { Query, QueryClient } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import { resolveApiUrl } from '../api/client';
import type { MatchUpdate, SocketEvents } from '../api/schema.generated';
import { applyMatchUpdates, clearMatchUpdates, recordMatchUpdate } from './matchUpdates';

export const POLL_INTERVAL_MS = 30_000;

// Spreads the refetches of an event's spectators, which would otherwise arrive in the same instant.
export const MAX_REFETCH_JITTER_MS = 1500;

export type RealtimeSocket = Pick<Socket, 'connected' | 'active' | 'on' | 'onAny' | 'emit' | 'connect' | 'disconnect'>;
export type SocketFactory = (token: string | null) => RealtimeSocket;
type SocketEventName = keyof SocketEvents;
type SocketListener = (name: SocketEventName, payload: SocketEvents[SocketEventName]) => void;

export function createSocket(token: string | null): RealtimeSocket {
  return io(resolveApiUrl(''), {
    transports: ['websocket'],
    forceNew: true,
    // Browsers ignore `extraHeaders` on a WebSocket, so the token is also sent as `auth`.
    ...(token && { auth: { token }, extraHeaders: { Authorization: `Bearer ${token}` } }),
  });
}

/** Keeps the query cache current: by socket events while connected, and by polling while not. */
export class RealtimeConnection {
  private socket: RealtimeSocket | undefined;
  private readonly subscriberCounts = new Map<string, number>();
  private readonly listeners = new Set<SocketListener>();
  private readonly pendingEventIds = new Set<string>();

  constructor(private readonly queryClient: QueryClient) {
    this.addListener('match:update', (update) => this.patchCachedMatches(update));
    this.addListener('event:update', ({ eventId }) => this.scheduleEventRefetch(eventId));
    this.addListener('sync:required', () => {
      setTimeout(() => void this.queryClient.invalidateQueries(), Math.random() * MAX_REFETCH_JITTER_MS);
    });
  }

  /** Uses `socket` until the returned function is called. */
  attachSocket(socket: RealtimeSocket): () => void {
    this.socket = socket;
    socket.onAny((name, payload) => this.listeners.forEach((listener) => listener(name, payload)));
    socket.on('connect', () => {
      for (const room of this.subscriberCounts.keys()) socket.emit('subscribe', { room });
      this.refetchActiveQueries();
    });

    const pollTimer = setInterval(() => {
      if (socket.connected) return;
      this.refetchActiveQueries();
      // Socket.IO does not retry by itself after the server has refused or closed the connection.
      if (!socket.active) socket.connect();
    }, POLL_INTERVAL_MS);

    return () => {
      clearInterval(pollTimer);
      socket.disconnect();
      clearMatchUpdates();
    };
  }

  /** Stays in `room`, across reconnections, until the returned function is called. */
  joinRoom(room: string): () => void {
    const subscriberCount = this.subscriberCounts.get(room) ?? 0;
    this.subscriberCounts.set(room, subscriberCount + 1);
    if (subscriberCount === 0 && this.socket?.connected) this.socket.emit('subscribe', { room });
    return () => this.leaveRoom(room);
  }

  addListener<Name extends SocketEventName>(name: Name, handler: (payload: SocketEvents[Name]) => void): () => void {
    const listener: SocketListener = (receivedName, payload) => {
      if (receivedName === name) handler(payload as SocketEvents[Name]);
    };
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private leaveRoom(room: string): void {
    const subscriberCount = (this.subscriberCounts.get(room) ?? 0) - 1;
    if (subscriberCount > 0) {
      this.subscriberCounts.set(room, subscriberCount);
      return;
    }
    this.subscriberCounts.delete(room);
    if (this.socket?.connected) this.socket.emit('unsubscribe', { room });
  }

  private refetchActiveQueries(): void {
    void this.queryClient.invalidateQueries({}, { cancelRefetch: false });
  }

  private patchCachedMatches(update: MatchUpdate): void {
    recordMatchUpdate(update);
    for (const [queryKey, data] of this.queryClient.getQueriesData({})) {
      const patchedData = applyMatchUpdates(data);
      if (patchedData !== data) this.queryClient.setQueryData(queryKey, patchedData);
    }
  }

  private scheduleEventRefetch(eventId: string): void {
    if (this.pendingEventIds.has(eventId)) return;
    this.pendingEventIds.add(eventId);
    setTimeout(() => {
      this.pendingEventIds.delete(eventId);
      void this.queryClient.invalidateQueries({ predicate: (query) => belongsToEvent(query, eventId) });
    }, Math.random() * MAX_REFETCH_JITTER_MS);
  }
}

function belongsToEvent({ queryHash, meta, state: { data } }: Query, eventId: string): boolean {
  const hasEventData = typeof data === 'object' && data !== null && 'eventId' in data && data.eventId === eventId;
  return hasEventData || meta?.eventId === eventId || queryHash.includes(eventId);
}
