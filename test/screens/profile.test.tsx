import {fireEvent, screen} from '@testing-library/react-native';
import {
  api,
  buildError,
  createDeferredReply,
  listRequestBodies,
  listRequests,
  serveLeague,
} from '../support/fakeApi';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
  typeText,
} from '../support/renderApp';

async function openProfile() {
  const device = await launchSignedIn(serveLeague());
  await pressControl('Open your profile');
  return device;
}

async function openProfileEdit() {
  const device = await openProfile();
  await pressControl('Edit profile');
  return device;
}

test('a member who is not an admin has no Admin menu', async () => {
  await openProfile();

  expect(screen.queryByRole('heading', {name: 'Admin'})).toBeNull();
});

test('a toggle switches at once and rolls back if refused', async () => {
  const reply = createDeferredReply();
  api.onPatch('/me').reply(() => reply.promise);
  await openProfile();

  await pressControl('RSVP reminders', 'switch');
  expect(
    screen.getByRole('switch', {name: 'RSVP reminders'}),
  ).not.toBeChecked();
  reply.send(500);
  await advanceTime(10);

  expect(screen.getByRole('switch', {name: 'RSVP reminders'})).toBeChecked();
});

test('a bio over 500 characters is kept and refused', async () => {
  await openProfileEdit();

  await typeText('Bio', 'a'.repeat(501));
  await pressControl('Save changes');

  expect(screen.getByText('501 / 500')).toBeVisible();
  expect(screen.getByText('Use at most 500 characters.')).toBeVisible();
});

test('a field error of the server appears under its field', async () => {
  api
    .onPatch('/me')
    .reply(
      400,
      buildError('invalid_input', 'Invalid.', {company: ['Not allowed.']}),
    );
  await openProfileEdit();

  await pressControl('Save changes');

  expect(screen.getByRole('alert', {name: 'Not allowed.'})).toBeVisible();
});

test('a double tap on Save sends one request', async () => {
  api.onPatch('/me').reply(500);
  await openProfileEdit();
  const saveButton = screen.getByRole('button', {name: 'Save changes'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(10);

  expect(listRequestBodies('PATCH /me')).toHaveLength(1);
});

test('leaving a changed form asks first and keeps the text', async () => {
  await openProfileEdit();
  await typeText('Company', 'Ortiz Homes');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Ortiz Homes');
});

test('a photo over 5 MB is refused before it is uploaded', async () => {
  const device = await openProfileEdit();
  device.photoPicker.pickPhoto.mockResolvedValue({
    status: 'picked',
    photo: {file: {}, sizeInBytes: 6_000_000},
  });

  await pressControl('Add a photo');
  await pressControl('Choose from library');

  expect(screen.getByText('Choose a photo of 5 MB or less.')).toBeOnTheScreen();
  expect(listRequests('POST /me/photo')).toEqual([]);
});
