import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import {
  Button,
  EmptyState,
  Footer,
  Header,
  ListRow,
  PendingSyncBadge,
  RowGroup,
  Screen,
  SectionLabel,
  SyncBanner,
  Text,
  useSnackbar,
} from '../../components';
import { getPlanCatalogue, isPendingSync, type Plan, type Shift } from '../../domain';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { formatDuration, formatShiftHours, t } from '../../i18n';
import { CatalogueMenu, type CatalogueItem } from './CatalogueMenu';
import { PlanCard } from './PlanCard';
import { PlanSheet } from './PlanSheet';
import { ShiftList } from './ShiftList';
import { ShiftPresetButtons } from './ShiftPresetButtons';
import { ShiftSheet } from './ShiftSheet';

/** The open form. It has no `record` when it creates one. */
type OpenForm = { kind: 'plan'; record?: Plan } | { kind: 'shift'; record?: Shift };

export function PlansScreen() {
  const { plans, shifts, studentCounts } = useLibraryQuery(getPlanCatalogue);
  const canAddStudents = useAccess('students');
  const showSnackbar = useSnackbar();
  const [form, setForm] = useState<OpenForm | null>(null);
  const [menuItem, setMenuItem] = useState<CatalogueItem | null>(null);

  const activePlans = plans.filter((plan) => !plan.isArchived);
  const activeShifts = shifts.filter((shift) => !shift.isArchived);
  const archivedItems = [
    ...plans.map((record): CatalogueItem => ({ kind: 'plan', record })),
    ...shifts.map((record): CatalogueItem => ({ kind: 'shift', record })),
  ].filter(({ record }) => record.isArchived);

  function handlePlanSaved(_planId: string, name: string) {
    const addStudentAction = {
      label: t('home:addStudent'),
      onPress: () => router.push('/student/new'),
    };
    showSnackbar({
      message: t('plans:plan.saved', { name }),
      actions: canAddStudents && !form?.record ? [addStudentAction] : [],
    });
  }

  return (
    <Screen
      header={<Header title={t('plans:title')} hasBackButton />}
      footer={
        <Footer>
          <Button
            variant="outline"
            icon={Plus}
            label={t('plans:shift.add')}
            onPress={() => setForm({ kind: 'shift' })}
          />
          <Button
            variant="accent"
            icon={Plus}
            label={t('plans:plan.add')}
            onPress={() => setForm({ kind: 'plan' })}
          />
        </Footer>
      }
    >
      <SyncBanner />
      {activePlans.length === 0 ? (
        <EmptyState
          illustration="clock"
          title={t('plans:empty.title')}
          message={t('plans:empty.message')}
        />
      ) : (
        <SectionLabel>{t('plans:section.plans')}</SectionLabel>
      )}
      {activePlans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          activeShifts={activeShifts}
          studentCount={studentCounts.get(plan.id) ?? 0}
          onEdit={() => setForm({ kind: 'plan', record: plan })}
          onOpenMenu={() => setMenuItem({ kind: 'plan', record: plan })}
        />
      ))}

      <SectionLabel>{t('plans:section.shifts')}</SectionLabel>
      {activeShifts.length === 0 ? (
        <Text variant="secondary">{t('plans:noShifts')}</Text>
      ) : (
        <ShiftList
          shifts={activeShifts}
          studentCounts={studentCounts}
          onEdit={(record) => setForm({ kind: 'shift', record })}
          onOpenMenu={(record) => setMenuItem({ kind: 'shift', record })}
        />
      )}
      <ShiftPresetButtons />

      {archivedItems.length > 0 && (
        <>
          <SectionLabel>{t('plans:section.archived')}</SectionLabel>
          <RowGroup>
            {archivedItems.map((item) => (
              <ListRow
                key={item.record.id}
                icon={Archive}
                title={item.record.name}
                subtitle={
                  item.kind === 'plan'
                    ? t('plans:plan.summary', { duration: formatDuration(item.record) })
                    : t('plans:shift.summary', { hours: formatShiftHours(item.record) })
                }
                onPress={() => setMenuItem(item)}
              >
                {isPendingSync(item.record) && <PendingSyncBadge />}
              </ListRow>
            ))}
          </RowGroup>
        </>
      )}

      <PlanSheet
        isOpen={form?.kind === 'plan'}
        plan={form?.kind === 'plan' ? form.record : undefined}
        onClose={() => setForm(null)}
        onSaved={handlePlanSaved}
      />
      <ShiftSheet
        isOpen={form?.kind === 'shift'}
        shift={form?.kind === 'shift' ? form.record : undefined}
        onClose={() => setForm(null)}
      />
      <CatalogueMenu item={menuItem} onClose={() => setMenuItem(null)} onEdit={setForm} />
    </Screen>
  );
}
