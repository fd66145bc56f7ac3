import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Referral} from '../services/types';

export type TabParamList = {
  Rounds: undefined;
  Directory: undefined;
  Referrals: {direction: 'given' | 'received'} | undefined;
  Board: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  CodeEntry: {phone: string};
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profile: undefined;
  ProfileEdit: undefined;
  RoundDetail: {roundId: string};
  AllGroups: {roundId: string};
  PastRounds: undefined;
  TalkingPoints: {roundId: string};
  MemberDetail: {memberId: string};
  /** `referral` edits a pending referral; `receiverId` prefills a new one. */
  ReferralForm: {receiverId?: string; referral?: Referral};
  AdminMembers: undefined;
  AdminMemberForm: {memberId?: string};
  RosterImport: undefined;
  AdminRounds: undefined;
  AdminRound: {roundId: string};
  AdminRoundForm: {roundId?: string};
  PairingRounds: undefined;
  Pairings: {roundId: string};
  AttendanceRounds: undefined;
  Attendance: {roundId: string};
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
