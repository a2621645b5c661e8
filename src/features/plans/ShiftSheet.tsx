import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  Banner,
  BottomSheet,
  Button,
  ChipGroup,
  Columns,
  FormTextField,
  FormTimeField,
  SheetContent,
  useSnackbar,
} from '../../components';
import {
  buildShiftEdit,
  hasShiftOverlap,
  listActiveShifts,
  pickChangedFields,
  shiftFieldsSchema,
  type Shift,
  type ShiftFields,
} from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useRecordId } from '../../hooks/useRecordId';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { listUnusedPresets } from './shiftHours';
import { ShiftTimeline, TimelineAxis } from './ShiftTimeline';
import { createUniqueNameSchema } from './uniqueNameSchema';

interface ShiftSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The shift to edit. Without it the sheet creates one. */
  shift?: Shift;
}

export function ShiftSheet({ isOpen, onClose, shift }: ShiftSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <ShiftForm shift={shift} onClose={onClose} />
    </BottomSheet>
  );
}

const BLANK_SHIFT: ShiftFields = { name: '', startTime: '06:00', endTime: '14:00' };

function createShiftFormSchema(otherShifts: readonly Shift[]) {
  return shiftFieldsSchema
    .extend({ name: createUniqueNameSchema('shift', otherShifts) })
    .refine(({ startTime, endTime }) => startTime !== endTime, {
      path: ['endTime'],
      message: t('plans:shift.equalTimes'),
    });
}

function ShiftForm({ shift, onClose }: Omit<ShiftSheetProps, 'isOpen'>) {
  const showSnackbar = useSnackbar();
  const shiftId = useRecordId(shift?.id);
  const { saveForm, saveError } = useFormSave();
  const otherShifts = useLibraryQuery(listActiveShifts).filter(({ id }) => id !== shiftId);
  const presets = shift ? [] : listUnusedPresets(otherShifts);
  const initial = shift ?? presets[0] ?? BLANK_SHIFT;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createShiftFormSchema(otherShifts)),
    defaultValues: { name: initial.name, startTime: initial.startTime, endTime: initial.endTime },
  });
  const { isDirty } = useFormState({ control });
  const [name, startTime, endTime] = useWatch({ control, name: ['name', 'startTime', 'endTime'] });
  const hours = { startTime, endTime };
  const overlappingNames = otherShifts
    .filter((other) => startTime !== endTime && hasShiftOverlap(hours, other))
    .map((other) => other.name);

  const handleSave = handleSubmit(async (fields) => {
    const changes = shift ? pickChangedFields(shift, fields) : fields;
    if (Object.keys(changes).length === 0) return onClose();
    const isSaved = await saveForm(
      shift
        ? { type: 'editShift', input: buildShiftEdit(shift, changes) }
        : { type: 'addShift', input: { id: shiftId, ...fields } },
    );
    if (!isSaved) return;
    onClose();
    showSnackbar(t('plans:shift.saved', { name: fields.name }));
  });

  return (
    <SheetContent
      title={shift ? t('plans:shift.edit') : t('plans:shift.add')}
      isDirty={isDirty}
      error={saveError}
      footer={<Button variant="accent" label={t('plans:shift.save')} onPress={handleSave} />}
    >
      {presets.length > 0 && (
        <ChipGroup
          label={t('plans:shift.presets')}
          options={presets.map((preset) => ({ value: preset.name, label: preset.name }))}
          value={name}
          onChange={(presetName) => reset(presets.find((preset) => preset.name === presetName))}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('plans:shift.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Columns>
        <FormTimeField control={control} name="startTime" label={t('plans:shift.starts')} />
        <FormTimeField
          control={control}
          name="endTime"
          label={t('plans:shift.ends')}
          hint={endTime < startTime ? t('plans:shift.nextDay') : undefined}
        />
      </Columns>
      <View style={{ gap: spacing.xs }}>
        <ShiftTimeline hours={hours} />
        <TimelineAxis />
      </View>
      {overlappingNames.length > 0 && (
        <Banner message={t('plans:shift.overlap', { names: overlappingNames.join(', ') })} />
      )}
    </SheetContent>
  );
}
