import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { AccountScreen } from 'screens/account/AccountScreen';
import { FoodScreen } from 'screens/food/FoodScreen';
import { SafeguardDialog } from 'screens/health/SafeguardDialog';
import { LockedScreen } from 'screens/paywall/LockedScreen';
import { ProgressScreen } from 'screens/progress/ProgressScreen';
import { FreeSessionScreen } from 'screens/today/FreeSessionScreen';
import { TodayScreen } from 'screens/today/TodayScreen';
import { selectAccessLevel } from 'store/access';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Tabs = createBottomTabNavigator();

function getTodayComponent(accessLevel) {
  if (accessLevel === 'unlocked') return TodayScreen;
  return accessLevel === 'freeSession' ? FreeSessionScreen : LockedScreen;
}

export function MainTabs({ navigation }) {
  const accessLevel = useSelector(selectAccessLevel);
  const isUnlocked = accessLevel === 'unlocked';
  const openQuickLog = () => navigation.navigate(isUnlocked ? 'QuickLog' : 'Paywall');
  useNotificationTaps(navigation);

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onQuickLog={openQuickLog} />}
      >
        <Tabs.Screen name="Today" getComponent={() => getTodayComponent(accessLevel)} />
        <Tabs.Screen name="Food" getComponent={() => (isUnlocked ? FoodScreen : LockedScreen)} />
        <Tabs.Screen
          name="Progress"
          getComponent={() => (isUnlocked ? ProgressScreen : LockedScreen)}
        />
        <Tabs.Screen name="Account" getComponent={() => AccountScreen} />
      </Tabs.Navigator>
      {isUnlocked && <SafeguardDialog />}
    </>
  );
}
