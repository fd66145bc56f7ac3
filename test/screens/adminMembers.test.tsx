import {screen} from '@testing-library/react-native';
import {
  ADMIN,
  buildAdminMember,
  openAdminMembers,
} from '../support/adminRoster';
import {api, buildError, listRequestBodies} from '../support/fakeApi';
import {confirmAction, pressControl, typeText} from '../support/renderApp';

const daniel = buildAdminMember();
const beth = buildAdminMember({
  name: 'Beth Lindgren',
  phone: '+17205550128',
  lastSignInAt: null,
});
const walter = buildAdminMember({
  name: 'Walter Finch',
  phone: '+17205550190',
  status: 'inactive',
  lastSignInAt: null,
});
const danielPath = `/admin/members/${daniel.id}`;

describe('the list', () => {
  beforeEach(() => openAdminMembers([beth, daniel, walter]));

  test.each(['Active 3', 'Not signed in 1', 'Inactive 1'])(
    'has the chip %s',
    name => {
      expect(screen.getByRole('radio', {name})).toBeOnTheScreen();
    },
  );

  test('shows an inactive member only under Inactive', async () => {
    expect(screen.queryByText('Walter Finch')).toBeNull();

    await pressControl('Inactive 1', 'radio');

    expect(screen.getByText('Walter Finch')).toBeOnTheScreen();
  });

  test.each(['lindg', '(720) 555-0128', '720.555.01', '+1 720'])(
    'finds a member by %s',
    async searchText => {
      await typeText('Search name or phone', searchText);

      expect(screen.getByText('Beth Lindgren')).toBeOnTheScreen();
      expect(screen.queryByText('Daniel Cho')).toBeNull();
    },
  );
});

describe('adding a member', () => {
  beforeEach(async () => {
    await openAdminMembers();
    await pressControl('Add a member');
  });

  test('needs only a phone, and the list then shows the member', async () => {
    api.onPost('/admin/members').reply(201, beth);
    api.onGet('/admin/members').reply(200, [beth, ADMIN]);
    await typeText('Mobile number', '720 555 0128');

    await pressControl('Add member');

    expect(listRequestBodies('POST /admin/members')).toEqual([
      {phone: beth.phone, name: '', industry: 'other', smsGatewayDomain: ''},
    ]);
    expect(await screen.findByText('Beth Lindgren')).toBeOnTheScreen();
  });

  test('a phone in use is reported, and the typed name is kept', async () => {
    const message = 'That number is already on the member list.';
    api
      .onPost('/admin/members')
      .reply(400, buildError('phone_in_use', message, {phone: [message]}));
    await typeText('Mobile number', ADMIN.phone);
    await typeText('Name', 'Beth');

    await pressControl('Add member');

    expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Beth');
  });
});

describe('editing a member', () => {
  beforeEach(async () => {
    await openAdminMembers([daniel]);
    await pressControl(/Daniel Cho/);
  });

  test('sends only the changed fields', async () => {
    api.onPatch(danielPath).reply(200, daniel);
    await typeText('Name', 'Dan Cho');

    await pressControl('Save changes');

    expect(listRequestBodies(`PATCH ${danielPath}`)).toEqual([
      {name: 'Dan Cho'},
    ]);
  });

  test.each([
    ['Mobile number', '303 555 0199'],
    ['Carrier text domain', 'tmomail.net'],
  ])('a new %s warns of the sign-out', async (label, text) => {
    expect(screen.queryByText(/Saving signs them out/)).toBeNull();

    await typeText(label, text);

    expect(screen.getByText(/Saving signs them out/)).toBeOnTheScreen();
  });

  test('deactivation asks first', async () => {
    await pressControl('Deactivate');

    expect(screen.getByText('Deactivate Daniel Cho?')).toBeOnTheScreen();
    expect(listRequestBodies(`PATCH ${danielPath}`)).toEqual([]);
  });

  test.each([
    ['Make admin', {isAdmin: true}],
    ['Deactivate', {status: 'inactive'}],
  ])('%s sends %j and keeps unsaved text', async (label, changes) => {
    api.onPatch(danielPath).reply(200, {...daniel, ...changes});
    await typeText('Name', 'Dan Cho');

    await confirmAction(label);

    expect(listRequestBodies(`PATCH ${danielPath}`)).toEqual([changes]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dan Cho');
  });
});

describe('an admin who edits their own access', () => {
  const adminPath = `/admin/members/${ADMIN.id}`;

  beforeEach(async () => {
    await openAdminMembers();
    await pressControl(/Maya Ortiz/);
  });

  test('returns to Profile, without its Admin menu, after a demotion', async () => {
    const demotedAdmin = {...ADMIN, isAdmin: false};
    api.onPatch(adminPath).reply(200, demotedAdmin);
    api.onGet('/me').reply(200, demotedAdmin);

    await confirmAction('Give up admin access');

    expect(screen.getByRole('heading', {name: 'Profile'})).toBeOnTheScreen();
    expect(screen.queryByRole('heading', {name: 'Admin'})).toBeNull();
  });

  test('returns to sign-in after a deactivation', async () => {
    api.onPatch(adminPath).reply(200, {...ADMIN, status: 'inactive'});
    api.onGet('/me').reply(401);

    await confirmAction('Deactivate my membership');

    expect(
      await screen.findByRole('button', {name: 'Send code'}),
    ).toBeOnTheScreen();
  });

  test('is told why the last admin must stay', async () => {
    const message = 'The league needs at least one admin.';
    api.onPatch(adminPath).reply(409, buildError('last_admin', message));

    await confirmAction('Give up admin access');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
