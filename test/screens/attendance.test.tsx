import {screen} from '@testing-library/react-native';
import type {MemberSummary, Round} from '../../src/services/types';
import {
  andre,
  beth,
  buildRsvps,
  elena,
  grace,
  listIds,
  openAdminMenu,
  serveRound,
  withGroups,
} from '../support/adminPairings';
import {buildMember, buildRound} from '../support/factories';
import {api, listRequestBodies} from '../support/fakeApi';
import {publishRoundsChange, pressControl} from '../support/renderApp';

const round = withGroups(
  buildRound({date: '2027-05-10', teeTime: '2027-05-10T14:00:00Z'}),
  [[andre, beth]],
);
const attendancePath = `/admin/rounds/${round.id}/attendance`;
const rsvps = [
  ...buildRsvps([andre, beth, elena]),
  ...buildRsvps([grace], null),
];

async function openAttendance(
  servedRound = round,
  playedMembers = [andre, beth],
) {
  serveRound(servedRound, rsvps);
  api
    .onGet(attendancePath)
    .reply(200, {playedMemberIds: listIds(playedMembers)});
  api.onPut(attendancePath).reply(request => [200, JSON.parse(request.data)]);
  await openAdminMenu([servedRound]);
  await pressControl(/^Attendance/);
  await pressControl(/Willow Creek/);
}

function getCheckbox({name}: MemberSummary) {
  return screen.getByRole('checkbox', {name: new RegExp(name)});
}

function listSaves() {
  return listRequestBodies(`PUT ${attendancePath}`);
}

test('the Admin menu counts the rounds to post and to save', async () => {
  const closedRound = buildRound({
    rsvpDeadline: '2027-05-09T00:00:00Z',
    inCount: 2,
  });

  await openAdminMenu([round, closedRound, buildRound()]);

  expect(screen.getByText('1 to post')).toBeVisible();
  expect(screen.getByText('1 to save')).toBeVisible();
});

test('assigned members start checked, and ungrouped players unchecked', async () => {
  await openAttendance();

  expect(getCheckbox(andre)).toBeChecked();
  expect(getCheckbox(elena)).not.toBeChecked();
});

test('an unchecked member is omitted from the save', async () => {
  await openAttendance();

  await pressControl(/Beth Lindgren/, 'checkbox');
  await pressControl('Save attendance · 1 played');

  expect(listSaves()).toEqual([{playedMemberIds: [andre.id]}]);
});

test('a member with no RSVP can be added', async () => {
  await openAttendance();

  await pressControl('Add someone who played');
  await pressControl(/Grace Liu/);

  expect(getCheckbox(grace)).toBeChecked();
});

test('saving with no one checked asks first', async () => {
  await openAttendance(round, []);

  await pressControl('Save attendance · 0 played');

  expect(screen.getByText('Save with no one checked?')).toBeVisible();
  expect(listSaves()).toEqual([]);
});

test('a failed save keeps the edits', async () => {
  await openAttendance();
  api.onPut(attendancePath).reply(500);
  await pressControl(/Elena Ruiz/, 'checkbox');

  await pressControl('Save attendance · 3 played');

  expect(
    screen.getByText(/^Something went wrong on our end/),
  ).toBeOnTheScreen();
  expect(getCheckbox(elena)).toBeChecked();
});

test('leaving with unsaved edits asks first', async () => {
  await openAttendance();
  await pressControl(/Beth Lindgren/, 'checkbox');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a round moved to a later tee time takes no attendance', async () => {
  await openAttendance();
  serveRound({...round, teeTime: '2027-05-10T21:30:00Z'}, rsvps);

  await publishRoundsChange();

  expect(screen.getByText('Attendance opens at the tee time')).toBeVisible();
});

describe('a correction', () => {
  const formerMember = buildMember({name: 'Nora Kim', status: 'inactive'});

  function buildCompletedRound(members: MemberSummary[]): Round {
    return {...withGroups(round, [members]), status: 'completed'};
  }

  test('starts from the saved attendance', async () => {
    await openAttendance(buildCompletedRound([andre, beth]), [andre, grace]);

    expect(getCheckbox(beth)).not.toBeChecked();
    expect(getCheckbox(grace)).toBeChecked();
  });

  test('cannot uncheck a member who was deactivated since', async () => {
    await openAttendance(buildCompletedRound([formerMember]), [formerMember]);

    expect(getCheckbox(formerMember)).toBeDisabled();
  });

  test('keeps a deactivated member who played outside a group', async () => {
    await openAttendance(buildCompletedRound([andre]), [andre, formerMember]);

    await pressControl('Save attendance · 2 played');

    expect(listSaves()).toEqual([
      {playedMemberIds: listIds([andre, formerMember])},
    ]);
  });
});
