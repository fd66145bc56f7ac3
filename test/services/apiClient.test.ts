import {apiClient} from '../../src/services/apiClient';
import {getReconnectDelayMs} from '../../src/services/eventSocket';
import {api, buildError} from '../support/fakeApi';

test('requests time out after 10 seconds', async () => {
  api.onGet('/me').timeout();

  await expect(apiClient.get('/me')).rejects.toThrow(
    'That took too long. Please try again.',
  );
  expect(api.history[0].timeout).toBe(10_000);
});

test('a 4xx carries the message of the server', async () => {
  api.onGet('/me').reply(409, buildError('rsvp_closed', 'RSVP closed'));

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    code: 'rsvp_closed',
    message: 'RSVP closed',
  });
});

test.each([500, 502, 503])('a %i from a proxy asks to retry', async status => {
  api.onGet('/me').reply(status, '<html>Bad gateway</html>');

  await expect(apiClient.get('/me')).rejects.toThrow(
    'Something went wrong on our end. Please try again.',
  );
});

test('the reconnect delay of the socket doubles up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([0, 1, 2, 10].map(getReconnectDelayMs)).toEqual([
    1000, 2000, 4000, 30_000,
  ]);
});
