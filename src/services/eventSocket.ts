import type {LocalNotification} from '../device/DeviceServices';

export type Resource = 'rounds' | 'members' | 'referrals' | 'board';

type ServerFrame =
  | {type: 'ready'}
  | {type: 'changed'; resource: Resource}
  | ({type: 'notification'} & LocalNotification);

export interface EventSocketOptions {
  apiUrl: string;
  token: string;
  /** Called after each connection, since events may have been missed before it. */
  onReady: () => void;
  onChange: (resource: Resource) => void;
  /** Resolves to whether the notification was displayed; only then is it acknowledged. */
  onNotification: (notification: LocalNotification) => Promise<boolean>;
  onTokenRejected: () => void;
}

const TOKEN_REJECTED_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Doubles from 1 s, with jitter so that a server restart does not reconnect every phone at once. */
export function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(1000 * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Connects to /ws/events, and reconnects until the returned function is called. */
export function openEventSocket(options: EventSocketOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function sendFrame(frame: object) {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  }

  async function handleFrame(frame: ServerFrame) {
    if (frame.type === 'ready') {
      failureCount = 0;
      options.onReady();
    } else if (frame.type === 'changed') {
      options.onChange(frame.resource);
    } else if (
      frame.type === 'notification' &&
      (await options.onNotification(frame))
    ) {
      sendFrame({type: 'ack', id: frame.id});
    }
  }

  function connectSocket() {
    socket = new WebSocket(
      `${options.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/events`,
    );
    socket.onopen = () =>
      sendFrame({type: 'authenticate', token: options.token});
    socket.onmessage = event => handleFrame(JSON.parse(event.data));
    socket.onclose = event => {
      if (event.code === TOKEN_REJECTED_CLOSE_CODE) {
        options.onTokenRejected();
      }
      reconnectTimer = setTimeout(
        connectSocket,
        getReconnectDelayMs(failureCount),
      );
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    // Android ignores `close` during the handshake.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
