import type {components} from './schema';

export type Schemas = components['schemas'];

export type DirectoryEntry = Schemas['DirectoryEntry'];
export type Group = Schemas['Group'];
export type Industry = Schemas['Industry'];
export type MemberSummary = Schemas['MemberSummary'];
export type Profile = Schemas['Profile'];
export type ProfileChanges = Schemas['PatchedProfileUpdateRequest'];
export type Referral = Schemas['Referral'];
export type Round = Schemas['Round'];
export type RsvpResponse = Schemas['RsvpResponse'];
