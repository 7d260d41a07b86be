import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import type { SocketEvents } from '../api/schema.generated';
import type { RealtimeConnection } from './connection';

export const RealtimeContext = createContext<RealtimeConnection | null>(null);

/** Receives the events of `room`, such as `event:{id}`, while the component is mounted. */
export function useRoom(room: string | null | undefined): void {
  const connection = useContext(RealtimeContext);
  useEffect(() => (room ? connection?.joinRoom(room) : undefined), [connection, room]);
}

/** `match:update` and `event:update` already update the cache; use this for the other events. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => void,
): void {
  const connection = useContext(RealtimeContext);
  const handlePayload = useEffectEvent(handler);
  useEffect(() => connection?.addListener(name, (payload) => handlePayload(payload)), [connection, name]);
}
