import {create} from 'zustand';
import type {NotificationPermission} from '../device/DeviceServices';

interface NotificationState {
  permission: NotificationPermission;
  /** Android's prompt backgrounds the app, so each return would otherwise prompt again. */
  hasPrompted: boolean;
}

export const useNotificationStore = create<NotificationState>(() => ({
  permission: 'undetermined',
  hasPrompted: false,
}));
