import type {Notification} from '@notifee/react-native';

import type {NotificationTarget, Unsubscribe} from '../DeviceServices';

type TapListener = (target: NotificationTarget) => void;

export interface TapDispatcher {
  dispatch(notification: Notification): void;
  subscribe(listener: TapListener): Unsubscribe;
}

/** Returns notifee's `data` for `target`. notifee rejects null values. */
export function serializeTarget({
  kind,
  roundId,
}: NotificationTarget): Record<string, string> {
  return roundId === null ? {kind} : {kind, roundId};
}

function parseTarget({data}: Notification): NotificationTarget | null {
  if (typeof data?.kind !== 'string') {
    return null;
  }
  return {
    kind: data.kind,
    roundId: typeof data.roundId === 'string' ? data.roundId : null,
  };
}

/**
 * Delivers each tapped notification once, and buffers the latest while there is no listener.
 * notifee can report a tap that launches the app both as an event and as the initial notification.
 */
export function createTapDispatcher(): TapDispatcher {
  const listeners = new Set<TapListener>();
  let pendingTarget: NotificationTarget | null = null;
  let lastNotificationId: string | undefined;

  return {
    dispatch(notification) {
      const target = parseTarget(notification);
      if (!target || notification.id === lastNotificationId) {
        return;
      }
      lastNotificationId = notification.id;
      if (listeners.size === 0) {
        pendingTarget = target;
      }
      listeners.forEach(listener => listener(target));
    },

    subscribe(listener) {
      listeners.add(listener);
      if (pendingTarget) {
        const target = pendingTarget;
        pendingTarget = null;
        listener(target);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
