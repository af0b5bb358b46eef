import type { Socket, SocketHandlers } from './types';

export function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  // A failed connection emits "close" after "error", so one handler covers both.
  socket.onclose = () => handlers.onClose();

  return { send: (text) => socket.send(text), close: () => socket.close() };
}
