import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {BoardScreen} from '../screens/board/BoardScreen';
import {DirectoryScreen} from '../screens/directory/DirectoryScreen';
import {ReferralsScreen} from '../screens/referrals/ReferralsScreen';
import {RoundsScreen} from '../screens/rounds/RoundsScreen';
import {
  useDeviceRegistration,
  useNotificationPermissionCheck,
  useNotificationTaps,
} from '../utils/hooks/useNotifications';
import {useOfflinePrefetch} from '../utils/hooks/useOfflinePrefetch';
import {usePendingReferralCount} from '../utils/hooks/useReferrals';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const pendingReferralCount = usePendingReferralCount();
  useNotificationPermissionCheck();
  useDeviceRegistration();
  useNotificationTaps();
  useOfflinePrefetch();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Rounds" component={RoundsScreen} />
      <Tab.Screen name="Directory" component={DirectoryScreen} />
      <Tab.Screen
        name="Referrals"
        component={ReferralsScreen}
        options={{tabBarBadge: pendingReferralCount}}
      />
      <Tab.Screen name="Board" component={BoardScreen} />
    </Tab.Navigator>
  );
}
