import {View} from 'react-native';
import {ScreenBackground} from '../components/layout/StackScreen';
import {QueryContent} from '../components/QueryContent';
import {CodeEntryScreen} from '../screens/auth/CodeEntryScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {RoundsSkeleton} from '../screens/rounds/components/RoundsSkeleton';
import {useSessionStore} from '../store/sessionStore';
import {useLeagueQuery} from '../utils/hooks/useLeague';
import {
  useLiveUpdates,
  useReachabilityCheck,
} from '../utils/hooks/useLiveUpdates';
import {useProfileQuery} from '../utils/hooks/useProfile';
import {t} from '../utils/i18n';
import {MemberNavigator} from './MemberNavigator';
import {Stack, STACK_OPTIONS} from './stack';

/** Mounts the member's screens once the profile and league, which all of them read, are cached. */
function SignedInRoot() {
  const profileQuery = useProfileQuery();
  const leagueQuery = useLeagueQuery();
  useLiveUpdates();
  useReachabilityCheck();

  if (profileQuery.data && leagueQuery.data) {
    return <MemberNavigator />;
  }
  return (
    <ScreenBackground>
      <View className="h-[88px]" />
      <QueryContent<unknown>
        query={profileQuery.data ? leagueQuery : profileQuery}
        skeleton={<RoundsSkeleton />}
        errorTitle={t('errors.startTitle')}
      />
    </ScreenBackground>
  );
}

export function RootNavigator() {
  const isSignedIn = useSessionStore(state => state.session !== null);
  if (isSignedIn) {
    return <SignedInRoot />;
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
