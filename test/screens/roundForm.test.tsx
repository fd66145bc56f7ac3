import {act, screen} from '@testing-library/react-native';
import {openAdminRounds} from '../support/adminRoster';
import {buildRound} from '../support/factories';
import {api, listRequestBodies} from '../support/fakeApi';
import type {FakeDevice} from '../support/fakeDevice';
import {advanceTime, pressControl, typeText} from '../support/renderApp';

const round = buildRound({teeTime: '2027-05-13T15:30:00-06:00'});
const DEADLINE_ERROR = "The RSVP deadline can't be after the tee time.";
let device: FakeDevice;

async function pickInstant(label: string, instant: string) {
  await pressControl(new RegExp(`^${label}: `));
  act(() => device.confirmDateTimePicker(new Date(instant)));
  await advanceTime(10);
}

function getField(name: string) {
  return screen.getByRole('button', {name});
}

describe('a new round', () => {
  beforeEach(async () => {
    device = await openAdminRounds([round]);
    await pressControl('New round');
    await typeText('Course', 'Fox Hollow');
  });

  test('defaults to the week after the latest round', async () => {
    api.onPost('/admin/rounds').reply(201, round);

    await pressControl('Create round');

    expect(listRequestBodies('POST /admin/rounds')).toEqual([
      {
        courseName: 'Fox Hollow',
        courseAddress: '',
        teeTime: '2027-05-20T21:30:00.000Z',
        rsvpDeadline: '2027-05-18T23:00:00.000Z',
        format: 'scramble',
        formatNote: '',
        notes: '',
      },
    ]);
  });

  test('needs a course', async () => {
    await typeText('Course', ' ');

    await pressControl('Create round');

    expect(screen.getByText('Enter the course name.')).toBeOnTheScreen();
  });

  test('moves its deadline with its date', async () => {
    await pickInstant('Date', '2027-06-04T12:00:00-06:00');

    expect(getField('RSVP deadline: Wed, Jun 2, 5:00 PM')).toBeOnTheScreen();
  });

  test('keeps a deadline that the admin set', async () => {
    await pickInstant('RSVP deadline', '2027-05-19T12:00:00-06:00');

    await pickInstant('Date', '2027-06-04T12:00:00-06:00');

    expect(getField('RSVP deadline: Wed, May 19, 12:00 PM')).toBeOnTheScreen();
  });

  test('reports at once a date that moves before the set deadline', async () => {
    await pickInstant('RSVP deadline', '2027-05-19T12:00:00-06:00');

    await pickInstant('Date', '2027-05-18T12:00:00-06:00');

    expect(screen.getByText(DEADLINE_ERROR)).toBeOnTheScreen();
  });

  test('is not sent with a deadline after the tee time', async () => {
    await pickInstant('RSVP deadline', '2027-05-21T12:00:00-06:00');

    await pressControl('Create round');

    expect(screen.getByText(/Check the RSVP deadline/)).toBeOnTheScreen();
    expect(listRequestBodies('POST /admin/rounds')).toEqual([]);
  });

  test('is sent as a series when it repeats', async () => {
    api.onPost('/admin/rounds/series').reply(201, [round]);
    await pressControl(/^Repeat: /);
    await pressControl(/Weekly for 20 weeks/, 'radio');

    await pressControl('Create 20 rounds');

    expect(listRequestBodies('POST /admin/rounds/series')).toMatchObject([
      {weekCount: 20},
    ]);
  });
});

describe('an edited round', () => {
  beforeEach(async () => {
    device = await openAdminRounds([round]);
    await pressControl(/Willow Creek/);
    await pressControl('Edit round');
  });

  test('says that the players will be told', () => {
    expect(
      screen.getByText(/we'll tell the players who are in/),
    ).toBeOnTheScreen();
  });

  test('sends only the changed fields, in whole minutes', async () => {
    const path = `/admin/rounds/${round.id}`;
    api.onPatch(path).reply(200, round);
    await pickInstant('Tee time', '2027-05-10T16:10:42.500-06:00');

    await pressControl('Save changes');

    expect(listRequestBodies(`PATCH ${path}`)).toEqual([
      {teeTime: '2027-05-13T22:10:00.000Z'},
    ]);
  });
});
