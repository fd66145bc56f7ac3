import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';

import type {DateTimePickerProps} from '../DeviceServices';
import {
  type DialogMode,
  type OpenDialog,
  runDialogSequence,
} from './androidDateTimeDialogs';

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  // A re-render of the parent must not reopen the dialog and discard the selection in progress.
  const [{mode, value, maximumDate, timeZone}] = useState(props);

  const reportResult = useEffectEvent((result: Date | null) =>
    result ? props.onConfirm(result) : props.onCancel(),
  );

  useEffect(() => {
    let isMounted = true;
    let openMode: DialogMode | null = null;

    const openDialog: OpenDialog = (dialogMode, dialogValue) =>
      new Promise(resolve => {
        openMode = dialogMode;
        DateTimePickerAndroid.open({
          mode: dialogMode,
          value: dialogValue,
          maximumDate,
          timeZoneName: timeZone,
          onValueChange: (_event, selected) => resolve(selected),
          onDismiss: () => resolve(null),
          onError: () => resolve(null),
        });
      });

    runDialogSequence(mode, value, openDialog).then(result => {
      openMode = null;
      if (isMounted) {
        reportResult(result);
      }
    });

    return () => {
      isMounted = false;
      if (openMode) {
        DateTimePickerAndroid.dismiss(openMode);
      }
    };
  }, [mode, value, maximumDate, timeZone]);

  return null;
}
