import type {
  DirectoryEntry,
  MemberSummary,
  Profile,
  Round,
} from '../../src/services/types';

/** Monday, 10:00 AM league time. The clock of every test starts here. */
export const NOW = new Date('2027-05-10T16:00:00Z');

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildMember(
  fields: Partial<MemberSummary> = {},
): MemberSummary {
  return {
    id: createId(),
    name: 'Daniel Cho',
    company: 'Summit Commercial Lending',
    title: 'VP',
    industry: 'banking',
    status: 'active',
    photoUrl: null,
    ...fields,
  };
}

export function buildDirectoryEntry(
  fields: Partial<DirectoryEntry> = {},
): DirectoryEntry {
  return {
    ...buildMember(),
    bio: '',
    phone: null,
    roundsPlayedCount: 0,
    referralsGivenCount: 0,
    referralsReceivedCount: 0,
    sharedRoundCount: 0,
    ...fields,
  };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    ...buildMember({
      name: 'Maya Ortiz',
      company: 'Front Range Realty',
      title: 'Managing broker',
      industry: 'real_estate',
    }),
    bio: 'Twelve years helping families move.',
    phone: '+13035550142',
    isAdmin: false,
    isPhoneShared: false,
    notifyPairings: true,
    notifyRsvp: true,
    notifyReferrals: true,
    pushRegistered: false,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}

/** Thursday at 3:30 PM, with RSVPs open until Tuesday at 5:00 PM. */
export function buildRound(fields: Partial<Round> = {}): Round {
  return {
    id: createId(),
    date: '2027-05-13',
    courseName: 'Willow Creek Golf Club',
    courseAddress: '4100 Fairway Dr, Littleton',
    teeTime: '2027-05-13T21:30:00Z',
    format: 'scramble',
    formatNote: '',
    rsvpDeadline: '2027-05-11T23:00:00Z',
    notes: '',
    status: 'scheduled',
    seasonYear: 2027,
    pairingsVersion: 0,
    myRsvp: null,
    inCount: 0,
    outCount: 0,
    noResponseCount: 10,
    playedCount: 0,
    hasPlayed: false,
    groups: [],
    ...fields,
  };
}

export function buildPostedRound(
  members: MemberSummary[],
  fields: Partial<Round> = {},
): Round {
  return buildRound({
    status: 'pairings_posted',
    pairingsVersion: 1,
    myRsvp: 'in',
    inCount: members.length,
    groups: [{number: 1, startTime: null, members}],
    ...fields,
  });
}
