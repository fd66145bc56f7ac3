import {runDialogSequence} from '../../src/device/native/androidDateTimeDialogs';

const INITIAL = new Date('2027-05-06T14:00:00Z');
const WITH_DATE = new Date('2027-05-13T14:00:00Z');
const WITH_DATE_AND_TIME = new Date('2027-05-13T15:30:00Z');

test.each(['date', 'time'] as const)('mode %s opens one dialog', async mode => {
  const openDialog = jest.fn().mockResolvedValue(WITH_DATE);

  await runDialogSequence(mode, INITIAL, openDialog);

  expect(openDialog.mock.calls).toEqual([[mode, INITIAL]]);
});

test('mode datetime passes the selected date to the time dialog', async () => {
  const openDialog = jest
    .fn()
    .mockResolvedValueOnce(WITH_DATE)
    .mockResolvedValueOnce(WITH_DATE_AND_TIME);

  const result = await runDialogSequence('datetime', INITIAL, openDialog);

  expect(openDialog).toHaveBeenLastCalledWith('time', WITH_DATE);
  expect(result).toBe(WITH_DATE_AND_TIME);
});

test('dismissing the date dialog skips the time dialog', async () => {
  const openDialog = jest.fn().mockResolvedValue(null);

  await runDialogSequence('datetime', INITIAL, openDialog);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('dismissing the time dialog discards the selected date', async () => {
  const openDialog = jest
    .fn()
    .mockResolvedValueOnce(WITH_DATE)
    .mockResolvedValueOnce(null);

  expect(await runDialogSequence('datetime', INITIAL, openDialog)).toBeNull();
});
