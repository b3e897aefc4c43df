import type {SocketConnection, SocketHandlers} from '../types/dependencies';

export function openWebSocket(
  url: string,
  handlers: SocketHandlers,
): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return {
    send: data => socket.send(data),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
