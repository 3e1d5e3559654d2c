import { EventEmitter } from 'node:events';

/** Stands in for Socket.IO, with the part of the client's interface that the app uses. */
export function createSocketServer(isTokenValid) {
  const sockets = new Set();
  const clientEvents = [];

  function openSocket(apiBaseUrl, { auth }) {
    const events = new EventEmitter();
    const connection = { events, close };
    const socket = {
      active: false,
      get connected() {
        return sockets.has(connection);
      },
      emit: (eventName) => clientEvents.push(eventName),
      on: (eventName, listener) => events.on(eventName, listener),
      onAny: (listener) => events.on('serverEvent', listener),
      connect: () => auth(({ token }) => (isTokenValid(token) ? accept() : refuse())),
      disconnect: () => sockets.has(connection) && close(),
    };

    function accept() {
      socket.active = true;
      sockets.add(connection);
      events.emit('connect');
    }

    function refuse() {
      events.emit('connect_error', new Error('invalid_token'));
    }

    function close() {
      socket.active = false;
      sockets.delete(connection);
      events.emit('disconnect');
    }

    return socket;
  }

  return {
    openSocket,
    clientEvents,
    countSockets: () => sockets.size,
    disconnectSockets: () => sockets.forEach((connection) => connection.close()),
    pushEvent: (eventName, data) =>
      sockets.forEach(({ events }) => events.emit('serverEvent', eventName, data)),
  };
}
