import {useProfile} from '../utils/hooks/useProfile';
import {AttendanceScreen} from '../screens/admin/attendance/AttendanceScreen';
import {AttendanceRoundsScreen} from '../screens/admin/attendance/AttendanceRoundsScreen';
import {AdminMemberFormScreen} from '../screens/admin/members/AdminMemberFormScreen';
import {AdminMembersScreen} from '../screens/admin/members/AdminMembersScreen';
import {RosterImportScreen} from '../screens/admin/members/RosterImportScreen';
import {PairingRoundsScreen} from '../screens/admin/pairings/PairingRoundsScreen';
import {PairingsScreen} from '../screens/admin/pairings/PairingsScreen';
import {AdminRoundScreen} from '../screens/admin/rounds/AdminRoundScreen';
import {AdminRoundFormScreen} from '../screens/admin/rounds/AdminRoundFormScreen';
import {AdminRoundsScreen} from '../screens/admin/rounds/AdminRoundsScreen';
import {MemberDetailScreen} from '../screens/directory/MemberDetailScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {ProfileEditScreen} from '../screens/profile/ProfileEditScreen';
import {ProfileSetupScreen} from '../screens/profile/ProfileSetupScreen';
import {ReferralFormScreen} from '../screens/referrals/ReferralFormScreen';
import {AllGroupsScreen} from '../screens/rounds/AllGroupsScreen';
import {PastRoundsScreen} from '../screens/rounds/PastRoundsScreen';
import {RoundDetailScreen} from '../screens/rounds/RoundDetailScreen';
import {TalkingPointsScreen} from '../screens/rounds/TalkingPointsScreen';
import {Stack, STACK_OPTIONS} from './stack';
import {TabNavigator} from './TabNavigator';

export function MemberNavigator() {
  const profile = useProfile();
  if (!profile.name) {
    return (
      <Stack.Navigator key="setup" screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RoundDetail" component={RoundDetailScreen} />
      <Stack.Screen name="AllGroups" component={AllGroupsScreen} />
      <Stack.Screen name="PastRounds" component={PastRoundsScreen} />
      <Stack.Screen name="TalkingPoints" component={TalkingPointsScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="ReferralForm" component={ReferralFormScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
      {profile.isAdmin && (
        <Stack.Group>
          <Stack.Screen name="AdminMembers" component={AdminMembersScreen} />
          <Stack.Screen
            name="AdminMemberForm"
            component={AdminMemberFormScreen}
          />
          <Stack.Screen name="RosterImport" component={RosterImportScreen} />
          <Stack.Screen name="AdminRounds" component={AdminRoundsScreen} />
          <Stack.Screen name="AdminRound" component={AdminRoundScreen} />
          <Stack.Screen
            name="AdminRoundForm"
            component={AdminRoundFormScreen}
          />
          <Stack.Screen name="PairingRounds" component={PairingRoundsScreen} />
          <Stack.Screen name="Pairings" component={PairingsScreen} />
          <Stack.Screen
            name="AttendanceRounds"
            component={AttendanceRoundsScreen}
          />
          <Stack.Screen name="Attendance" component={AttendanceScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
