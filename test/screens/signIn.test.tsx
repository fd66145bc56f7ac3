import {screen} from '@testing-library/react-native';
import {
  api,
  buildError,
  createDeferredReply,
  listRequestBodies,
  serveLeague,
} from '../support/fakeApi';
import {
  advanceTime,
  launchApp,
  pressControl,
  typeText,
} from '../support/renderApp';

async function requestCode(phoneText = '3035550142') {
  api.onPost('/auth/code').reply(204);
  const device = await launchApp();
  await typeText('Mobile number', phoneText);
  await pressControl('Send code');
  return device;
}

test.each([
  '\u202d(303) 555-0142\u202c',
  '303.555.0142',
  '1 303 555 0142',
  '+1 (303) 555-0142',
])('%j is sent in E.164 form', async phoneText => {
  await requestCode(phoneText);

  expect(listRequestBodies('POST /auth/code')).toEqual([
    {phone: '+13035550142'},
  ]);
});

test('a number without its area code is refused before any request', async () => {
  await requestCode('555');

  expect(
    screen.getByText('Enter a mobile number, with its area code.'),
  ).toBeVisible();
  expect(listRequestBodies('POST /auth/code')).toEqual([]);
});

test.each(['048213', '048 213'])(
  'the code %j is sent once with its zero',
  async codeText => {
    api.onPost('/auth/verify').reply(() => createDeferredReply().promise);
    await requestCode();

    await typeText('6-digit code', codeText);
    await typeText('6-digit code', codeText);

    expect(listRequestBodies('POST /auth/verify')).toEqual([
      {phone: '+13035550142', code: '048213'},
    ]);
  },
);

test('a wrong code is cleared and explained', async () => {
  api
    .onPost('/auth/verify')
    .reply(401, buildError('wrong_code', 'Wrong code.'));
  await requestCode();

  await typeText('6-digit code', '111111');

  expect(screen.getByText('Wrong code.')).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a correct code stores the token and opens Rounds', async () => {
  api
    .onPost('/auth/verify')
    .reply(200, {token: 'new-token', member: serveLeague()});
  const device = await requestCode();

  await typeText('6-digit code', '048213');

  expect(await screen.findByRole('heading', {name: 'Rounds'})).toBeVisible();
  expect(await device.tokenStorage.read()).toBe('new-token');
});

test('resend is offered only after 30 seconds', async () => {
  await requestCode();

  await advanceTime(29_000);
  expect(screen.queryByRole('button', {name: 'Resend code'})).toBeNull();
  await advanceTime(1000);

  expect(screen.getByRole('button', {name: 'Resend code'})).toBeVisible();
});

test('a resend clears the code whose attempts are used up', async () => {
  api
    .onPost('/auth/verify')
    .reply(429, buildError('code_attempts_used', 'Ask for a new code.'));
  await requestCode();
  await typeText('6-digit code', '111111');
  await advanceTime(30_000);

  await pressControl('Resend code');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});
