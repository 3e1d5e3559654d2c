/** Resolves to an unconnected Socket.IO socket. The library loads on demand. */
export async function openSocket(apiBaseUrl, options) {
  const { io } = await import('socket.io-client');
  const [, origin = '', basePath] = /^(https?:\/\/[^/]+)?(.*)$/.exec(apiBaseUrl);
  return io(origin || '/', {
    ...options,
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelayMax: 30_000,
  });
}
