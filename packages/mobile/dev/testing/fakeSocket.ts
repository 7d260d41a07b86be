import type { SocketEvents } from '@featherline/shared';
import { act } from '@testing-library/react-native';

let subscribedRooms = new Set();
let eventListener;

export function createFakeSocket() {
  subscribedRooms = new Set();
  return {
    connected: true,
    active: true,
    on: (name, listener) => name === 'connect' && listener(),
    onAny: (listener) => (eventListener = listener),
    emit: (name, { room }) => (name === 'subscribe' ? subscribedRooms.add(room) : subscribedRooms.delete(room)),
    disconnect: jest.fn(),
  };
}

/** Sends an event from the server, which the app receives only if it has subscribed to `room`. */
export async function emitSocketEvent<Name extends keyof SocketEvents>(
  room: string,
  name: Name,
  payload: SocketEvents[Name],
) {
  await act(async () => subscribedRooms.has(room) && eventListener(name, payload));
}
