import { openSocket } from './openSocket.js';
import { getBackoffDelayMs } from '../../utils/async.js';

/**
 * Returns a connection that delivers the server's events. It also emits `connected` on every
 * connection, the first included, after which listeners refetch, because earlier events are lost.
 * `reconnected` follows when the connection ends an outage.
 */
export function createPushClient({ adapters, api }) {
  const listeners = new Set();
  const topicCounts = new Map();
  let socket = null;
  let accessToken = null;
  let isEnabled = false;
  let hasConnected = false;
  let failureCount = 0;
  let retryTimer = null;

  function emit(eventName, data) {
    for (const entry of listeners) {
      if (entry.eventName === eventName) {
        entry.listener(data);
      }
    }
  }

  function scheduleConnect(rejectedToken) {
    clearTimeout(retryTimer);
    if (isEnabled) {
      failureCount += 1;
      retryTimer = setTimeout(connect, getBackoffDelayMs(failureCount), rejectedToken);
    }
  }

  // Socket.IO reconnects by itself after a transport error. `active` is false when the server
  // refused or closed the connection, which means that the token is no longer accepted.
  function handleConnectionLoss() {
    if (!socket.active) {
      scheduleConnect(accessToken);
    }
  }

  function sendSubscription(topic) {
    if (socket?.connected) {
      socket.emit(`${topic}:${topicCounts.get(topic) > 0 ? 'subscribe' : 'unsubscribe'}`);
    }
  }

  function changeTopicCount(topic, change) {
    topicCounts.set(topic, (topicCounts.get(topic) ?? 0) + change);
    sendSubscription(topic);
  }

  function handleConnect() {
    // The server keeps subscriptions only for the life of a connection.
    [...topicCounts.keys()].forEach(sendSubscription);
    emit('connected');
    if (hasConnected || failureCount > 0) {
      emit('reconnected');
    }
    hasConnected = true;
    failureCount = 0;
  }

  async function createSocket() {
    const newSocket = await (adapters.openSocket ?? openSocket)(adapters.apiBaseUrl, {
      auth: (sendCredentials) => sendCredentials({ token: accessToken }),
    });
    newSocket.on('connect', handleConnect);
    newSocket.on('connect_error', handleConnectionLoss);
    newSocket.on('disconnect', handleConnectionLoss);
    newSocket.onAny(emit);
    return newSocket;
  }

  async function connect(rejectedToken) {
    try {
      accessToken = await api.getAccessToken(rejectedToken);
      const availableSocket = socket ?? (await createSocket());
      socket ??= availableSocket;
      if (isEnabled) {
        socket.connect();
      }
    } catch {
      scheduleConnect(rejectedToken);
    }
  }

  return {
    start() {
      if (!isEnabled) {
        isEnabled = true;
        connect();
      }
    },

    stop() {
      isEnabled = false;
      clearTimeout(retryTimer);
      socket?.disconnect();
    },

    /** Asks the server for the events of `topic`. Returns a function that withdraws the request. */
    joinTopic(topic) {
      changeTopicCount(topic, 1);
      return () => changeTopicCount(topic, -1);
    },

    /** Returns a function that unsubscribes. */
    subscribe(eventName, listener) {
      const entry = { eventName, listener };
      listeners.add(entry);
      return () => listeners.delete(entry);
    },
  };
}
