import type {NotificationTarget} from '../../src/device/DeviceServices';
import {
  createTapDispatcher,
  serializeTarget,
} from '../../src/device/native/notificationTaps';

const ROUND_TARGET: NotificationTarget = {
  kind: 'pairings_posted',
  roundId: 'round-1',
};
const REFERRAL_TARGET: NotificationTarget = {
  kind: 'referral_received',
  roundId: null,
};
const ROUND_NOTIFICATION = {id: 'first', data: serializeTarget(ROUND_TARGET)};
const REFERRAL_NOTIFICATION = {
  id: 'second',
  data: serializeTarget(REFERRAL_TARGET),
};

test('a listener receives the target of each tap', () => {
  const dispatcher = createTapDispatcher();
  const listener = jest.fn();
  dispatcher.subscribe(listener);

  dispatcher.dispatch(ROUND_NOTIFICATION);
  dispatcher.dispatch(REFERRAL_NOTIFICATION);

  expect(listener.mock.calls).toEqual([[ROUND_TARGET], [REFERRAL_TARGET]]);
});

test('a null roundId is omitted from the notification data', () => {
  expect(serializeTarget(REFERRAL_TARGET)).toStrictEqual({
    kind: 'referral_received',
  });
});

test('a new listener receives the latest tap that had no listener', () => {
  const dispatcher = createTapDispatcher();
  const listener = jest.fn();
  dispatcher.dispatch(REFERRAL_NOTIFICATION);
  dispatcher.dispatch(ROUND_NOTIFICATION);

  dispatcher.subscribe(listener);

  expect(listener.mock.calls).toEqual([[ROUND_TARGET]]);
});

test('a buffered tap is not repeated for a later listener', () => {
  const dispatcher = createTapDispatcher();
  const laterListener = jest.fn();
  dispatcher.dispatch(ROUND_NOTIFICATION);
  dispatcher.subscribe(jest.fn());

  dispatcher.subscribe(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

test('a tap reported twice is delivered once', () => {
  const dispatcher = createTapDispatcher();
  const listener = jest.fn();
  dispatcher.subscribe(listener);

  dispatcher.dispatch(ROUND_NOTIFICATION);
  dispatcher.dispatch(ROUND_NOTIFICATION);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an unsubscribed listener receives no tap', () => {
  const dispatcher = createTapDispatcher();
  const listener = jest.fn();
  const unsubscribe = dispatcher.subscribe(listener);

  unsubscribe();
  dispatcher.dispatch(ROUND_NOTIFICATION);

  expect(listener).not.toHaveBeenCalled();
});

test('a notification without a kind is ignored', () => {
  const dispatcher = createTapDispatcher();
  const listener = jest.fn();
  dispatcher.subscribe(listener);

  dispatcher.dispatch({id: 'first'});

  expect(listener).not.toHaveBeenCalled();
});
