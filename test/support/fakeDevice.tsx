import type {
  DateTimePickerProps,
  DeviceServices,
  NotificationTarget,
} from '../../src/device/DeviceServices';

/** DeviceServices whose methods are Jest mocks, with controls for what the phone initiates. */
export function createFakeDevice() {
  let token: string | null = null;
  let isConnected = true;
  let networkListener: ((isConnected: boolean) => void) | undefined;
  let tapListener: ((target: NotificationTarget) => void) | undefined;

  const services = {
    tokenStorage: {
      read: async () => token,
      write: async (newToken: string) => {
        token = newToken;
      },
      clear: async () => {
        token = null;
      },
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      display: jest.fn().mockResolvedValue(undefined),
      clearAll: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps(listener) {
        tapListener = listener;
        return () => (tapListener = undefined);
      },
    },
    calendar: {
      requestPermission: jest.fn().mockResolvedValue(true),
      addEvent: jest.fn().mockResolvedValue('saved'),
    },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({status: 'cancelled'}),
    },
    DateTimePicker: jest.fn((_props: DateTimePickerProps) => null),
    network: {
      subscribe(listener) {
        networkListener = listener;
        listener(isConnected);
        return () => (networkListener = undefined);
      },
    },
    haptics: {playLightImpact: jest.fn()},
    links: {
      openSettings: jest.fn().mockResolvedValue(undefined),
      openCall: jest.fn().mockResolvedValue(undefined),
      openTextMessage: jest.fn().mockResolvedValue(undefined),
      openMap: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
  } satisfies DeviceServices;

  return {
    ...services,
    setConnected(newValue: boolean) {
      isConnected = newValue;
      networkListener?.(newValue);
    },
    tapNotification: (target: NotificationTarget) => tapListener?.(target),
    confirmDateTimePicker: (value: Date) =>
      services.DateTimePicker.mock.lastCall![0].onConfirm(value),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
