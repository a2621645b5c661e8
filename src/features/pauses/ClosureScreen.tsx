import { zodResolver } from '@hookform/resolvers/zod';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Footer,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
  SyncBanner,
  useConfirm,
  useSnackbar,
} from '../../components';
import { dateSchema, joinDetails, type Period } from '../../domain';
import {
  buildClosureRemoval,
  listClosures,
  pauseReasonSchema,
  previewClosure,
  type Closure,
  type RecordedClosure,
} from '../../domain/pauses';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { formatPeriod, t } from '../../i18n';
import { ClosurePreviewPanel } from './ClosurePreviewPanel';
import { ClosureProgress } from './ClosureProgress';
import { PeriodFields } from './PeriodFields';
import { useSaveBatch } from './useSaveBatch';

const reasonFormSchema = z.object({ reason: pauseReasonSchema });
const periodSchema = z.object({ startDate: dateSchema, endDate: dateSchema });

/** `linkedPeriod` comes from a "Not saved" entry. */
export function ClosureScreen({ linkedPeriod }: { linkedPeriod: Partial<Period> }) {
  const { view, today } = useLibrary();
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirm();
  const { saveBatch, saveError, totalCount, queuedCount } = useSaveBatch();
  const [newId, setNewId] = useState(generateId);
  const [period, setPeriod] = useState<Period>(
    periodSchema.safeParse(linkedPeriod).data ?? { startDate: today, endDate: today },
  );
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '' },
  });
  useDiscardGuard(useFormState({ control }).isDirty);
  const recordedClosures = useLibraryQuery(listClosures);
  // The same dates continue a closure for the students whom it left out.
  const continued = recordedClosures.find(
    ({ closure }) => closure.startDate === period.startDate && closure.endDate === period.endDate,
  );
  const fields = { id: continued?.closure.id ?? newId, ...period };
  const preview = useLibraryQuery(previewClosure, { ...fields, reason: '' });
  const studentCount = preview.mutations.length;

  const handleSave = handleSubmit(async ({ reason }) => {
    const count = await saveBatch(previewClosure(view, today, { ...fields, reason }).mutations);
    if (count === 0) return;
    setNewId(generateId());
    reset({ reason });
    showSnackbar(t('pauses:closure.saved', { count }));
  });

  function showClosure({ startDate, endDate, reason }: Closure) {
    setPeriod({ startDate, endDate });
    reset({ reason });
  }

  async function removeClosure(recorded: RecordedClosure) {
    const mutations = buildClosureRemoval(view, today, recorded);
    const isConfirmed = await requestConfirmation({
      title: t('pauses:closure.undoTitle', { period: formatPeriod(recorded.closure, today) }),
      message: t('pauses:closure.undoMessage', { count: mutations.length }),
      confirmLabel: t('pauses:closure.undoConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    showSnackbar(t('pauses:closure.undone', { count: await saveBatch(mutations) }));
  }

  return (
    <FormScreen
      header={
        <Header
          title={t('pauses:closure.title')}
          subtitle={t('pauses:closure.description')}
          hasBackButton
        />
      }
      footer={
        <Footer error={saveError}>
          <Button
            variant="accent"
            label={
              studentCount > 0
                ? t('pauses:closure.confirm', { count: studentCount })
                : t('pauses:closure.confirmNone')
            }
            disabled={studentCount === 0 || queuedCount !== null}
            onPress={handleSave}
          />
        </Footer>
      }
    >
      <SyncBanner />
      <ClosureProgress totalCount={totalCount} queuedCount={queuedCount} />
      <PeriodFields period={period} onChange={setPeriod} />
      <FormTextField
        control={control}
        name="reason"
        label={t('pauses:reason')}
        placeholder={t('pauses:closure.reasonPlaceholder')}
        returnKeyType="done"
      />
      <ClosurePreviewPanel preview={preview} />
      {recordedClosures.length > 0 && (
        <View>
          <SectionLabel>{t('pauses:closure.recorded')}</SectionLabel>
          <RowGroup>
            {recordedClosures.map((recorded) => {
              const { closure, studentIds } = recorded;
              const dates = formatPeriod(closure, today);
              const students = t('pauses:closure.studentCount', { count: studentIds.length });
              return (
                <ListRow
                  key={closure.id}
                  title={dates}
                  subtitle={joinDetails([closure.reason, students])}
                  onPress={() => showClosure(closure)}
                  actions={
                    <IconButton
                      variant="tinted"
                      icon={Undo2}
                      label={t('pauses:closure.undo', { period: dates })}
                      disabled={queuedCount !== null}
                      onPress={() => removeClosure(recorded)}
                    />
                  }
                />
              );
            })}
          </RowGroup>
        </View>
      )}
    </FormScreen>
  );
}
