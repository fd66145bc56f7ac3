/** Everything the app needs from the phone. The entry point passes an implementation to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  notifications: Notifications;
  calendar: Calendar;
  photoPicker: PhotoPicker;
  DateTimePicker: React.ComponentType<DateTimePickerProps>;
  network: Network;
  haptics: Haptics;
  links: Links;
}

export type Unsubscribe = () => void;

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The part of a notification that decides which screen a tap opens. */
export interface NotificationTarget {
  kind: string;
  roundId: string | null;
}

export interface LocalNotification extends NotificationTarget {
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Rejects if the notification could not be displayed. */
  display(notification: LocalNotification): Promise<void>;
  /** Removes this app's notifications from the notification center. */
  clearAll(): Promise<void>;
  /** `listener` also receives a tap that launched the app or arrived before it subscribed. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  start: Date;
  end: Date;
}

export interface Calendar {
  /** Prompts if the member has not answered yet. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  addEvent(event: CalendarEvent): Promise<'saved' | 'cancelled'>;
}

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** The value to append to FormData. */
  file: Blob | {uri: string; name: string; type: string};
  sizeInBytes: number;
}

export type PhotoPickerResult =
  | {status: 'picked'; photo: PickedPhoto}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
}

/** The picker is open while it is mounted, and calls `onConfirm` or `onCancel` once. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  maximumDate?: Date;
  /** The IANA time zone in which the picker displays and reads `value`. */
  timeZone: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playLightImpact(): void;
}

/** Each method rejects if the phone has no app for it. */
export interface Links {
  openSettings(): Promise<void>;
  openCall(phone: string): Promise<void>;
  openTextMessage(phone: string): Promise<void>;
  openMap(address: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
