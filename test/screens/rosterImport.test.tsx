import {screen} from '@testing-library/react-native';
import type {RosterRow} from '../../src/services/adminMemberService';
import {openAdminMembers} from '../support/adminRoster';
import {api, buildError, listRequestBodies} from '../support/fakeApi';
import {pressControl, typeText} from '../support/renderApp';

const IMPORT_PATH = '/admin/members/import';
const ROSTER_TEXT = '\n\tAna Reyes\t3035550177\n';

function buildRow(fields: Partial<RosterRow> = {}): RosterRow {
  return {
    lineNumber: 2,
    phone: '+13035550177',
    name: 'Ana Reyes',
    company: '',
    title: '',
    industry: 'other',
    status: 'valid',
    message: '',
    ...fields,
  };
}

async function submitRoster(rosterText: string) {
  await typeText('Roster', rosterText);
  await pressControl('Preview');
}

async function previewRows(rows: RosterRow[]) {
  api.onPost(IMPORT_PATH).reply(200, {rows});
  await submitRoster(ROSTER_TEXT);
}

beforeEach(async () => {
  await openAdminMembers();
  await pressControl('Import a roster');
});

test('a blank paste is refused without a request', async () => {
  await submitRoster(' \n');

  expect(screen.getByText('Paste your roster first.')).toBeOnTheScreen();
  expect(listRequestBodies(`POST ${IMPORT_PATH}`)).toEqual([]);
});

test('the untrimmed text is previewed, then imported', async () => {
  await previewRows([buildRow()]);

  await pressControl('Add 1 member');

  expect(listRequestBodies(`POST ${IMPORT_PATH}`)).toEqual([
    {rosterText: ROSTER_TEXT, dryRun: true},
    {rosterText: ROSTER_TEXT, dryRun: false},
  ]);
  expect(await screen.findByText('1 member added')).toBeOnTheScreen();
});

test('a refusal of the whole paste shows under the field', async () => {
  const message = 'Paste at most 5,000 rows at a time.';
  api
    .onPost(IMPORT_PATH)
    .reply(400, buildError('too_many_rows', message, {rosterText: [message]}));

  await submitRoster(ROSTER_TEXT);

  expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
});

test('a valid row shows its remark', async () => {
  await previewRows([buildRow({message: 'It becomes Other.'})]);

  expect(screen.getByText('It becomes Other.')).toBeOnTheScreen();
});

test('an invalid row shows its line number and problem', async () => {
  await previewRows([
    buildRow(),
    buildRow({
      lineNumber: 7,
      phone: '',
      status: 'invalid',
      message: 'Add a mobile number.',
    }),
  ]);

  await pressControl('To fix 1', 'radio');

  expect(screen.getByText('Line 7')).toBeOnTheScreen();
  expect(screen.getByText('Add a mobile number.')).toBeOnTheScreen();
});

test('a roster of existing members cannot be imported', async () => {
  await previewRows([
    buildRow({status: 'duplicate', message: 'Already a member.'}),
  ]);

  expect(screen.getByText('Already a member.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'No one to add'})).toBeDisabled();
});

test.each(['Edit roster', 'Back'])(
  '%s returns to the pasted text',
  async label => {
    await previewRows([buildRow()]);

    await pressControl(label);

    expect(screen.getByLabelText('Roster').props.value).toBe(ROSTER_TEXT);
  },
);

test('a failed import keeps the preview', async () => {
  await previewRows([buildRow()]);
  api.onPost(IMPORT_PATH).reply(500);

  await pressControl('Add 1 member');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add 1 member'})).toBeEnabled();
});

test('a preview of 5,000 rows mounts only the first ones', async () => {
  await previewRows(
    Array.from({length: 5000}, (_, index) => buildRow({lineNumber: index + 1})),
  );

  expect(screen.getAllByText('Ana Reyes').length).toBeLessThan(50);
});
