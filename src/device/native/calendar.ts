import {Platform} from 'react-native';
import {presentEventCreatingDialog} from 'react-native-add-calendar-event';
import {PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';

import type {Calendar} from '../DeviceServices';

// Android needs read access because the library queries the calendar to learn whether it saved.
const REQUIRED_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CALENDARS_WRITE_ONLY]
    : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR];

export const calendar: Calendar = {
  async requestPermission() {
    const statuses = await requestMultiple(REQUIRED_PERMISSIONS);
    return REQUIRED_PERMISSIONS.every(
      permission => statuses[permission] === RESULTS.GRANTED,
    );
  },

  async addEvent({title, location, notes, start, end}) {
    const {action} = await presentEventCreatingDialog({
      title,
      location,
      notes,
      startDate: start.toISOString(),
      endDate: end.toISOString(),
    });
    return action === 'SAVED' ? 'saved' : 'cancelled';
  },
};
