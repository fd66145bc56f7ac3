import type {DateTimePickerProps} from '../DeviceServices';

export type DialogMode = 'date' | 'time';

/** Resolves to the selected value, or to null if the dialog is dismissed. */
export type OpenDialog = (
  mode: DialogMode,
  value: Date,
) => Promise<Date | null>;

/**
 * Android has no combined dialog, so 'datetime' opens two. Each dialog preserves the part of
 * `value` that it does not edit.
 */
export async function runDialogSequence(
  mode: DateTimePickerProps['mode'],
  value: Date,
  openDialog: OpenDialog,
): Promise<Date | null> {
  if (mode !== 'datetime') {
    return openDialog(mode, value);
  }
  const valueWithDate = await openDialog('date', value);
  return valueWithDate && openDialog('time', valueWithDate);
}
