import type {AdminMember} from '../../src/services/adminMemberService';
import type {Round} from '../../src/services/types';
import {buildProfile} from './factories';
import {api, serveLeague} from './fakeApi';
import type {FakeDevice} from './fakeDevice';
import {launchSignedIn, pressControl} from './renderApp';

export function buildAdminMember(
  fields: Partial<AdminMember> = {},
): AdminMember {
  return {
    ...buildProfile({name: 'Daniel Cho', phone: '+13035550133'}),
    smsGatewayDomain: '',
    lastSignInAt: '2027-05-01T16:00:00Z',
    ...fields,
  };
}

export const ADMIN = buildAdminMember({
  name: 'Maya Ortiz',
  phone: '+13035550142',
  isAdmin: true,
});

async function openAdminList(
  label: string,
  rounds: Round[],
): Promise<FakeDevice> {
  const device = await launchSignedIn(serveLeague({profile: ADMIN, rounds}));
  await pressControl('Open your profile');
  await pressControl(label);
  return device;
}

/** Starts the app as ADMIN, and opens the list of ADMIN and `otherMembers`. */
export function openAdminMembers(otherMembers: AdminMember[] = []) {
  api.onGet('/admin/members').reply(200, [...otherMembers, ADMIN]);
  return openAdminList('Members', []);
}

export function openAdminRounds(rounds: Round[] = []) {
  return openAdminList('Rounds', rounds);
}
