import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Armchair from 'lucide-react-native/icons/armchair';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';

import { TabBar } from '../../components';
import { hasAccess } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { LanguageBoundary, renderScreenLayout } from './LanguageBoundary';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House, requirement: 'member' },
  { routeName: 'students', label: 'Students', icon: Users, requirement: 'students' },
  { routeName: 'seats', label: 'Seats', icon: Armchair, requirement: 'seats' },
  { routeName: 'fees', label: 'Fees', icon: ReceiptIndianRupee, requirement: 'fees' },
  { routeName: 'more', label: 'More', icon: Menu, requirement: 'member' },
] as const;

const TAB_OPTIONS = { headerShown: false, freezeOnBlur: true };

interface PermittedTabBarProps extends Pick<BottomTabBarProps, 'navigation'> {
  activeRouteName: string | undefined;
}

/** The navigator also renders when only a tab's route parameters change. */
const PermittedTabBar = memo(function PermittedTabBar({
  activeRouteName,
  navigation,
}: PermittedTabBarProps) {
  const member = useMember();
  const items = TABS.filter((tab) => hasAccess(member, tab.requirement)).map(
    ({ routeName, label, icon }) => ({
      label,
      icon,
      isActive: routeName === activeRouteName,
      onPress: () => navigation.navigate(routeName),
    }),
  );
  return <TabBar items={items} />;
});

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <LanguageBoundary>
      <PermittedTabBar activeRouteName={state.routes[state.index]?.name} navigation={navigation} />
    </LanguageBoundary>
  );
}

export function TabsLayout() {
  return (
    <Tabs screenOptions={TAB_OPTIONS} screenLayout={renderScreenLayout} tabBar={renderTabBar}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
