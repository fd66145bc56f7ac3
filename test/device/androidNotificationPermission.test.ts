import {resolveAndroidPermission} from '../../src/device/native/androidNotificationPermission';

const NEW_INSTALLATION = {
  apiLevel: 33,
  isAuthorized: false,
  isChannelBlocked: false,
  hasRequested: false,
};

test('is undetermined on Android 13 before the first request', () => {
  expect(resolveAndroidPermission(NEW_INSTALLATION)).toBe('undetermined');
});

test('is denied on Android 13 after a refused request', () => {
  expect(
    resolveAndroidPermission({...NEW_INSTALLATION, hasRequested: true}),
  ).toBe('denied');
});

test('is denied on Android 12 when notifications are off, since it has no prompt', () => {
  expect(resolveAndroidPermission({...NEW_INSTALLATION, apiLevel: 32})).toBe(
    'denied',
  );
});

test('is granted when authorized without a request', () => {
  expect(
    resolveAndroidPermission({...NEW_INSTALLATION, isAuthorized: true}),
  ).toBe('granted');
});

test('is denied when authorized but the channel is blocked', () => {
  expect(
    resolveAndroidPermission({
      ...NEW_INSTALLATION,
      isAuthorized: true,
      isChannelBlocked: true,
    }),
  ).toBe('denied');
});
