import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Armchair from 'lucide-react-native/icons/armchair';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Users from 'lucide-react-native/icons/users';

import { TabBar } from '../../components';
import { hasAccess } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { LanguageBoundary } from './LanguageBoundary';
import { renderScreenLayout } from './renderScreenLayout';

const TABS = [
  { routeName: 'index', labelKey: 'shell:tab.home', icon: House, requirement: 'member' },
  { routeName: 'students', labelKey: 'shell:tab.students', icon: Users, requirement: 'students' },
  { routeName: 'seats', labelKey: 'shell:tab.seats', icon: Armchair, requirement: 'seats' },
  { routeName: 'fees', labelKey: 'shell:tab.fees', icon: ReceiptIndianRupee, requirement: 'fees' },
  { routeName: 'more', labelKey: 'shell:tab.more', icon: Menu, requirement: 'member' },
] as const;

const TAB_OPTIONS = { headerShown: false, freezeOnBlur: true };

interface PermittedTabBarProps extends Pick<BottomTabBarProps, 'navigation'> {
  activeRouteName: string | undefined;
}

function PermittedTabBar({ activeRouteName, navigation }: PermittedTabBarProps) {
  const member = useMember();
  const items = TABS.filter((tab) => hasAccess(member, tab.requirement)).map(
    ({ routeName, labelKey, icon }) => ({
      label: t(labelKey),
      icon,
      isActive: routeName === activeRouteName,
      onPress: () => navigation.navigate(routeName),
    }),
  );
  return <TabBar items={items} />;
}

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
