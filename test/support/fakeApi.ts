import MockAdapter from 'axios-mock-adapter';
import {apiClient} from '../../src/services/apiClient';
import type {DirectoryEntry, Profile, Round} from '../../src/services/types';
import {buildProfile} from './factories';

/** A later handler for a route replaces the earlier one. */
export const api = new MockAdapter(apiClient);

export interface LeagueData {
  profile?: Profile;
  rounds?: Round[];
  directory?: DirectoryEntry[];
}

/** Answers the requests that every signed-in start makes. */
export function serveLeague({
  profile = buildProfile(),
  rounds = [],
  directory = [],
}: LeagueData = {}): Profile {
  api.onGet('/me').reply(200, profile);
  api
    .onGet('/league')
    .reply(() => [
      200,
      {timeZone: 'America/Denver', serverTime: new Date().toISOString()},
    ]);
  api.onGet('/rounds').reply(200, rounds);
  api.onGet('/rounds/past').reply(200, {results: [], next: null});
  api.onGet('/members').reply(200, directory);
  api
    .onGet('/referrals')
    .reply(200, {results: [], next: null, pendingCount: 0});
  api.onGet('/board').reply(200, []);
  api.onAny('/me/device').reply(204);
  api.onPost('/auth/sign-out').reply(204);
  return profile;
}

export function buildError(code: string, message: string, fieldErrors = {}) {
  return {code, message, fieldErrors};
}

/** `route` is a method and a path, such as "PATCH /me". */
export function listRequests(route: string) {
  return api.history.filter(
    ({method, url}) => `${method?.toUpperCase()} ${url}` === route,
  );
}

export function listRequestBodies(route: string) {
  return listRequests(route).map(request => JSON.parse(request.data));
}

/** A reply that the test sends when it chooses: `api.onPut(path).reply(() => reply.promise)`. */
export function createDeferredReply() {
  let send!: (status: number, body?: unknown) => void;
  const promise = new Promise<[number, unknown]>(resolve => {
    send = (status, body) => resolve([status, body]);
  });
  return {promise, send};
}
