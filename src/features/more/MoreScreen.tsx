import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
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
  countCatalogueRecords,
  formatRupees,
  getMonthPeriod,
  hasAccess,
  type AccessRequirement,
  type LibraryView,
  type LocalDate,
} from '../../domain';
import { CASH_PERMISSIONS } from '../../domain/closings';
import { hasUsedEnquiries } from '../../domain/enquiries';
import { getHeldOverview, sumHeldBalances } from '../../domain/heldMoney';
import { countLockers } from '../../domain/lockers';
import { countOpenReviews } from '../../domain/review';
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { useSyncState } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { getRoleLabel } from '../managers/permissionTexts';
import { useUnreadNoticeCount } from '../notices/useNotices';
import { describeSyncStatus } from '../syncStatus/describeSyncStatus';

interface MenuItem {
  label: string;
  icon: IconComponent;
  href: string;
  requirement: AccessRequirement;
  value?: ReactNode;
  /** For an optional feature that is unused and has another entry point. */
  isHidden?: boolean;
}

function MenuSection({ label, items }: { label: string; items: MenuItem[] }) {
  const member = useMember();
  const visibleItems = items.filter(
    (item) => !item.isHidden && hasAccess(member, item.requirement),
  );
  if (visibleItems.length === 0) return null;
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup>
        {visibleItems.map((item) => (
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

function calculateMonthProfit(view: LibraryView, today: LocalDate) {
  return calculateProfit(view, getMonthPeriod(today));
}

function LibrarySections() {
  const { library } = useLibrary();
  const hasHadManagers = Object.keys(library.staffNames).length > 1;
  const openReviewCount = useLibraryQuery(countOpenReviews, useMember());
  const hasLockers = useLibraryQuery(countLockers) > 0;
  const { expenses, netProfitPaise } = useLibraryQuery(calculateMonthProfit);
  const { planCount, templateCount } = useLibraryQuery(countCatalogueRecords);
  const heldPaise = sumHeldBalances(useLibraryQuery(getHeldOverview).totals);
  const amount = formatRupees(Math.abs(netProfitPaise));
  const profitText = netProfitPaise < 0 ? t('more:loss', { amount }) : amount;
  return (
    <>
      <MenuSection
        label={t('more:section.money')}
        items={[
          {
            label: t('more:expenses'),
            icon: Wallet,
            href: '/expenses',
            requirement: 'expenses',
            value: formatRupees(expenses.totalPaise),
          },
          {
            label: t('more:profit'),
            icon: ChartColumn,
            href: '/profit',
            requirement: 'finance_view',
            value: profitText,
          },
          {
            label: t('closings:title'),
            icon: Calculator,
            href: '/close-day',
            requirement: CASH_PERMISSIONS,
            isHidden: !hasHadManagers && library.closingStartDate === undefined,
          },
          {
            label: t('more:dailyCash'),
            icon: Banknote,
            href: '/cash-summary',
            requirement: 'finance_view',
          },
          {
            label: t('heldMoney:list.title'),
            icon: PiggyBank,
            href: '/deposits',
            requirement: ['fees', 'finance_view'],
            value: formatRupees(heldPaise),
            isHidden: heldPaise === 0,
          },
          { label: t('more:reports'), icon: FileText, href: '/reports', requirement: 'reports' },
        ]}
      />
      <MenuSection
        label={t('more:section.library')}
        items={[
          {
            label: t('more:followUp'),
            icon: ListChecks,
            href: '/follow-up',
            requirement: ['students', 'fees'],
          },
          {
            label: t('enquiries:title'),
            icon: ListOrdered,
            href: '/enquiries',
            requirement: 'students',
            isHidden: !hasUsedEnquiries(library),
          },
          {
            label: t('more:plans'),
            icon: Clock,
            href: '/plans',
            requirement: 'plans',
            value: t('more:planCount', { count: planCount }),
          },
          {
            label: t('lockers:title'),
            icon: KeyRound,
            href: '/lockers',
            requirement: ['students', 'seats'],
            isHidden: !hasLockers,
          },
          {
            label: t('managers:title'),
            icon: ShieldCheck,
            href: '/managers',
            requirement: 'owner',
          },
          {
            label: t('more:templates'),
            icon: MessageSquareText,
            href: '/templates',
            requirement: 'templates',
            value: templateCount,
          },
          {
            label: t('review:title'),
            icon: Flag,
            href: '/review',
            requirement: 'owner',
            isHidden: !hasHadManagers && openReviewCount === 0,
          },
          { label: t('more:activity'), icon: History, href: '/activity', requirement: 'owner' },
          {
            label: t('more:importExport'),
            icon: Table,
            href: '/import-export',
            requirement: 'reports',
          },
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
  const roleText = getRoleLabel(member);

  return (
    <Screen
      header={
        <Header
          title={t('more:title')}
          subtitle={`${libraryName ?? member.libraryName} · ${roleText}`}
        />
      }
    >
      {libraryName !== undefined && <LibrarySections />}
      <MenuSection
        label={t('more:section.app')}
        items={[
          {
            label: t('notices:title'),
            icon: Bell,
            href: '/notices',
            requirement: 'member',
            value: unreadCount > 0 && (
              <Badge tone="warning" label={t('more:newCount', { count: unreadCount })} />
            ),
          },
          {
            label: t('more:sync'),
            icon: RefreshCw,
            href: '/sync',
            requirement: 'member',
            value: syncValue,
          },
          { label: t('settings:title'), icon: Settings, href: '/settings', requirement: 'member' },
        ]}
      />
    </Screen>
  );
}
