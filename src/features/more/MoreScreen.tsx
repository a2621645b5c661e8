import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Header,
  MenuRow,
  RowGroup,
  Screen,
  SectionLabel,
  type IconComponent,
} from '../../components';
import {
  calculateProfit,
  formatCount,
  formatRupees,
  getMonthPeriod,
  hasAccess,
  listActivePlans,
  ROLE_LABELS,
  type AccessRequirement,
} from '../../domain';
import { useLibrary, useMember } from '../../hooks/useLibrary';
import { useSyncState } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUnreadNoticeCount } from '../notices/useNotices';
import { describeSyncStatus } from '../syncStatus/describeSyncStatus';

interface MenuItem {
  label: string;
  icon: IconComponent;
  href: string;
  requirement: AccessRequirement;
  value?: ReactNode;
}

function MenuSection({ label, items }: { label: string; items: MenuItem[] }) {
  const member = useMember();
  const permittedItems = items.filter((item) => hasAccess(member, item.requirement));
  if (permittedItems.length === 0) return null;
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup>
        {permittedItems.map((item) => (
          <MenuRow
            key={item.href}
            icon={item.icon}
            label={item.label}
            value={item.value}
            onPress={() => router.push(item.href)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

function LibrarySections() {
  const { view, today } = useLibrary();
  const { expenses, netProfitPaise } = calculateProfit(view, getMonthPeriod(today));
  const profitText = `${formatRupees(Math.abs(netProfitPaise))}${netProfitPaise < 0 ? ' loss' : ''}`;
  return (
    <>
      <MenuSection
        label="Money"
        items={[
          {
            label: 'Expenses',
            icon: Wallet,
            href: '/expenses',
            requirement: 'expenses',
            value: formatRupees(expenses.totalPaise),
          },
          {
            label: 'Net profit',
            icon: ChartColumn,
            href: '/profit',
            requirement: 'finance_view',
            value: profitText,
          },
          {
            label: 'Daily cash',
            icon: Banknote,
            href: '/cash-summary',
            requirement: 'finance_view',
          },
          { label: 'Reports', icon: FileText, href: '/reports', requirement: 'reports' },
        ]}
      />
      <MenuSection
        label="Library"
        items={[
          {
            label: 'Follow up today',
            icon: ListChecks,
            href: '/follow-up',
            requirement: ['students', 'fees'],
          },
          {
            label: 'Plans & shifts',
            icon: Clock,
            href: '/plans',
            requirement: 'plans',
            value: formatCount(listActivePlans(view).length, 'plan'),
          },
          { label: 'Managers', icon: ShieldCheck, href: '/managers', requirement: 'owner' },
          {
            label: 'Templates',
            icon: MessageSquareText,
            href: '/templates',
            requirement: 'templates',
            value: view.listRecords('templates').length,
          },
          { label: 'Activity', icon: History, href: '/activity', requirement: 'owner' },
          { label: 'Import & export', icon: Table, href: '/import-export', requirement: 'reports' },
        ]}
      />
    </>
  );
}

/** The App section does not wait for the library, so Sync and Settings are always reachable. */
export function MoreScreen() {
  const member = useMember();
  const libraryName = useSyncState((state) => state.openLibrary?.view?.library.name);
  const syncStatus = useSyncStatus();
  const unreadCount = useUnreadNoticeCount();
  const syncText = describeSyncStatus(syncStatus);
  const syncValue =
    syncStatus.rejectedCount > 0 ? <Badge tone="error" label={syncText} /> : syncText;
  const roleText = ROLE_LABELS[member.role];

  return (
    <Screen
      header={
        <Header title="More" subtitle={`${libraryName ?? member.libraryName} · ${roleText}`} />
      }
    >
      {libraryName !== undefined && <LibrarySections />}
      <MenuSection
        label="App"
        items={[
          {
            label: 'Notices & offers',
            icon: Bell,
            href: '/notices',
            requirement: 'member',
            value: unreadCount > 0 && <Badge tone="warning" label={`${unreadCount} new`} />,
          },
          {
            label: 'Sync',
            icon: RefreshCw,
            href: '/sync',
            requirement: 'member',
            value: syncValue,
          },
          { label: 'Settings', icon: Settings, href: '/settings', requirement: 'member' },
        ]}
      />
    </Screen>
  );
}
