import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import {
  Banner,
  Button,
  CorrectionBanner,
  Footer,
  FormAmountField,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  SyncBanner,
  useConfirm,
  useSnackbar,
} from '../../components';
import { formatRupees, joinDetails, parseAmountPaise } from '../../domain';
import {
  calculateExpectedCash,
  createClosing,
  getDrawer,
  type CashCount,
} from '../../domain/closings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { useRecordId } from '../../hooks/useRecordId';
import { useCorrectedEntry, useRejectedEntries } from '../../hooks/useSyncStatus';
import { formatDate, formatInstant, formatWeekdayDate, getStaffName, t } from '../../i18n';
import { CashlessPanel, CashPanel, EntryList } from './cashPanels';
import {
  closingFormSchema,
  listUnsavedCash,
  MAX_UNQUESTIONED_DIFFERENCE_PAISE,
  type ClosingFormValues,
} from './closingForm';
import { describeDifference, getHandoverLabel } from './closingText';
import { CountFields } from './CountFields';
import { UnsettledCashPanel } from './UnsettledCashPanel';
import { useShareClosing } from './useShareClosing';

export function CloseDayScreen({ correctedMutationId }: { correctedMutationId?: string }) {
  const { library, today } = useLibrary();
  const { userId } = useMember();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const shareClosing = useShareClosing();
  const rejectedEntry = useCorrectedEntry(correctedMutationId);
  const { saveForm, saveError } = useFormSave(rejectedEntry);
  const closingId = useRecordId();
  const unsavedCash = listUnsavedCash(useRejectedEntries());
  const drawer = useLibraryQuery(getDrawer, { userId, unsavedCash });
  const { lastClosing, contents } = drawer;

  const form = useForm<ClosingFormValues, unknown, CashCount>({
    resolver: zodResolver(closingFormSchema),
    defaultValues: { openingPaise: '', countedPaise: '', handedOverPaise: '', note: '' },
  });
  const { control, handleSubmit } = form;
  const leaveScreen = useDiscardGuard(useFormState({ control }).isDirty);
  const openingText = useWatch({ control, name: 'openingPaise' });
  const openingPaise = lastClosing ? drawer.openingPaise : (parseAmountPaise(openingText) ?? 0);
  const figures = { ...contents, openingPaise, previousClosingId: lastClosing?.id ?? null };
  const expectedPaise = calculateExpectedCash(figures);

  function confirmDifference(countedPaise: number) {
    const differencePaise = countedPaise - expectedPaise;
    if (Math.abs(differencePaise) <= MAX_UNQUESTIONED_DIFFERENCE_PAISE) return true;
    return requestConfirmation({
      title: t('closings:confirmDifference.title', {
        difference: describeDifference(differencePaise).label,
      }),
      message: t('closings:confirmDifference.message', {
        counted: formatRupees(countedPaise),
        expected: formatRupees(expectedPaise),
      }),
      confirmLabel: t('closings:confirmDifference.confirm'),
      cancelLabel: t('closings:confirmDifference.recount'),
    });
  }

  async function saveClosing(count: CashCount) {
    if (!(await confirmDifference(count.countedPaise))) return;
    const mutation = createClosing(closingId, drawer, { ...count, openingPaise });
    if (!(await saveForm(mutation))) return;
    showSnackbar(t('closings:saved', { amount: formatRupees(count.countedPaise) }));
    leaveScreen(() => router.replace(`/closing/${closingId}`));
    await shareClosing({ ...mutation.input, closedBy: userId, date: today });
  }

  return (
    <FormScreen
      header={
        <Header
          title={t('closings:title')}
          subtitle={joinDetails([getStaffName(library, userId), formatWeekdayDate(today)])}
          hasBackButton
          actions={
            <IconButton
              variant="header"
              icon={History}
              label={t('closings:list.title')}
              onPress={() => router.push('/closings')}
            />
          }
        />
      }
      footer={
        <Footer error={saveError}>
          <Button
            variant="accent"
            label={t('closings:submit')}
            onPress={handleSubmit(saveClosing)}
          />
        </Footer>
      }
    >
      {rejectedEntry ? <CorrectionBanner correctedEntry={rejectedEntry} /> : <SyncBanner />}
      {lastClosing?.date === today && (
        <Banner
          message={t('closings:lastClosed', { time: formatInstant(lastClosing.closedAtMs, today) })}
        />
      )}
      {drawer.deferredCount > 0 && (
        <Banner tone="warning" message={t('closings:deferred', { count: drawer.deferredCount })} />
      )}
      <CashPanel figures={figures} />
      <UnsettledCashPanel />
      <CountFields
        form={form}
        openingPaise={openingPaise}
        expectedPaise={expectedPaise}
        handoverLabel={getHandoverLabel(library, userId)}
      />
      {!lastClosing && (
        <FormAmountField
          control={control}
          name="openingPaise"
          label={t('closings:firstOpening')}
          hint={t('closings:firstOpeningHint', { date: formatDate(drawer.startDate, today) })}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('closings:note')}
        placeholder={t('closings:notePlaceholder')}
        returnKeyType="done"
      />
      <CashlessPanel contents={contents} />
      <EntryList entries={drawer.entries} />
    </FormScreen>
  );
}
